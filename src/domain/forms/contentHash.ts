import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { listDefectChecks } from '../defects/defectChecks';
import type { Attachment } from '../entities/attachment';
import { listFormPhotos } from './formAttachments';
import { resolveForm, type FieldGroup } from './resolveForm';
import type { FormSchema } from './schema';
import { isEmptyValue, type FormValue, type FormValues } from './values';

function listHashedKeys({ instance, fields }: FieldGroup): string[] {
  const answerKeys = fields
    .filter(({ field }) => field.type !== 'signature')
    .flatMap(({ valueKey, itemKeys }) => [valueKey, ...itemKeys]);
  return instance ? [instance.valueKey, ...answerKeys] : answerKeys;
}

/** Sorts the properties of an object value, because Firestore does not preserve their order. */
function canonicalizeValue(value: FormValue | undefined): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1));
}

/**
 * Returns the SHA-256 of what a signature confirms: the visible non-signature answers, the checks of earlier
 * defects, and the photos. Stored signatures hold this hash, so its input format must not change.
 */
export function computeContentHash(
  schema: FormSchema,
  values: FormValues,
  attachments: readonly Attachment[],
): string {
  const answers = resolveForm(schema, values)
    .flatMap(({ groups }) => groups.flatMap(listHashedKeys))
    .concat(listDefectChecks(values).map(({ valueKey }) => valueKey))
    .filter((valueKey) => !isEmptyValue(values[valueKey]))
    .map((valueKey) => [valueKey, canonicalizeValue(values[valueKey])]);
  const photos = listFormPhotos(schema, values, attachments).map((photo) => [
    photo.fieldKey,
    photo.sha256,
    photo.caption,
  ]);
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify([answers, photos]))));
}
