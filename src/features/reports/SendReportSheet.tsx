import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionSheet';
import { PillButton } from '@/components/PillButton';
import { Sheet } from '@/components/Sheet';
import type { Contact } from '@/domain/entities/contact';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { selectIsOffline } from '@/redux/selectors/syncStatus';

import type { PrintedReport } from './printReport';
import { ReportGapsNotice } from './ReportGapsNotice';
import { sendReport, shareReport } from './reportThunks';

interface SendReportSheetProps {
  contacts: Contact[];
  /** Undefined while the PDF is being prepared. */
  report: PrintedReport | undefined;
  onClose: () => void;
}

function joinNames(contacts: Contact[]): string {
  return contacts.map(({ name }) => name).join(', ');
}

function RecipientPicker({ contacts, report, onClose }: SendReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  // The rows have no tile, which leaves an address the width of a narrow phone.
  const options = contacts.flatMap(({ id, name, kind, email }) =>
    email ? [{ id, label: name, detail: `${t(`terms.contactKind.${kind}`)}\n${email}` }] : [],
  );
  const contactsWithoutEmail = contacts.filter(({ email }) => !email);
  // A report holds personal data, so among several contacts none is preselected.
  const [selectedIds, setSelectedIds] = useState(options.length === 1 ? options.map(({ id }) => id) : []);
  const recipients = contacts.filter(({ id, email }) => email && selectedIds.includes(id));

  async function queueReport(): Promise<void> {
    if (!report) return;
    await dispatch(sendReport(report, recipients));
    onClose();
    showSuccess(
      t(isOffline ? 'reports.send.queuedOffline' : 'reports.send.queued', { names: joinNames(recipients) }),
    );
  }

  return (
    <>
      <AppText color="secondaryText">
        {t('reports.send.body')}
        {report?.caveat && ` ${t('reports.marked', { mark: t(`reports.caveat.${report.caveat}.title`) })}`}
      </AppText>
      <Column>
        {options.map((option) => (
          <OptionRow
            key={option.id}
            isMultiple
            option={option}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
            onClose={onClose}
          />
        ))}
      </Column>
      {contactsWithoutEmail.length > 0 && (
        <AppText color="secondaryText">
          {t('reports.send.noAddress', { names: joinNames(contactsWithoutEmail) })}
        </AppText>
      )}
      {report && <ReportGapsNotice gaps={report.gaps} />}
      {isOffline && <Notice icon="cloud-offline-outline" hue="navy" body={t('reports.send.offline')} />}
      <PillButton
        icon="paper-plane-outline"
        label={report ? t('reports.send.submit', { count: recipients.length }) : t('reports.progress.title')}
        isDisabled={!report || recipients.length === 0}
        onPress={queueReport}
      />
    </>
  );
}

export function SendReportSheet(sheetProps: SendReportSheetProps): ReactElement {
  const { contacts, report, onClose } = sheetProps;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Sheet title={t('reports.send.action')} onClose={onClose}>
      {contacts.some(({ email }) => email) ? (
        <RecipientPicker {...sheetProps} />
      ) : (
        <EmptyState
          icon="mail-outline"
          title={t('reports.send.noRecipients.title')}
          body={t(`reports.send.noRecipients.${contacts.length === 0 ? 'noContacts' : 'noAddresses'}`)}
          action={
            report && {
              label: t('reports.send.noRecipients.action'),
              icon: 'share-outline',
              onPress: () => dispatch(shareReport(report)),
            }
          }
        />
      )}
    </Sheet>
  );
}
