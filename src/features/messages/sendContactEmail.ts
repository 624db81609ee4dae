import type { ContactEmail } from '@/domain/commands/messageCommands';
import { opsEnqueued } from '@/redux/database/actions';
import type { AppThunk } from '@/redux/store';

import { createMailOp } from './createMailOp';

export function sendContactEmail(processId: string, email: ContactEmail): AppThunk {
  return (dispatch, getState, services) => {
    const mailOp = createMailOp(getState(), services, {
      command: {
        name: 'sendContactEmail',
        input: { ...email, processId, deviceTime: services.clock.getTime() },
      },
      processId,
      contactIds: [email.contactId],
    });
    dispatch(opsEnqueued([mailOp]));
  };
}
