import { canReadProcess, type Process } from '@/domain/processes/process';
import { RefusalError } from '@/domain/refusal';

import type { CommandContext } from '../commands/commandContext';

/** Throws `RefusalError` unless the process exists and the caller may read it. */
export async function fetchReadableProcess(
  { database, caller }: CommandContext,
  processId: string,
): Promise<Process> {
  const process = (await database.getCollection('processes').doc(processId).get()).data();
  if (!process) throw new RefusalError('not_found', `processId (${processId}) does not exist`);
  if (!canReadProcess(process, caller)) {
    throw new RefusalError('reassigned', `processId (${processId}) is not assigned to userId (${caller.id})`);
  }
  return process;
}
