import { randomUUID } from 'node:crypto';

import { splitIntoChunks } from '@/domain/collections';
import type { Organization } from '@/domain/entities/organization';
import type { User } from '@/domain/entities/user';
import type { TableName, Tables } from '@/domain/tables';

import {
  openOrganizationDatabase,
  type OrganizationDatabase,
} from '../../functions/src/database/organizationDatabase';
import type { AdminServices } from '../../functions/src/initializeAdmin';
import { setClaims } from '../../functions/src/session/setClaims';
import { TEST_LOGINS, TEST_PASSWORD, type LoginName } from '../testLogins';

export interface SeededOrganization {
  organization: Organization;
  users: Record<LoginName, User>;
  /** Admin access, which bypasses the rules. */
  database: OrganizationDatabase;
}

export async function seedRows<Table extends TableName>(
  { database }: Pick<SeededOrganization, 'database'>,
  table: Table,
  rows: Tables[Table][],
  parentId?: string,
): Promise<void> {
  for (const batchRows of splitIntoChunks(rows, 400)) {
    const batch = database.organizationRef.firestore.batch();
    for (const row of batchRows) batch.set(database.getCollection(table, parentId).doc(row.id), row);
    await batch.commit();
  }
}

/** Creates an organization with the users of `TEST_LOGINS` and no other data. */
export async function seedOrganization(
  { auth, firestore }: AdminServices,
  emailDomain = `${randomUUID().slice(0, 8)}.example`,
): Promise<SeededOrganization> {
  const createdAt = Date.now();
  const organization: Organization = {
    id: randomUUID(),
    name: 'Lindenhof Housing',
    language: 'en',
    timeZone: 'Europe/Berlin',
    createdAt,
    deleted: false,
  };

  async function createUser(loginName: LoginName): Promise<[LoginName, User]> {
    const { name, localPart, role } = TEST_LOGINS[loginName];
    const email = `${localPart}@${emailDomain}`;
    const { uid } = await auth.createUser({ email, password: TEST_PASSWORD, emailVerified: true });
    const user: User = {
      id: uid,
      orgId: organization.id,
      authSubject: uid,
      name,
      email,
      phone: null,
      role,
      active: true,
      firstSignInAt: createdAt,
      deleted: false,
    };
    await setClaims(auth, user);
    return [loginName, user];
  }

  const userEntries = await Promise.all((Object.keys(TEST_LOGINS) as LoginName[]).map(createUser));
  const users = Object.fromEntries(userEntries) as Record<LoginName, User>;
  const database = openOrganizationDatabase(firestore, organization.id);
  await Promise.all([
    database.organizationRef.set(organization),
    seedRows({ database }, 'users', Object.values(users)),
  ]);
  return { organization, users, database };
}
