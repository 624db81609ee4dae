import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { Organization } from '@/domain/entities/organization';
import { getDeployedOrigin } from '@/domain/functionsOrigin';
import { languageSchema, nameSchema } from '@/domain/primitives';
import { accountEmailSchema } from '@/domain/signIn';

import { openOrganizationDatabase } from '../src/database/organizationDatabase';
import { initializeAdmin } from '../src/initializeAdmin';
import { prepareInvitation } from '../src/users/prepareInvitation';

const USAGE = `Usage: npm run create-organization -- --project <id> --region <region> --name <name>
  --language <en|de> --time-zone <IANA zone> --admin-name <name> --admin-email <address>`;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const optionsSchema = z.object({
  project: z.string().regex(/^[a-z][a-z0-9-]+$/, 'Expected a Firebase project ID'),
  region: z.string().regex(/^[a-z]+-[a-z]+\d+$/, 'Expected a region such as europe-west3'),
  name: nameSchema,
  language: languageSchema,
  'time-zone': z.string().refine(isTimeZone, 'Expected an IANA time zone such as Europe/Berlin'),
  'admin-name': nameSchema,
  'admin-email': accountEmailSchema,
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const optionEntries = Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' }] as const);
  const { values } = parseArgs({ options: Object.fromEntries(optionEntries) });
  const result = optionsSchema.safeParse(values, {
    error: ({ input }) => (input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
  throw new Error([...messages, USAGE].join('\n'));
}

/** Creates the organization and invites its first admin in one transaction. */
async function createOrganization(): Promise<void> {
  const options = parseOptions();
  const dependencies = {
    ...initializeAdmin({ projectId: options.project }),
    getConfig: () => ({ functionsOrigin: getDeployedOrigin(options.project, options.region) }),
  };
  const organization: Organization = {
    id: randomUUID(),
    name: options.name,
    language: options.language,
    timeZone: options['time-zone'],
    createdAt: Date.now(),
    deleted: false,
  };
  const { organizationRef } = openOrganizationDatabase(dependencies.firestore, organization.id);

  const { email } = await dependencies.firestore.runTransaction(async (transaction) => {
    const writeInvitation = await prepareInvitation(dependencies, transaction, organization, {
      name: options['admin-name'],
      email: options['admin-email'],
      phone: null,
      role: 'admin',
    });
    transaction.create(organizationRef, organization);
    return writeInvitation();
  });
  console.log(`Created "${organization.name}" (${organization.id}) and queued the invitation to ${email}.`);
}

createOrganization().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
