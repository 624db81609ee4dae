import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '@/components/ActionDialog';
import { FieldFrame } from '@/components/FieldFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { createCsv } from '@/domain/csvExport';
import { LANGUAGES } from '@/domain/primitives';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getExportPath } from '@/redux/persistence/filePaths';
import { selectCurrentUser } from '@/redux/selectors/session';
import { useServices } from '@/services/ServicesContext';

import type { TeamMonth } from './fetchTeamMonth';
import { MonthWarningsNotice } from './MonthWarningsNotice';
import { createTimesheetRows } from './timesheetRows';

export function TimesheetExportDialog({
  month,
  onClose,
}: {
  month: TeamMonth;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { language, formatMonth } = useFormatters();
  const { documents, files } = useServices();
  const userId = useAppSelector(selectCurrentUser).id;
  const [excelLanguage, setExcelLanguage] = useState(language);
  const title = t('time.export.title', { month: formatMonth(month.monthStart) });

  async function shareTimesheet(): Promise<void> {
    const csv = createCsv(createTimesheetRows(month.people, t), excelLanguage);
    const uri = await files.writeFile(getExportPath(userId, title, 'csv'), csv, 'utf8');
    await documents.shareFile(uri, { format: 'csv', title });
    onClose();
  }

  return (
    <ActionDialog
      icon="share-outline"
      title={title}
      body={t('time.export.body')}
      confirmLabel={t('time.export.share')}
      onConfirm={shareTimesheet}
      onCancel={onClose}
    >
      <MonthWarningsNotice month={month} />
      <FieldFrame label={t('time.export.excelLanguage')} hint={t('time.export.excelLanguageHint')}>
        <SegmentedControl
          segments={LANGUAGES.map((value) => ({ value, label: t(`time.export.languages.${value}`) }))}
          value={excelLanguage}
          onChange={setExcelLanguage}
        />
      </FieldFrame>
    </ActionDialog>
  );
}
