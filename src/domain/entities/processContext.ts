import type { PreviousCondition } from '../previousCondition/previousCondition';
import type { SyncedRow } from '../primitives';
import type { Defect } from './defect';

/** A process has at most one context document. */
export const PROCESS_CONTEXT_ID = 'site';

/** Omits `responsible`, which can name a former tenant. */
export interface OpenDefect extends Pick<
  Defect,
  'id' | 'location' | 'description' | 'severity' | 'dueDate' | 'reportedAt' | 'mediaKeys'
> {
  /** The process was created for this defect. */
  isFollowUp: boolean;
}

/** The results of earlier processes at the same property or unit, which the server copies to a process. */
export interface ProcessContext extends SyncedRow {
  processId: string;
  /** Media of other processes that the assignee of this process may download. */
  mediaKeys: string[];
  openDefects?: OpenDefect[];
  previousCondition?: PreviousCondition;
}
