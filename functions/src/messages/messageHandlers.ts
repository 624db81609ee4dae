import type { messageCommands } from '@/domain/commands/messageCommands';

import type { CommandContext, CommandHandlers } from '../commands/commandContext';
import { mailProcessContacts } from '../reports/mailProcessContacts';

/** The From header names only the organization, so the text must name the author. */
function appendSignature(text: string, { caller, organization }: CommandContext): string {
  const signature = [caller.name, organization.name, caller.email].join('\n');
  return `${text}\n\n-- \n${signature}`;
}

export const messageHandlers: CommandHandlers<typeof messageCommands> = {
  sendContactEmail: (context, { processId, contactId, subject, text, deviceTime }) =>
    mailProcessContacts(context, { processId, contactIds: [contactId], deviceTime }, () =>
      Promise.resolve({
        mail: { subject, text: appendSignature(text, context) },
        logEntry: { type: 'send_email', subject },
      }),
    ),
};
