import type { User } from '@/domain/entities/user';
import { MAX_EMAILS_PER_HOUR } from '@/domain/limits';

import { consumeRateLimit } from '../../functions/src/database/rateLimit';
import { admin } from './admin';

/** Counts `mailCount` mails for `user` in this hour and the next, because the hour can change during a test. */
export async function consumeMailQuota(user: User, mailCount: number): Promise<void> {
  const rateLimit = {
    subject: `mail:${user.id}`,
    maxCountPerHour: MAX_EMAILS_PER_HOUR,
    requestedCount: mailCount,
  };
  for (const time of [Date.now(), Date.now() + 3_600_000]) {
    await admin.firestore.runTransaction((transaction) => {
      const dateSpy = jest.spyOn(Date, 'now').mockReturnValueOnce(time);
      return consumeRateLimit(admin.firestore, transaction, rateLimit).finally(() => dateSpy.mockRestore());
    });
  }
}
