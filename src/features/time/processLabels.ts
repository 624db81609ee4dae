import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { Option } from '@/components/OptionSheet';
import type { ProcessKind } from '@/domain/entities/template';
import { isClosed, type Process } from '@/domain/processes/process';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import type { RootState } from '@/redux/rootReducer';
import { selectProcesses, selectSiteLabel, selectTemplateOf } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import { KIND_APPEARANCES } from '@/theme/appearances';

export interface ProcessLabel {
  siteLabel: string;
  templateTitle: string;
  kind: ProcessKind;
}

export function selectProcessLabel(state: RootState, process: Process): ProcessLabel {
  const template = selectTemplateOf(state, process);
  return {
    siteLabel: selectSiteLabel(state, process),
    templateTitle: template?.title ?? '',
    kind: template?.kind ?? 'custom',
  };
}

/** Returns undefined without a `processId`, or if the device no longer holds the process. */
export function useProcessLabel(processId: string | null): ProcessLabel | undefined {
  return useAppSelector((state) => {
    const process = selectRow(state, 'processes', processId);
    return process && selectProcessLabel(state, process);
  }, shallowEqual);
}

export function useEntryTitle(processId: string | null, processLabel: ProcessLabel | undefined): string {
  const { t } = useTranslation();
  return processLabel?.siteLabel ?? t(processId ? 'time.earlierProcess' : 'time.generalWork');
}

/** Lists open processes before closed ones, the user's own first, and then those due closest to `date`. */
export function useProcessOptions(scope: 'open' | 'all', date: string): Option[] {
  const { formatDate } = useFormatters();
  const store = useAppStore();
  const processes = useAppSelector(selectProcesses);
  const userId = useAppSelector(selectCurrentUser).id;
  return useMemo(
    () =>
      processes
        .filter((process) => scope === 'all' || !isClosed(process))
        .map((process) => ({
          process,
          groupIndex: (isClosed(process) ? 2 : 0) + (process.assigneeId === userId ? 0 : 1),
          dueDistanceMs: Math.abs(Date.parse(process.dueDate) - Date.parse(date)),
        }))
        .sort(
          (first, second) =>
            first.groupIndex - second.groupIndex || first.dueDistanceMs - second.dueDistanceMs,
        )
        .map(({ process }) => {
          const { siteLabel, templateTitle, kind } = selectProcessLabel(store.getState(), process);
          const detail = `${templateTitle} · ${formatDate(process.dueDate)}`;
          return { id: process.id, label: siteLabel, detail, tile: KIND_APPEARANCES[kind] };
        }),
    [processes, scope, date, userId, store, formatDate],
  );
}
