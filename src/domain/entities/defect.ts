import type { FormDefect } from '../forms/formDefects';
import type { SyncedRow } from '../primitives';

/** A defect of an approved process, recorded against its property and unit. */
export interface Defect extends SyncedRow, FormDefect {
  propertyId: string;
  unitId: string | null;
  processId: string;
  status: 'open' | 'fixed';
}
