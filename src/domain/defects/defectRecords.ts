import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Attachment } from '../entities/attachment';
import { getFixFields, type ChecklistItemReference, type Defect } from '../entities/defect';
import type { FormTemplate } from '../entities/template';
import { groupPhotosByKey } from '../forms/formAttachments';
import { listFormDefects } from '../forms/formDefects';
import { listFieldGroups } from '../forms/resolveForm';
import { SEVERITIES, type FormValues } from '../forms/values';
import { MAX_PHOTO_COUNT, MAX_TEXT_LENGTH } from '../limits';
import type { Process } from '../processes/process';
import { isReportedFixed } from './defectChecks';

export interface SubmittedForm {
  template: Pick<FormTemplate, 'templateId' | 'schema'>;
  values: FormValues;
  attachments: readonly Attachment[];
}

/** A submitted process can be reassigned, so `assigneeId` can differ from the submitting user. */
function getSubmission(process: Process): { userId: string; time: number } {
  return {
    userId: process.history.findLast(({ type }) => type === 'submit')?.actorId ?? process.createdBy,
    time: process.submittedAt ?? process.updatedAt,
  };
}

function indexChecklistItems({ template, values }: SubmittedForm): Map<string, ChecklistItemReference> {
  const itemsByKey = new Map<string, ChecklistItemReference>();
  for (const { instance, fields } of listFieldGroups(template.schema, values)) {
    for (const { field, itemKeys } of fields.filter(({ field }) => field.type === 'checklist')) {
      for (const [itemIndex, itemKey] of itemKeys.entries()) {
        itemsByKey.set(itemKey, {
          templateId: template.templateId,
          fieldKey: field.key,
          itemLabel: field.options?.[itemIndex] ?? '',
          instanceKey: instance?.valueKey ?? null,
        });
      }
    }
  }
  return itemsByKey;
}

/** Returns one open record for each defect of the form. */
export function createDefectRecords(process: Process, form: SubmittedForm): Defect[] {
  const { id: processId, propertyId, unitId } = process;
  const submission = getSubmission(process);
  const photosByKey = groupPhotosByKey(form.attachments);
  const itemsByKey = indexChecklistItems(form);
  return listFormDefects(form.template.schema, form.values).map((defect) => ({
    ...defect,
    ...getFixFields(null),
    id: bytesToHex(sha256(utf8ToBytes(`${processId}/${defect.valueKey}`))).slice(0, 32),
    processId,
    propertyId,
    unitId,
    checklistItem: itemsByKey.get(defect.valueKey) ?? null,
    mediaKeys: (photosByKey.get(defect.valueKey) ?? []).map(({ remoteKey }) => remoteKey),
    reportedBy: submission.userId,
    reportedAt: submission.time,
    deleted: false,
  }));
}

/** A section instance is the same if it has the same key or, as part of `location`, the same name. */
export function isSameChecklistItem(first: Defect, second: Defect): boolean {
  const [firstItem, secondItem] = [first.checklistItem, second.checklistItem];
  if (!firstItem || !secondItem) return false;
  return (
    firstItem.templateId === secondItem.templateId &&
    firstItem.fieldKey === secondItem.fieldKey &&
    firstItem.itemLabel === secondItem.itemLabel &&
    (firstItem.instanceKey === secondItem.instanceKey || first.location === second.location)
  );
}

export function includesDescription(recorded: Defect, repeated: Defect): boolean {
  return recorded.description.toLowerCase().includes(repeated.description.trim().toLowerCase());
}

/** The second note may describe further damage, so the record keeps both notes and the higher severity. */
function mergeDefects(recorded: Defect, repeated: Defect): Defect {
  const isMoreSevere = SEVERITIES.indexOf(repeated.severity) < SEVERITIES.indexOf(recorded.severity);
  return {
    ...recorded,
    severity: isMoreSevere ? repeated.severity : recorded.severity,
    description: includesDescription(recorded, repeated)
      ? recorded.description
      : `${recorded.description}\n${repeated.description}`.slice(-MAX_TEXT_LENGTH),
    mediaKeys: [...recorded.mediaKeys, ...repeated.mediaKeys].slice(-MAX_PHOTO_COUNT),
  };
}

/** Returns `openDefects` of the site and the new records after the approval. Unchanged ones keep their reference. */
export function applyApproval(
  openDefects: readonly Defect[],
  process: Process,
  form: SubmittedForm,
): Defect[] {
  const { userId, time } = getSubmission(process);
  const unrecordedDefects = new Set(createDefectRecords(process, form));
  const recordedDefects = openDefects.map((defect) => {
    if (isReportedFixed(form.values, defect.id))
      return { ...defect, ...getFixFields({ userId, fixedAt: time, processId: process.id }) };
    const repeated = [...unrecordedDefects].find((candidate) => isSameChecklistItem(defect, candidate));
    if (!repeated) return defect;
    unrecordedDefects.delete(repeated);
    return mergeDefects(defect, repeated);
  });
  return [...recordedDefects, ...unrecordedDefects];
}
