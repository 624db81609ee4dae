import { getFixFields } from '@/domain/entities/defect';
import { getTemplateVersionId } from '@/domain/entities/template';
import { toFormValues } from '@/domain/forms/values';
import type { Process } from '@/domain/processes/process';

import { seedApprovalRecords } from '../seedDefects';
import { seedRows, type SeededOrganization } from '../seedOrganization';

const REPAIR_DURATION_MS = 26 * 3_600_000;

async function recordApproval(seeded: SeededOrganization, process: Process): Promise<void> {
  const { getCollection } = seeded.database;
  const versionId = getTemplateVersionId(process.templateId, process.templateVersion);
  const [templateDocument, fieldValues, attachments] = await Promise.all([
    getCollection('templates').doc(versionId).get(),
    getCollection('fieldValues', process.id).get(),
    getCollection('attachments', process.id).get(),
  ]);
  const template = templateDocument.data();
  if (!template) throw new Error(`versionId (${versionId}) is not seeded`);
  await seedApprovalRecords(seeded, process, {
    template,
    values: toFormValues(fieldValues.docs.map((document) => document.data())),
    attachments: attachments.docs.map((document) => document.data()),
  });
}

/** Records the defects and conditions of the approved `processes`. Those of the safety check are fixed. */
export async function seedDemoDefects(seeded: SeededOrganization, processes: Process[]): Promise<void> {
  for (const process of processes.filter(({ status }) => status === 'approved'))
    await recordApproval(seeded, process);

  const repairedDefects = await seeded.database
    .getCollection('defects')
    .where('propertyId', '==', 'kavalier')
    .get();
  const fixedDefects = repairedDefects.docs.map((document) => {
    const defect = document.data();
    const fixedAt = defect.reportedAt + REPAIR_DURATION_MS;
    return { ...defect, ...getFixFields({ userId: seeded.users.manager.id, fixedAt, processId: null }) };
  });
  await seedRows(seeded, 'defects', fixedDefects);
}
