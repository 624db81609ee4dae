import { FunctionsError, getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { z } from 'zod';

import { REFUSAL_CODES, RefusalError } from '@/domain/refusal';
import { UnreachableError } from '@/services/errors';
import { withTimeout } from '@/services/withTimeout';

import type { FirebaseConnection } from './connectFirebase';

/** A newer server may send a code that this version of the app does not know. */
const refusalDetailsSchema = z.object({
  refusalCode: z.string().pipe(z.enum(REFUSAL_CODES).catch('forbidden')),
});

/** Calls a callable function. Any failure other than an explicit refusal counts as unreachable. */
export async function callFunction<Result>(
  { auth, functionsOrigin, requestTimeoutMs }: FirebaseConnection,
  functionName: string,
  request: object,
): Promise<Result> {
  const callable = httpsCallableFromURL<unknown, Result>(
    getFunctions(auth.app),
    `${functionsOrigin}/${functionName}`,
    { timeout: requestTimeoutMs },
  );
  // The SDK encodes an undefined property as null, which an optional field of a schema rejects.
  const data: unknown = JSON.parse(JSON.stringify(request));
  const response = callable(data).catch(async (error: unknown) => {
    const isTokenRefused = error instanceof FunctionsError && error.code === 'functions/unauthenticated';
    // The SDK judges expiry by the device clock, so after that is set back it would never refresh the token.
    if (isTokenRefused) await auth.currentUser?.getIdToken(true);
    throw error;
  });
  try {
    return (await withTimeout(response, requestTimeoutMs)).data;
  } catch (error) {
    if (error instanceof FunctionsError) {
      const details = refusalDetailsSchema.safeParse(error.details).data;
      if (details) throw new RefusalError(details.refusalCode, error.message);
    }
    throw new UnreachableError(`Call of functionName (${functionName}) failed`, { cause: error });
  }
}
