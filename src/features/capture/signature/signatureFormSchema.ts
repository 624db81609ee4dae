import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Signer } from './signatureThunks';

export const OUTCOMES = ['signed', 'refused', 'absent'] as const;

export interface SignatureFormValues extends Signer {
  outcome: (typeof OUTCOMES)[number];
  note: string;
}

export function createSignatureFormSchema(t: TFunction): z.ZodType<SignatureFormValues, SignatureFormValues> {
  return z
    .object({
      outcome: z.enum(OUTCOMES),
      signerName: z.string().trim().min(1, t('capture.signature.nameRequired')),
      signerRole: z.string().trim().min(1, t('capture.signature.roleRequired')),
      note: z.string().trim(),
    })
    .refine(({ outcome, note }) => outcome === 'signed' || note !== '', {
      path: ['note'],
      error: t('capture.signature.noteRequired'),
    });
}
