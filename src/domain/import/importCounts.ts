import { z } from 'zod';

import { RECORD_KINDS, type RecordKind } from './columnMapping';
import { RECORD_STATUSES, type PropertyPlan, type RecordPlan, type RecordStatus } from './planImport';

export const importCountsSchema = z.record(z.enum(RECORD_KINDS), z.record(z.enum(RECORD_STATUSES), z.int()));
export type ImportCounts = z.infer<typeof importCountsSchema>;

export function listRecordPlans(plan: readonly PropertyPlan[]): Record<RecordKind, readonly RecordPlan[]> {
  const units = plan.flatMap((property) => property.units);
  return { property: plan, unit: units, tenant: [...plan, ...units].flatMap(({ tenants }) => tenants) };
}

function createCounts(getCount: (kind: RecordKind, status: RecordStatus) => number): ImportCounts {
  const countKind = (kind: RecordKind): ImportCounts[RecordKind] => ({
    new: getCount(kind, 'new'),
    changed: getCount(kind, 'changed'),
    unchanged: getCount(kind, 'unchanged'),
    ambiguous: getCount(kind, 'ambiguous'),
  });
  return { property: countKind('property'), unit: countKind('unit'), tenant: countKind('tenant') };
}

export function countRecords(plan: readonly PropertyPlan[]): ImportCounts {
  const recordPlans = listRecordPlans(plan);
  return createCounts(
    (kind, status) => recordPlans[kind].filter((record) => record.status === status).length,
  );
}

export function sumCounts(batchCounts: readonly ImportCounts[]): ImportCounts {
  return createCounts((kind, status) => batchCounts.reduce((sum, counts) => sum + counts[kind][status], 0));
}
