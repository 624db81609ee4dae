import type { SyncedRow } from '../primitives';

export const CONTACT_KINDS = ['tenant', 'contractor', 'owner', 'authority', 'other'] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export interface Contact extends SyncedRow {
  orgId: string;
  propertyId: string | null;
  unitId: string | null;
  name: string;
  kind: ContactKind;
  phone: string | null;
  email: string | null;
  updatedAt: number;
}
