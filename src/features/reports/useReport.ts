import isEqual from 'lodash.isequal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportSource } from '@/domain/reports/reportSource';
import { useFormatters } from '@/hooks/useFormatters';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { useServices } from '@/services/ServicesContext';

import type { LoadedProcess } from '../processes/ProcessGate';
import { printReport, type PrintedReport, type ReportProgress } from './printReport';
import { refreshReportSource } from './refreshReportSource';
import type { TimeEntryCoverage } from './render/reportContext';
import { selectReportSource } from './reportSelectors';

export type ReportState =
  | { status: 'preparing'; progress: ReportProgress }
  | { status: 'ready'; report: PrintedReport }
  | { status: 'failed' };

const INITIAL_STATE: ReportState = { status: 'preparing', progress: { step: 'refreshing' } };

/** Prints the report on mount and again when its content changes, so that a stale PDF is never shared. */
export function useReport(loaded: LoadedProcess): ReportState {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const services = useServices();
  const session = useSession();
  const source = useAppSelector((state) => selectReportSource(state, loaded), isEqual);
  const [timeEntryCoverage, setTimeEntryCoverage] = useState<TimeEntryCoverage>();
  const [result, setResult] = useState<{ source: ReportSource; state: ReportState }>();

  useEffect(() => {
    void refreshReportSource(session, source.processId).then(setTimeEntryCoverage);
  }, [session, source.processId]);

  useEffect(() => {
    if (!timeEntryCoverage) return;
    const controller = new AbortController();
    function setState(state: ReportState): void {
      if (!controller.signal.aborted) setResult({ source, state });
    }
    printReport(services, session, source, {
      t,
      formatters,
      timeEntryCoverage,
      signal: controller.signal,
      onProgress: (progress) => setState({ status: 'preparing', progress }),
    }).then(
      (report) => {
        if (report) setState({ status: 'ready', report });
      },
      (error: unknown) => {
        services.diagnostics.reportError(error);
        setState({ status: 'failed' });
      },
    );
    return () => controller.abort();
  }, [services, session, source, t, formatters, timeEntryCoverage]);

  return result?.source === source ? result.state : INITIAL_STATE;
}
