import { groupBy } from '../collections';
import type { Attachment } from '../entities/attachment';
import { listVisibleFields, type ResolvedField } from './resolveForm';
import type { FormSchema } from './schema';
import { checklistItemSchema, parseValue, signatureSchema, type FormValues } from './values';

/** Groups the attached photos by value key, each group in capture order. */
export function groupPhotosByKey(attachments: readonly Attachment[]): Map<string | null, Attachment[]> {
  const photos = attachments
    .filter(({ kind, fieldKey, isDetached }) => kind === 'photo' && fieldKey !== null && !isDetached)
    .sort((first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1));
  return groupBy(photos, (photo) => photo.fieldKey);
}

/** Returns the value keys under which a field shows photos. */
export function listPhotoKeys(
  { field, valueKey, itemKeys }: ResolvedField,
  values: FormValues,
): readonly string[] {
  if (field.type === 'photo') return [valueKey];
  if (field.type !== 'checklist') return itemKeys;
  return itemKeys.filter((itemKey) => parseValue(checklistItemSchema, values[itemKey])?.rating === 'defect');
}

/** Returns the photos of visible answers in form order. These count toward `MAX_PHOTO_COUNT`. */
export function listFormPhotos(
  schema: FormSchema,
  values: FormValues,
  attachments: readonly Attachment[],
): Attachment[] {
  const photosByKey = groupPhotosByKey(attachments);
  return listVisibleFields(schema, values)
    .flatMap((resolvedField) => listPhotoKeys(resolvedField, values))
    .flatMap((valueKey) => photosByKey.get(valueKey) ?? []);
}

export interface SignedField {
  valueKey: string;
  attachmentId: string;
  contentHash: string;
}

/** Returns the visible signature fields whose outcome is `signed`. */
export function listSignedFields(schema: FormSchema, values: FormValues): SignedField[] {
  return listVisibleFields(schema, values).flatMap(({ field, valueKey }) => {
    const signature = field.type === 'signature' ? parseValue(signatureSchema, values[valueKey]) : null;
    if (signature?.outcome !== 'signed') return [];
    return [{ valueKey, attachmentId: signature.attachmentId, contentHash: signature.contentHash }];
  });
}
