import { z } from 'zod';

import { emailSchema, idSchema, nameSchema, type SyncedRow } from '../primitives';

export const CONTACT_KINDS = ['tenant', 'contractor', 'owner', 'authority', 'other'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export const MAX_PHONE_LENGTH = 40;
/** 3 to 18 digits with the usual separators: an international number with its prefixes, but not two numbers. */
const PHONE_PATTERN = /^\(?\+?(?:[\s()./\u2013-]*\d){3,18}$/;

export const contactDetailsSchema = z.strictObject({
  propertyId: idSchema.nullable(),
  /** A unit of `propertyId`. */
  unitId: idSchema.nullable(),
  name: nameSchema,
  kind: z.enum(CONTACT_KINDS),
  phone: z.string().max(MAX_PHONE_LENGTH).regex(PHONE_PATTERN).nullable(),
  email: emailSchema.nullable(),
});
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

export interface Contact extends SyncedRow, ContactDetails {
  orgId: string;
  updatedAt: number;
}
