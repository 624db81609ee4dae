import isEqual from 'lodash.isequal';
import { z } from 'zod';

import { NO_EDIT, type PhotoEdit } from '@/domain/capture/photoEdit';
import type { Attachment } from '@/domain/entities/attachment';
import { MAX_PHOTO_COUNT } from '@/domain/limits';
import {
  addFormPhoto,
  importAttachmentFile,
  removeFormAttachment,
  saveAttachment,
  selectFormPhotoCount,
} from '@/redux/attachmentThunks';
import { draftRemoved, draftSaved } from '@/redux/draftsSlice';
import { getMediaPath } from '@/redux/persistence/filePaths';
import type { RootState } from '@/redux/rootReducer';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';
import { FileMissingError } from '@/sync/syncErrors';

const PICKER_DRAFT_KEY = 'photoPickerTarget';

const photoTargetSchema = z.object({ processId: z.string(), fieldKey: z.string() });
/** `fieldKey` is the value key of a photo field, checklist item or defect row. */
export type PhotoTarget = z.infer<typeof photoTargetSchema>;

/** Resizes and attaches the images. Each is in storage before the next is decoded. */
export function attachImages(target: PhotoTarget, sourceUris: readonly string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { capture, persistence }) => {
    for (const sourceUri of sourceUris) {
      const uri = await capture.imageEditor.createPhoto(sourceUri);
      await dispatch(addFormPhoto({ ...target, uri }));
      await persistence.waitUntilStored();
      capture.deleteTemporaryImage(sourceUri);
      capture.deleteTemporaryImage(uri);
    }
  };
}

/** Android can destroy the app while the library is open, so `target` is in storage during that time. */
export function pickLibraryImages(target: PhotoTarget): AppThunk<Promise<string[]>> {
  return async (dispatch, getState, { capture, persistence }) => {
    const remainingCount = MAX_PHOTO_COUNT - selectFormPhotoCount(getState(), target.processId);
    dispatch(draftSaved({ key: PICKER_DRAFT_KEY, value: target }));
    try {
      await persistence.waitUntilStored();
      return await capture.imagePicker.launchLibrary(remainingCount);
    } finally {
      dispatch(draftRemoved(PICKER_DRAFT_KEY));
    }
  };
}

/** Returns the target of the `pickLibraryImages` call that has not returned. */
export function selectPickerTarget(state: RootState): PhotoTarget | undefined {
  return photoTargetSchema.safeParse(state.drafts[PICKER_DRAFT_KEY]).data;
}

/** Returns the images that were picked after the app was destroyed, and removes their stored target. */
export function consumePendingImages(): AppThunk<Promise<string[]>> {
  return (dispatch, _getState, { capture }) => {
    dispatch(draftRemoved(PICKER_DRAFT_KEY));
    return capture.imagePicker.consumePendingResult();
  };
}

export interface PhotoChanges {
  edit: PhotoEdit;
  caption: string | null;
}

/** A stored file is immutable, so a cropped or rotated photo is a new attachment at the position of `photo`. */
export function savePhotoChanges(
  photo: Attachment,
  { edit, caption }: PhotoChanges,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { capture, files }) => {
    if (isEqual(edit, NO_EDIT)) {
      dispatch(saveAttachment({ ...photo, caption }));
      return;
    }
    const { processId, fieldKey, createdAt } = photo;
    const path = getMediaPath(selectCurrentUser(getState()).id, photo);
    const uri = await files.findUri(path);
    if (!uri) throw new FileMissingError(`No file at path (${path})`);
    const source = { uri: await capture.imageEditor.createPhoto(uri, edit) };
    const replacement = await dispatch(
      importAttachmentFile({ processId, fieldKey, kind: 'photo', caption, source }),
    );
    dispatch(saveAttachment({ ...replacement, createdAt }));
    await dispatch(removeFormAttachment(photo));
    capture.deleteTemporaryImage(source.uri);
  };
}
