import type { CommandCall } from '@/domain/commands';
import type { ProcessLogEntry } from '@/domain/processes/events';
import { getRowLocation } from '@/redux/database/aggregate';
import { createCommandOp } from '@/redux/database/createOps';
import { getProcessChange, type SyncOp } from '@/redux/database/syncOp';
import type { RootState } from '@/redux/rootReducer';
import { selectProcessAggregate } from '@/redux/selectors/processes';
import { selectRowOps } from '@/redux/selectors/syncStatus';
import type { Services } from '@/services';

interface MailOpOptions {
  command: CommandCall;
  processId: string;
  contactIds: string[];
  logEntry: ProcessLogEntry;
  /** IDs of further records that the mail needs on the server. */
  dependsOn?: string[];
}

/** Creates the op of a command that mails contacts of a process. */
export function createMailOp(
  state: RootState,
  services: Services,
  { command, processId, contactIds, logEntry, dependsOn = [] }: MailOpOptions,
): SyncOp {
  // The server looks up the recipients, so it must first have the changes that the user made to them.
  const recipientOps = [
    ...contactIds.flatMap((id) => selectRowOps(state, getRowLocation('contacts', { id }))),
    ...selectProcessAggregate(state, processId).ops.filter(
      (syncOp) => getProcessChange(syncOp)?.type === 'set_contacts',
    ),
  ];
  const mailOp = createCommandOp(state, services, {
    command,
    table: 'processes',
    payload: { id: processId },
    dependsOn: [processId, ...recipientOps.map(({ id }) => id), ...dependsOn],
  });
  // In the queue of the process, a refused mail would block later status changes.
  return { ...mailOp, logEntry, queueId: mailOp.id };
}
