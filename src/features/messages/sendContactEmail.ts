import type { ContactEmail } from '@/domain/commands/messageCommands';
import { RefusalError } from '@/domain/refusal';
import { opsEnqueued } from '@/redux/database/actions';
import { selectRow } from '@/redux/selectors/rows';
import type { AppThunk } from '@/redux/store';

import { createMailOp } from './createMailOp';

export function sendContactEmail(processId: string, email: ContactEmail): AppThunk {
  return (dispatch, getState, services) => {
    const contact = selectRow(getState(), 'contacts', email.contactId);
    if (!contact)
      throw new RefusalError('recipient_unavailable', `contactId (${email.contactId}) does not exist`);
    const mailOp = createMailOp(getState(), services, {
      command: {
        name: 'sendContactEmail',
        input: { ...email, processId, deviceTime: services.clock.getTime() },
      },
      processId,
      contactIds: [contact.id],
      logEntry: { type: 'send_email', recipientNames: [contact.name], subject: email.subject },
    });
    dispatch(opsEnqueued([mailOp]));
  };
}
