import type { ContactEmail } from '@/domain/commands/messageCommands';
import { opsEnqueued } from '@/redux/database/actions';
import { getRowLocation } from '@/redux/database/aggregate';
import { createCommandOp } from '@/redux/database/createOps';
import { getProcessChange } from '@/redux/database/syncOp';
import { selectProcessAggregate } from '@/redux/selectors/processes';
import { selectRowOps } from '@/redux/selectors/syncStatus';
import type { AppThunk } from '@/redux/store';

export function sendContactEmail(processId: string, email: ContactEmail): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    // The server looks up the recipient, so it must first have the changes that the user made to them.
    const recipientOps = [
      ...selectRowOps(state, getRowLocation('contacts', { id: email.contactId })),
      ...selectProcessAggregate(state, processId).ops.filter(
        (syncOp) => getProcessChange(syncOp)?.type === 'set_contacts',
      ),
    ];
    const emailOp = createCommandOp(state, services, {
      command: {
        name: 'sendContactEmail',
        input: { ...email, processId, deviceTime: services.clock.getTime() },
      },
      table: 'processes',
      payload: { id: processId },
      dependsOn: [processId, ...recipientOps.map(({ id }) => id)],
    });
    // In the queue of the process, a refused e-mail would block later status changes.
    dispatch(opsEnqueued([{ ...emailOp, queueId: emailOp.id }]));
  };
}
