import { z } from 'zod';

import { accountEmailSchema } from '@/domain/signIn';

/** `accountEmailSchema` with one translated message for every issue. */
export function createEmailSchema(errorMessage: string): z.ZodType<string, string> {
  return z
    .string()
    .refine((text) => accountEmailSchema.safeParse(text).success, errorMessage)
    .pipe(accountEmailSchema);
}
