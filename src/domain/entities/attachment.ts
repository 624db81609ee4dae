import type { SyncedRow } from '../primitives';

export type AttachmentKind = 'photo' | 'signature' | 'pdf';

/** The synced description of a file. Each device derives `localUri` and `uploadState` for itself. */
export interface Attachment extends SyncedRow {
  processId: string;
  /** Value key of the field, checklist item or defect row; null for a file outside the form. */
  fieldKey: string | null;
  messageId: string | null;
  kind: AttachmentKind;
  remoteKey: string;
  caption: string | null;
  signerName: string | null;
  bytes: number;
  sha256: string;
  /** A detached attachment stays stored but is no longer part of the form. */
  isDetached: boolean;
  createdAt: number;
  createdBy: string;
  updatedAt: number;
}

const FILE_FORMATS = {
  photo: { extension: 'jpg', contentType: 'image/jpeg' },
  signature: { extension: 'png', contentType: 'image/png' },
  pdf: { extension: 'pdf', contentType: 'application/pdf' },
} satisfies Record<AttachmentKind, unknown>;

export const MEDIA_KEY_PATTERN = /^([A-Za-z0-9][\w-]{0,199})\/([A-Za-z0-9][\w-]{0,199})\.(jpg|png|pdf)$/;

export function createMediaKey(processId: string, attachmentId: string, kind: AttachmentKind): string {
  return `${processId}/${attachmentId}.${FILE_FORMATS[kind].extension}`;
}

export function parseMediaKey(key: string): { processId: string; attachmentId: string; contentType: string } {
  const [, processId, attachmentId, extension] = MEDIA_KEY_PATTERN.exec(key) ?? [];
  const format = Object.values(FILE_FORMATS).find((candidate) => candidate.extension === extension);
  if (!processId || !attachmentId || !format) {
    throw new Error(`key (${key}) must have the form <processId>/<attachmentId>.<jpg|png|pdf>`);
  }
  return { processId, attachmentId, contentType: format.contentType };
}
