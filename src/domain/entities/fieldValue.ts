import type { FormValue } from '../forms/values';
import type { SyncedRow } from '../primitives';

/** One answer. `id` equals `key`, whose format `forms/valueKeys.ts` defines. */
export interface FieldValue extends SyncedRow {
  processId: string;
  key: string;
  value: FormValue;
  capturedLat: number | null;
  capturedLng: number | null;
  updatedAt: number;
  updatedBy: string;
}
