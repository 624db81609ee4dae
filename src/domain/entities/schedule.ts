import type { SyncedRow } from '../primitives';

export interface Schedule extends SyncedRow {
  templateId: string;
  propertyIds: string[];
  assigneeId: string;
}
