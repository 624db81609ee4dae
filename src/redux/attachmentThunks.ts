import { weakMapMemoize } from '@reduxjs/toolkit';

import { createMediaKey, type Attachment, type AttachmentKind } from '@/domain/entities/attachment';
import { groupPhotosByKey, listFormPhotos } from '@/domain/forms/formAttachments';
import type { FormValue } from '@/domain/forms/values';
import { MAX_PHOTO_COUNT, MAX_UPLOAD_BYTES } from '@/domain/limits';
import { RefusalError } from '@/domain/refusal';
import { StorageError } from '@/services/errors';
import type { FileDigest, FileStore } from '@/services/storage';

import { opsEnqueued, opsRemoved } from './database/actions';
import { getRowLocation, getServerRow } from './database/aggregate';
import { createWriteOp, estimateServerTime } from './database/createOps';
import { createStartOps, createValueOps } from './database/createProcessOps';
import { getMediaPath } from './persistence/filePaths';
import type { RootState } from './rootReducer';
import { selectFormValues, selectProcess, selectTemplateOf } from './selectors/processes';
import { selectChildRows } from './selectors/rows';
import { selectCurrentUser } from './selectors/session';
import { selectRowOps } from './selectors/syncStatus';
import type { AppThunk } from './store';

export type FileSource = { uri: string } | { base64: string };

export interface NewAttachment extends Partial<
  Pick<Attachment, 'fieldKey' | 'messageId' | 'caption' | 'signerName'>
> {
  processId: string;
  kind: AttachmentKind;
  source: FileSource;
}

const NO_PHOTOS: readonly Attachment[] = [];
const getPhotosByKey = weakMapMemoize(groupPhotosByKey);

/** Returns the photos of one value key in capture order. Compare the result with `shallowEqual`. */
export function selectFieldPhotos(
  state: RootState,
  processId: string,
  fieldKey: string,
): readonly Attachment[] {
  return getPhotosByKey(selectChildRows(state, 'attachments', processId)).get(fieldKey) ?? NO_PHOTOS;
}

export function selectFormPhotoCount(state: RootState, processId: string): number {
  const template = selectTemplateOf(state, selectProcess(state, processId));
  if (!template) return 0;
  const attachments = selectChildRows(state, 'attachments', processId);
  return listFormPhotos(template.schema, selectFormValues(state, processId), attachments).length;
}

async function storeFile(files: FileStore, source: FileSource, path: string): Promise<FileDigest> {
  try {
    const uri = await ('uri' in source
      ? files.copyFile(source.uri, path)
      : files.writeFile(path, source.base64, 'base64'));
    return await files.computeDigest(uri);
  } catch (error) {
    throw new StorageError(`Write of path (${path}) failed`, { cause: error });
  }
}

/**
 * Copies the file into the process's directory and returns its description, to pass to `saveAttachment`. The
 * file comes first, so that no attachment ever exists without one.
 */
export function importAttachmentFile({ source, ...fields }: NewAttachment): AppThunk<Promise<Attachment>> {
  return async (_dispatch, getState, services) => {
    const id = services.createId();
    const userId = selectCurrentUser(getState()).id;
    const createdAt = estimateServerTime(getState(), services);
    const remoteKey = createMediaKey(fields.processId, id, fields.kind);
    const path = getMediaPath(userId, { processId: fields.processId, remoteKey });
    const { byteCount, sha256 } = await storeFile(services.files, source, path);
    if (byteCount === 0) {
      await services.files.deleteFile(path);
      throw new StorageError(`File at path (${path}) is empty`);
    }
    if (byteCount > MAX_UPLOAD_BYTES) {
      await services.files.deleteFile(path);
      throw new RefusalError(
        'file_too_large',
        `byteCount (${byteCount}) exceeds MAX_UPLOAD_BYTES (${MAX_UPLOAD_BYTES})`,
      );
    }
    return {
      id,
      processId: fields.processId,
      kind: fields.kind,
      fieldKey: fields.fieldKey ?? null,
      messageId: fields.messageId ?? null,
      caption: fields.caption ?? null,
      signerName: fields.signerName ?? null,
      remoteKey,
      bytes: byteCount,
      sha256,
      isDetached: false,
      createdAt,
      createdBy: userId,
      updatedAt: createdAt,
      deleted: false,
    };
  };
}

/** Stores a new or changed form attachment, together with any `values` that refer to it. */
export function saveAttachment(attachment: Attachment, values: Record<string, FormValue> = {}): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    dispatch(
      opsEnqueued([
        ...createStartOps(state, services, attachment.processId),
        createWriteOp(state, services, 'attachments', attachment),
        ...createValueOps(state, services, attachment.processId, values),
      ]),
    );
  };
}

/** Attaches a JPEG that is already resized. */
export function addFormPhoto(photo: {
  processId: string;
  fieldKey: string;
  uri: string;
  caption?: string | null;
}): AppThunk<Promise<Attachment>> {
  return async (dispatch, getState) => {
    const { uri, ...fields } = photo;
    if (selectFormPhotoCount(getState(), photo.processId) >= MAX_PHOTO_COUNT) {
      throw new RefusalError(
        'photo_limit',
        `processId (${photo.processId}) has MAX_PHOTO_COUNT (${MAX_PHOTO_COUNT}) photos`,
      );
    }
    const imported = await dispatch(importAttachmentFile({ ...fields, kind: 'photo', source: { uri } }));
    // Photos are ordered by createdAt, and the clock can stand still or be set back between two of them.
    const lastCreatedAt =
      selectFieldPhotos(getState(), photo.processId, photo.fieldKey).at(-1)?.createdAt ?? 0;
    const attachment = { ...imported, createdAt: Math.max(imported.createdAt, lastCreatedAt + 1) };
    dispatch(saveAttachment(attachment));
    return attachment;
  };
}

/** True while the server cannot have the attachment, so that deleting it leaves no trace. */
export function selectIsAttachmentUnsynced(state: RootState, attachment: Attachment): boolean {
  const location = getRowLocation('attachments', attachment);
  return (
    !getServerRow(state.database, location) &&
    selectRowOps(state, location).every((syncOp) => !syncOp.isFileUploaded)
  );
}

/** Deletes an unsynced form attachment with its file. A synced one is detached and stays stored. */
export function removeFormAttachment(attachment: Attachment): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const state = getState();
    // Only its owner may write an attachment. A previous assignee's signature leaves the form with its value.
    if (attachment.createdBy !== selectCurrentUser(state).id) return;
    if (!selectIsAttachmentUnsynced(state, attachment)) {
      dispatch(saveAttachment({ ...attachment, isDetached: true }));
      return;
    }
    dispatch(opsEnqueued(createStartOps(state, services, attachment.processId)));
    dispatch(opsRemoved(selectRowOps(state, getRowLocation('attachments', attachment))));
    // The op must be gone from storage first, or a restart would restore an attachment without a file.
    await services.persistence.waitUntilStored();
    await services.files.deleteFile(getMediaPath(selectCurrentUser(state).id, attachment));
  };
}
