import type { Transaction } from 'firebase-admin/firestore';

import { MAX_EMAILS_PER_HOUR } from '@/domain/limits';

import type { CommandContext } from '../commands/commandContext';
import { consumeRateLimit } from '../database/rateLimit';

/** Counts `mailCount` toward the caller's hourly limit. It must be the last read of `transaction`. */
export function consumeMailLimit(
  { firestore, caller }: CommandContext,
  transaction: Transaction,
  mailCount: number = 1,
): Promise<void> {
  return consumeRateLimit(firestore, transaction, {
    subject: `mail:${caller.id}`,
    maxCountPerHour: MAX_EMAILS_PER_HOUR,
    requestedCount: mailCount,
  });
}
