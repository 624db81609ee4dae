import type { Transaction } from 'firebase-admin/firestore';

import type { templateCommands } from '@/domain/commands/templateCommands';
import { getTemplateVersionId, type FormTemplate, type TemplateContent } from '@/domain/entities/template';
import { RefusalError } from '@/domain/refusal';
import { validateTemplate, type TemplateError } from '@/domain/templates/validateTemplate';

import { runOnce, type CommandHandlers } from '../commands/commandContext';
import type { OrganizationDatabase } from '../database/organizationDatabase';
import { readRequiredRow } from '../database/readRows';

function describeError({ code, section, field }: TemplateError): string {
  const key = (field ?? section)?.key;
  return `${key ? `key (${key})` : 'content'} has error code (${code})`;
}

function assertValidContent(content: TemplateContent): void {
  const errors = validateTemplate(content);
  if (errors.length > 0) throw new RefusalError('invalid_input', errors.map(describeError).join('; '));
}

/** Reading the absent document locks it, so a concurrent publication retries and takes the following version. */
async function readNextVersion(
  transaction: Transaction,
  database: OrganizationDatabase,
  templateId: string,
  knownVersion: number,
): Promise<number> {
  const getVersionRef = (version: number) =>
    database.getCollection('templates').doc(getTemplateVersionId(templateId, version));
  if (knownVersion > 0) await readRequiredRow(transaction, getVersionRef(knownVersion));
  let version = knownVersion + 1;
  while ((await transaction.get(getVersionRef(version))).exists) version += 1;
  return version;
}

export const templateHandlers: CommandHandlers<typeof templateCommands> = {
  publishTemplate(context, { templateId, knownVersion, content }) {
    const { database, caller } = context;
    assertValidContent(content);
    return runOnce(context, async (transaction) => {
      const version = await readNextVersion(transaction, database, templateId, knownVersion);
      const template: FormTemplate = {
        ...content,
        id: getTemplateVersionId(templateId, version),
        orgId: database.orgId,
        templateId,
        version,
        published: true,
        publishedAt: Date.now(),
        publishedBy: caller.id,
        deleted: false,
      };
      transaction.create(database.getCollection('templates').doc(template.id), template);
      return template;
    });
  },
};
