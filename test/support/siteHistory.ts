import { randomUUID } from 'node:crypto';

import type { ProcessContext } from '@/domain/entities/processContext';
import type { FormValue } from '@/domain/forms/values';
import type { NewProcess, Process } from '@/domain/processes/process';

import { seedAnswers, seedProcess } from '../../dev/seed/seedProcess';
import { createCommandClient, sendChange } from './commandClient';
import {
  createNewProcess,
  createTemplateContent,
  fetchServerRows,
  type SeededInspection,
} from './seedInspection';

export const STAIRS_FORM = createTemplateContent([
  { key: 'stairs', label: 'Stairs', type: 'checklist', required: false, options: ['Handrail', 'Lighting'] },
]);

export const ROOMS_FORM = createTemplateContent(
  [{ key: 'condition', label: 'Condition', type: 'checklist', required: true, options: ['Walls', 'Floor'] }],
  { key: 'rooms', title: 'Rooms', isRepeatable: true },
);

export function approveProcess({ users }: SeededInspection, processId: string): Promise<void> {
  return sendChange(users.manager, processId, { type: 'approve', expectedSubmissionCount: 1 });
}

/** Seeds a further submitted process at the property, and approves it on the server. */
export async function approveAnswers(
  seeded: SeededInspection,
  values: Record<string, FormValue>,
  fields: Partial<Process> = {},
): Promise<Process> {
  const { template, property } = seeded;
  const process = await seedProcess(seeded, {
    template,
    propertyId: property.id,
    status: 'submitted',
    ...fields,
  });
  await seedAnswers(seeded, process, values);
  await approveProcess(seeded, process.id);
  return process;
}

/** Creates a process for the second worker on the server, and returns its ID. */
export async function createNextProcess(
  seeded: SeededInspection,
  fields: Partial<NewProcess> = {},
  followUpDefectIds: string[] = [],
): Promise<string> {
  const { manager, secondWorker } = seeded.users;
  const newProcess = createNewProcess(seeded, { assigneeId: secondWorker.id, ...fields });
  const batch = { id: randomUUID(), processCount: 1 };
  const commands = await createCommandClient(manager);
  await commands.execute('createProcess', { newProcess, batch, followUpDefectIds, deviceTime: Date.now() });
  return newProcess.id;
}

export async function fetchContext(
  seeded: SeededInspection,
  processId = seeded.process.id,
): Promise<ProcessContext | undefined> {
  return (await fetchServerRows(seeded, 'context', processId))[0];
}
