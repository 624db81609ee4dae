import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { RefusalError } from '@/domain/refusal';

export function parseInput<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const result = schema.safeParse(data);
  if (!result.success) throw new RefusalError('invalid_input', z.prettifyError(result.error));
  return result.data;
}

/** Converts a `RefusalError` of `handleRequest` to the error from which the app restores it. */
export async function reportRefusals<Result>(handleRequest: () => Promise<Result>): Promise<Result> {
  try {
    return await handleRequest();
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    throw new HttpsError('failed-precondition', error.message, { refusalCode: error.code });
  }
}
