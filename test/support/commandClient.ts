import type { User } from '@/domain/entities/user';
import type { ProcessChange } from '@/domain/processes/events';
import type { CommandClient } from '@/services/backend';

import { signInDevice } from './testClient';

/** Sends commands as `user`, bypassing the checks of the app. */
export async function createCommandClient(user: User): Promise<CommandClient> {
  return (await signInDevice(user)).commands;
}

export async function sendChange(
  user: User,
  processId: string,
  change: ProcessChange,
  opId?: string,
): Promise<void> {
  await (
    await createCommandClient(user)
  ).execute('changeProcess', { processId, change, deviceTime: Date.now() }, opId);
}
