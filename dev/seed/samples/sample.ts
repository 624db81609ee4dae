import { getChildKey } from '@/domain/forms/valueKeys';
import {
  createChecklistItem,
  type ChecklistItem,
  type FormValue,
  type Severity,
} from '@/domain/forms/values';
import type { Localize } from '@/domain/templates/starters/localize';

import type { SampleImageName } from '../sampleImages';

export type SampleValues = Record<string, FormValue>;

export interface SampleAnswers {
  /** Without the signatures, whose values depend on the stored attachments. */
  values: SampleValues;
  photos: { fieldKey: string; imageName: SampleImageName; caption: string | null }[];
  signatures: { fieldKey: string; imageName: SampleImageName; signerName: string; signerRole: string }[];
}

export interface SampleContext {
  localize: Localize;
  /** Calendar date of the visit. */
  date: string;
  staffName: string;
  /** The tenant or contractor who signs. */
  contactName: string;
  /** Ends each meter's serial number, so that units differ. */
  serialSuffix: string;
}

export const NOT_APPLICABLE = createChecklistItem('not_applicable');

export function createDefectItem(severity: Severity, note: string): ChecklistItem {
  return { rating: 'defect', severity, note };
}

/** Rates every item OK, except those in `itemsByIndex`. */
export function rateChecklist(
  fieldKey: string,
  itemCount: number,
  itemsByIndex: Record<number, ChecklistItem> = {},
): SampleValues {
  return Object.fromEntries(
    Array.from({ length: itemCount }, (_, index) => [
      getChildKey(fieldKey, index),
      itemsByIndex[index] ?? createChecklistItem('ok'),
    ]),
  );
}

/** Returns the values of a repeatable section. The keys of `values` are relative to their instance. */
export function createInstances(
  sectionKey: string,
  instances: { id: string; name: string; values: SampleValues }[],
): SampleValues {
  const sectionValues: SampleValues = {};
  for (const [sortOrder, { id, name, values }] of instances.entries()) {
    const instanceKey = getChildKey(sectionKey, id);
    sectionValues[instanceKey] = { name, sortOrder };
    for (const [key, value] of Object.entries(values)) sectionValues[getChildKey(instanceKey, key)] = value;
  }
  return sectionValues;
}

export function createStaffSignature(
  { localize, staffName }: SampleContext,
  fieldKey = 'staffSignature',
): SampleAnswers['signatures'][number] {
  return {
    fieldKey,
    imageName: 'signature-staff.png',
    signerName: staffName,
    signerRole: localize('Property management', 'Hausverwaltung'),
  };
}

export function createContactSignature(
  { contactName }: SampleContext,
  fieldKey: string,
  signerRole: string,
): SampleAnswers['signatures'][number] {
  return { fieldKey, imageName: 'signature-customer.png', signerName: contactName, signerRole };
}
