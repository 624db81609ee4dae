import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { CommandDefinitions } from '@/domain/commands/commandDefinition';
import type { Organization } from '@/domain/entities/organization';
import type { Role, User } from '@/domain/entities/user';

import type { OrganizationDatabase } from '../database/organizationDatabase';
import type { Dependencies } from '../dependencies';

export interface CommandContext extends Dependencies {
  /** An active user with at least the command's `minimumRole`. */
  caller: User;
  /** The role in the caller's ID token. */
  claimedRole: Role;
  organization: Organization;
  database: OrganizationDatabase;
  opId: string;
}

export type CommandHandlers<Definitions extends CommandDefinitions> = {
  [Name in keyof Definitions]: (
    context: CommandContext,
    input: z.infer<Definitions[Name]['input']>,
  ) => Promise<z.infer<Definitions[Name]['output']>>;
};

/** Runs `applyCommand` in a transaction, at most once per `opId`. A repeat returns the first result. */
export function runOnce<Result>(
  { firestore, database, caller, opId }: CommandContext,
  applyCommand: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const recordRef = database.getPrivateCollection('idempotencyRecords').doc(`${caller.id}_${opId}`);
  return firestore.runTransaction(async (transaction) => {
    const record = await transaction.get(recordRef);
    if (record.exists) return record.get('result') as Result;
    const result = await applyCommand(transaction);
    transaction.create(recordRef, { result, createdAt: Date.now() });
    return result;
  });
}
