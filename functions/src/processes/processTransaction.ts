import type { Transaction } from 'firebase-admin/firestore';

import type { EventMetadata } from '@/domain/processes/events';
import type { Process } from '@/domain/processes/process';

import type { CommandContext } from '../commands/commandContext';

/**
 * Firestore requires all reads of a transaction before its first write. A function named `prepare...` therefore
 * only reads, and returns its writes as this function.
 */
export type PreparedWrites = () => void;

export const NO_WRITES: PreparedWrites = () => undefined;

export interface ProcessTransaction {
  context: CommandContext;
  transaction: Transaction;
  /** The process as the transaction will store it. */
  process: Process;
}

export function createEventMetadata({ opId, caller }: CommandContext, deviceTime: number): EventMetadata {
  return { id: opId, actorId: caller.id, deviceTime, serverTime: Date.now() };
}
