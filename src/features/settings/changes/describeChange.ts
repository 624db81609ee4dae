import type { TFunction } from 'i18next';

import { getExcerpt } from '@/domain/getExcerpt';
import { joinLabels } from '@/domain/joinLabels';
import type { Tables } from '@/domain/tables';
import type { Formatters } from '@/i18n/formatters';
import { getAggregate, getAggregateId } from '@/redux/database/aggregate';
import { getRow } from '@/redux/database/applyOps';
import type { LocalTable, SyncOp } from '@/redux/database/syncOp';
import type { RootState } from '@/redux/rootReducer';
import { selectProcessAggregate } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';
import { selectLatestTemplates } from '@/redux/selectors/templates';

import { selectProcessLabel } from '../../time/processLabels';
import type { PendingChange } from './pendingChanges';

type SubjectParts = (string | undefined)[];

export function getChangeTitle({ kind, firstOp, ops }: PendingChange, t: TFunction): string {
  if (firstOp.command?.name === 'setDefectStatus') return t(`defects.change.${firstOp.command.input.status}`);
  const title = t(`settings.changes.kinds.${kind}`, { count: ops.length });
  return firstOp.op === 'delete' ? t('settings.changes.deletion', { title }) : title;
}

function selectProcessParts(state: RootState, processId: string | null | undefined): SubjectParts {
  const process = processId && getRow(selectProcessAggregate(state, processId), 'processes', processId);
  if (!process) return [];
  const { siteLabel, templateTitle } = selectProcessLabel(state, process);
  return [siteLabel, templateTitle];
}

function selectSubjectParts(state: RootState, syncOp: SyncOp, formatters: Formatters): SubjectParts {
  const { table, rowId, parentId, logEntry } = syncOp;
  // Unlike selectRow, getRow also returns a row that the op deletes.
  const getChangedRow = <Table extends LocalTable>(rowTable: Table): Tables[Table] | undefined =>
    getRow(getAggregate(state.database, getAggregateId(syncOp)), rowTable, rowId);
  const street = selectRow(state, 'properties', parentId)?.street;
  switch (table) {
    case 'users':
    case 'contacts':
      return [getChangedRow(table)?.name];
    case 'templates':
      return [getChangedRow(table)?.title];
    case 'properties':
    case 'meters':
      return [street];
    case 'units':
      return [street, getChangedRow(table)?.label];
    case 'defects':
      return [street, getExcerpt(getChangedRow(table)?.description ?? '')];
    case 'schedules':
      return [
        selectLatestTemplates(state).find(({ templateId }) => templateId === getChangedRow(table)?.templateId)
          ?.title,
      ];
    case 'timeEntries': {
      const entry = getChangedRow(table);
      return [
        entry && formatters.formatDateTime(entry.start),
        ...selectProcessParts(state, entry?.processId),
      ];
    }
    case 'messages':
      return [getExcerpt(getChangedRow(table)?.body ?? ''), ...selectProcessParts(state, parentId)];
    case 'processes': {
      const recipientNames = logEntry && 'recipientNames' in logEntry ? logEntry.recipientNames : [];
      return [recipientNames.join(', '), ...selectProcessParts(state, parentId)];
    }
    case 'fieldValues':
    case 'attachments':
    case 'context':
    case 'readReceipts':
      return selectProcessParts(state, parentId);
  }
}

/** Returns the address or the name of the record that `change` concerns. */
export function selectChangeSubject(state: RootState, change: PendingChange, formatters: Formatters): string {
  return joinLabels(...selectSubjectParts(state, change.firstOp, formatters));
}
