import { setTimeout as sleep } from 'node:timers/promises';

import { consumeRateLimit } from '../database/rateLimit';
import type { Dependencies } from '../dependencies';
import { enqueuePasswordMail } from './passwordMail';
import { findProfileByEmail } from './profiles';

const MAX_RESETS_PER_HOUR = 3;
/** Conceals the additional reads and writes that an existing address causes. */
const MIN_RESPONSE_TIME_MS = 1000;

/** The result and the rate limit are the same whether or not `email` belongs to an active user. */
export async function requestPasswordReset(dependencies: Dependencies, email: string): Promise<null> {
  const { firestore } = dependencies;
  const responseDelay = sleep(MIN_RESPONSE_TIME_MS);
  const profile = await findProfileByEmail(dependencies, email);
  try {
    await firestore.runTransaction(async (transaction) => {
      await consumeRateLimit(firestore, transaction, {
        subject: `passwordReset:${email}`,
        maxCountPerHour: MAX_RESETS_PER_HOUR,
      });
      if (profile?.user.active) enqueuePasswordMail(dependencies, transaction, profile, 'reset');
    });
  } finally {
    await responseDelay;
  }
  return null;
}
