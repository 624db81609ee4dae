import type { Actor } from '@/domain/entities/user';
import { canReadProcess, type Process } from '@/domain/processes/process';
import { RefusalError } from '@/domain/refusal';

import type { CommandContext } from '../commands/commandContext';

export function assertProcessReadable(process: Process, caller: Actor): void {
  if (!canReadProcess(process, caller)) {
    throw new RefusalError(
      'reassigned',
      `processId (${process.id}) is not assigned to userId (${caller.id})`,
    );
  }
}

/** Throws `RefusalError` unless the process exists and the caller may read it. */
export async function fetchReadableProcess(
  { database, caller }: CommandContext,
  processId: string,
): Promise<Process> {
  const process = (await database.getCollection('processes').doc(processId).get()).data();
  if (!process) throw new RefusalError('not_found', `processId (${processId}) does not exist`);
  assertProcessReadable(process, caller);
  return process;
}
