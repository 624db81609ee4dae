import type { FormDefect } from '../forms/formDefects';
import type { SyncedRow } from '../primitives';

export const DEFECT_STATUSES = ['open', 'fixed'] as const;
export type DefectStatus = (typeof DEFECT_STATUSES)[number];

/** Identifies a checklist item across the processes and versions of one template. */
export interface ChecklistItemReference {
  templateId: string;
  fieldKey: string;
  itemLabel: string;
  instanceKey: string | null;
}

export interface DefectFix {
  userId: string;
  fixedAt: number;
  /** The process that reported the fix; null if a manager marked it. */
  processId: string | null;
}

/** A defect of an approved process, recorded against its property and unit. */
export interface Defect extends SyncedRow, FormDefect {
  propertyId: string;
  unitId: string | null;
  processId: string;
  status: DefectStatus;
  /** Null for a row of a defect list. */
  checklistItem: ChecklistItemReference | null;
  mediaKeys: string[];
  reportedBy: string;
  reportedAt: number;
  /** Null while the defect is open. */
  fix: DefectFix | null;
}

export function getFixFields(fix: DefectFix | null): Pick<Defect, 'status' | 'fix'> {
  return { status: fix ? 'fixed' : 'open', fix };
}
