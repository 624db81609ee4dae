import type { SubmittedForm } from '../defects/defectRecords';
import { groupPhotosByKey, listFormPhotos } from '../forms/formAttachments';
import { resolveForm, type FieldGroup } from '../forms/resolveForm';
import type { FieldType } from '../forms/schema';
import {
  checklistItemSchema,
  createChecklistItem,
  defectRowSchema,
  meterReadingSchema,
  parseValue,
  type FormValue,
} from '../forms/values';
import type { AnswerReference, PreviousAnswer, PreviousCondition } from './previousCondition';

/** Returns one reference per field, checklist item and defect row. */
export function listAnswerReferences({
  instance,
  fields,
}: FieldGroup): (AnswerReference & { valueKey: string })[] {
  return fields.flatMap(({ field, valueKey, itemKeys }) =>
    (itemKeys.length > 0 ? itemKeys : [valueKey]).map((answerKey, itemIndex) => ({
      instance,
      field,
      itemLabel: field.type === 'checklist' ? (field.options?.[itemIndex] ?? null) : null,
      valueKey: answerKey,
    })),
  );
}

/** Returns the part of `value` that describes the site. A defect's note is the only free text in it. */
function getConditionValue(fieldType: FieldType, value: FormValue | undefined): FormValue {
  switch (fieldType) {
    case 'number':
    case 'yes_no':
      return typeof value === 'number' || typeof value === 'boolean' ? value : null;
    case 'meter_reading': {
      const answer = parseValue(meterReadingSchema, value);
      return answer && { ...answer, previousReading: null, comment: '' };
    }
    case 'checklist': {
      const item = parseValue(checklistItemSchema, value);
      return item && (item.rating === 'defect' ? item : createChecklistItem(item.rating));
    }
    case 'defect_list': {
      const row = parseValue(defectRowSchema, value);
      if (!row) return null;
      const note = [row.location, row.description].filter(Boolean).join(': ');
      return { rating: 'defect', note, severity: row.severity };
    }
    default:
      return null;
  }
}

/** Returns null if the form has no section instance and no answer that describes its site. */
export function extractCondition(
  { template: { schema }, values, attachments }: SubmittedForm,
  submittedAt: number,
): PreviousCondition | null {
  const photosByKey = groupPhotosByKey(listFormPhotos(schema, values, attachments));
  const groups = resolveForm(schema, values)
    .filter(({ section }) => !section.isSharedByRound)
    .flatMap((section) => section.groups);
  const instances = groups.flatMap(({ instance }) => instance ?? []);
  const answers = groups
    .flatMap(listAnswerReferences)
    .map(({ instance, field, itemLabel, valueKey }): PreviousAnswer => ({
      instanceKey: instance?.valueKey ?? null,
      fieldKey: field.key,
      fieldType: field.type,
      itemLabel,
      value: getConditionValue(field.type, values[valueKey]),
      mediaKeys: (photosByKey.get(valueKey) ?? []).map(({ remoteKey }) => remoteKey),
    }))
    .filter(({ value }) => value !== null);
  return instances.length > 0 || answers.length > 0 ? { submittedAt, instances, answers } : null;
}
