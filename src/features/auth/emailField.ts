import type { TextInputProps } from 'react-native';
import { z } from 'zod';

import { accountEmailSchema } from '@/domain/signIn';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

/** `accountEmailSchema` with one translated message for every issue. */
export function createEmailSchema(errorMessage: string): z.ZodType<string, string> {
  return z
    .string()
    .refine((text) => accountEmailSchema.safeParse(text).success, errorMessage)
    .pipe(accountEmailSchema);
}
