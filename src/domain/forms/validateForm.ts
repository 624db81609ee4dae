import type { Attachment } from '../entities/attachment';
import type { Meter } from '../entities/meter';
import { MAX_DEFECT_ROW_COUNT, MAX_PHOTO_COUNT, MAX_SECTION_INSTANCE_COUNT } from '../limits';
import { computeContentHash } from './contentHash';
import { groupPhotosByKey, listPhotoKeys } from './formAttachments';
import { resolveForm, type ResolvedField, type ResolvedSection } from './resolveForm';
import type { FormSchema } from './schema';
import { validateAnswer, type AnswerContext, type ValidationCode } from './validateAnswer';
import type { FormValues } from './values';

export interface ValidationError {
  /** Value key of the field, checklist item or defect row; the section key for too many instances. */
  key: string;
  code: ValidationCode;
}

export interface ValidationOptions {
  attachments?: readonly Attachment[];
  /** The meters of the process's unit, or of its property if it has no unit. */
  meters?: readonly Meter[];
  isGpsRequired?: boolean;
  /** The result of `resolveForm(schema, values)`, if the caller already has it. */
  sections?: ResolvedSection[];
}

/** Returns the errors of the visible fields in form order. The app and the server both call it on Submit. */
export function validateForm(
  schema: FormSchema,
  values: FormValues,
  {
    attachments = [],
    meters = [],
    isGpsRequired = false,
    sections = resolveForm(schema, values),
  }: ValidationOptions = {},
): ValidationError[] {
  const errors: ValidationError[] = [];
  const photosByKey = groupPhotosByKey(attachments);
  let photoCount = 0;
  let contentHash: string | undefined;
  const context: AnswerContext = {
    meters,
    isGpsRequired,
    getContentHash: () => (contentHash ??= computeContentHash(schema, values, attachments)),
  };

  function addError(key: string, code: ValidationCode | null): void {
    if (code) errors.push({ key, code });
  }

  function validateField({ field, valueKey, itemKeys }: ResolvedField): void {
    if (field.type === 'photo') {
      if (field.required && !photosByKey.has(valueKey)) addError(valueKey, 'required');
    } else if (field.type === 'checklist' || field.type === 'defect_list') {
      if (field.required && itemKeys.length === 0) addError(valueKey, 'required');
      if (itemKeys.length > MAX_DEFECT_ROW_COUNT) addError(valueKey, 'too_many');
      for (const itemKey of itemKeys) addError(itemKey, validateAnswer(field, values[itemKey], context));
    } else {
      addError(valueKey, validateAnswer(field, values[valueKey], context));
    }
  }

  function validatePhotoCount(resolvedField: ResolvedField): void {
    for (const photoKey of listPhotoKeys(resolvedField, values)) {
      const photos = photosByKey.get(photoKey);
      if (!photos) continue;
      photoCount += photos.length;
      if (photoCount > MAX_PHOTO_COUNT) addError(photoKey, 'too_many_photos');
    }
  }

  for (const { section, groups } of sections) {
    if (groups.length > MAX_SECTION_INSTANCE_COUNT) addError(section.key, 'too_many');
    for (const { fields } of groups) {
      for (const resolvedField of fields) {
        validateField(resolvedField);
        if (attachments.length > MAX_PHOTO_COUNT) validatePhotoCount(resolvedField);
      }
    }
  }
  return errors;
}
