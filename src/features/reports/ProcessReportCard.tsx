import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import type { Process } from '@/domain/processes/process';
import { getReportNumber } from '@/domain/reports/reportNumber';
import { useAppSelector } from '@/hooks/useStore';
import { selectProcess } from '@/redux/selectors/processes';

import { useProcessPermissions } from '../processes/useProcessPermissions';
import { selectCanSendReport, selectReportCaveat } from './reportSelectors';

function ReportCard({ process }: { process: Process }): ReactElement | null {
  const { t } = useTranslation();
  const { canExport } = useProcessPermissions(process);
  const canSend = useAppSelector((state) => selectCanSendReport(state, process));
  const caveat = useAppSelector((state) => selectReportCaveat(state, process));
  if (!canExport) return null;
  return (
    <SectionCard icon="document-text-outline" title={t('reports.title')}>
      <Column>
        <AppText variant="label">{t('reports.number', { number: getReportNumber(process.id) })}</AppText>
        <AppText color="secondaryText">
          {caveat
            ? t('reports.marked', { mark: t(`reports.caveat.${caveat}.title`) })
            : t('reports.card.approved')}
        </AppText>
      </Column>
      <Row isWrapping>
        <PillButton
          isCompact
          isFlexible
          variant="tinted"
          icon="eye-outline"
          label={t('reports.card.view')}
          onPress={() => router.navigate(`/processes/${process.id}/report`)}
        />
        {canSend && (
          <PillButton
            isCompact
            isFlexible
            variant="tinted"
            icon="mail-outline"
            label={t('reports.send.shortAction')}
            accessibilityLabel={t('reports.send.action')}
            onPress={() => router.navigate(`/processes/${process.id}/report?action=send`)}
          />
        )}
      </Row>
    </SectionCard>
  );
}

export function ProcessReportCard({ processId }: { processId: string }): ReactElement | null {
  const process = useAppSelector((state) => selectProcess(state, processId));
  return process ? <ReportCard process={process} /> : null;
}
