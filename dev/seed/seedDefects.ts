import { randomUUID } from 'node:crypto';

import type { SubmittedForm } from '@/domain/defects/defectRecords';
import { getFixFields, type Defect } from '@/domain/entities/defect';
import type { Process } from '@/domain/processes/process';

import { prepareApprovalRecords } from '../../functions/src/defects/processHooks';
import { seedRows, type SeededOrganization } from './seedOrganization';

export async function seedDefect(
  seeded: SeededOrganization,
  fields: Partial<Defect> & Pick<Defect, 'propertyId' | 'processId'>,
): Promise<Defect> {
  const defect: Defect = {
    ...getFixFields(fields.fix ?? null),
    id: randomUUID(),
    unitId: null,
    valueKey: 'defects.handrail',
    location: 'Stairwell',
    description: 'Handrail is loose',
    severity: 'routine',
    responsible: '',
    dueDate: null,
    checklistItem: null,
    mediaKeys: [],
    reportedBy: seeded.users.worker.id,
    reportedAt: Date.now(),
    deleted: false,
    ...fields,
  };
  await seedRows(seeded, 'defects', [defect]);
  return defect;
}

/** Writes what the approval of `process` records: defects, the condition, and contexts of unstarted processes. */
export function seedApprovalRecords(
  { database }: SeededOrganization,
  process: Process,
  form: SubmittedForm,
): Promise<void> {
  return database.organizationRef.firestore.runTransaction(async (transaction) => {
    const writeRecords = await prepareApprovalRecords({ context: { database }, transaction, process }, form);
    writeRecords();
  });
}
