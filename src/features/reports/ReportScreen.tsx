import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { StackScreen } from '@/components/StackScreen';
import type { PressAction } from '@/hooks/usePressAction';
import { useSession } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { selectSiteLabel } from '@/redux/selectors/processes';
import { useServices } from '@/services/ServicesContext';
import { createStylesHook } from '@/theme';

import { ProcessGate, type LoadedProcess } from '../processes/ProcessGate';
import { useProcessContacts } from '../processes/useProcessContacts';
import { hasGaps, type PrintedReport } from './printReport';
import { ReportGapsNotice } from './ReportGapsNotice';
import { selectCanSendReport } from './reportSelectors';
import { shareReport } from './reportThunks';
import { SendReportSheet } from './SendReportSheet';
import { useReport } from './useReport';

interface ReportScreenProps {
  processId: string;
  /** `share` opens the share sheet once the PDF is ready, and `send` the choice of recipients. */
  initialAction?: string;
}

function ReportPreview({ report, onRetry }: { report: PrintedReport; onRetry: PressAction }): ReactElement {
  const { t } = useTranslation();
  const { PdfViewer } = useServices();
  const { sync } = useSession();
  const { showWarning } = useToast();
  const styles = useStyles();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);

  async function reloadReport(): Promise<void> {
    // The device counts as offline until a cycle has reached the server.
    if ((await sync.requestCycle()) === 'unreachable') showWarning(t('sync.errors.unreachable'));
    else onRetry();
  }

  return (
    <>
      <ReportGapsNotice gaps={report.gaps} onRetry={reloadReport} style={styles.notice} />
      {hasViewerFailed ? (
        <ScrollBody>
          <EmptyState
            icon="document-text-outline"
            title={t('reports.previewFailed.title')}
            body={t('reports.previewFailed.body')}
          />
        </ScrollBody>
      ) : (
        <PdfViewer uri={report.uri} onError={() => setHasViewerFailed(true)} />
      )}
    </>
  );
}

/** A report with gaps is not shared unasked, because the share sheet would cover the warning. */
function useInitialShare(report: PrintedReport | undefined, isRequested: boolean): void {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const isPendingRef = useRef(isRequested);
  useEffect(() => {
    if (!report || !isPendingRef.current) return;
    isPendingRef.current = false;
    if (!hasGaps(report.gaps)) dispatch(shareReport(report)).catch(showError);
  }, [dispatch, report, showError]);
}

function ReportView({
  process,
  template,
  initialAction,
  onRetry,
}: LoadedProcess & { initialAction?: string; onRetry: PressAction }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  const canSend = useAppSelector((state) => selectCanSendReport(state, process));
  const contacts = useProcessContacts(process);
  const reportState = useReport({ process, template });
  const report = reportState.status === 'ready' ? reportState.report : undefined;
  const hasFailed = reportState.status === 'failed';
  const [isSendSheetOpen, setIsSendSheetOpen] = useState(initialAction === 'send');
  useInitialShare(report, initialAction === 'share');

  const footer = (
    <>
      <PillButton
        isFlexible
        variant={canSend ? 'outlined' : 'filled'}
        icon="share-outline"
        label={t('reports.share')}
        isDisabled={!report}
        onPress={() => report && dispatch(shareReport(report))}
      />
      {canSend && (
        <PillButton
          isFlexible
          icon="mail-outline"
          label={t('reports.send.shortAction')}
          accessibilityLabel={t('reports.send.action')}
          isDisabled={!report}
          onPress={() => setIsSendSheetOpen(true)}
        />
      )}
    </>
  );
  return (
    <StackScreen title={t('reports.title')} subtitle={siteLabel} footer={!hasFailed && footer}>
      {reportState.status === 'preparing' && (
        <LoadingState
          title={t('reports.progress.title')}
          body={t(`reports.progress.${reportState.progress.step}`, reportState.progress)}
        />
      )}
      {hasFailed && (
        <ScrollBody>
          <EmptyState
            icon="alert-circle-outline"
            hue="danger"
            title={t('reports.failed.title')}
            body={t('reports.failed.body')}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        </ScrollBody>
      )}
      {report && <ReportPreview report={report} onRetry={onRetry} />}
      {isSendSheetOpen && canSend && !hasFailed && (
        <SendReportSheet contacts={contacts} report={report} onClose={() => setIsSendSheetOpen(false)} />
      )}
    </StackScreen>
  );
}

export function ReportScreen({ processId, initialAction }: ReportScreenProps): ReactElement {
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <ProcessGate processId={processId} needsContent>
      {(loaded) => (
        <ReportView
          key={attemptIndex}
          {...loaded}
          initialAction={attemptIndex === 0 ? initialAction : undefined}
          onRetry={() => setAttemptIndex(attemptIndex + 1)}
        />
      )}
    </ProcessGate>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  notice: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
}));
