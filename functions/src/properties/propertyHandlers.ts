import type { propertyCommands } from '@/domain/commands/propertyCommands';
import { contactDetailsSchema } from '@/domain/entities/contact';
import { propertyDetailsSchema, unitDetailsSchema } from '@/domain/entities/property';

import { parseInput } from '../commands/callableErrors';
import { runOnce, type CommandHandlers } from '../commands/commandContext';
import { createRecordWriter } from './createRecordWriter';
import { importBatch } from './importBatch';
import { validateSite } from './validateSite';

// Each save parses the stored row with the changes applied, which refuses an incomplete new record.

export const propertyHandlers: CommandHandlers<typeof propertyCommands> = {
  saveProperty: (context, { id, changes }) =>
    runOnce(context, async (transaction) => {
      const { database } = context;
      const storedProperty = (await transaction.get(database.getCollection('properties').doc(id))).data();
      const details = parseInput(propertyDetailsSchema.strip(), { ...storedProperty, ...changes });
      createRecordWriter(transaction, database).writeProperty(id, details);
      return null;
    }),

  saveUnit: (context, { id, propertyId, changes }) =>
    runOnce(context, async (transaction) => {
      const { database } = context;
      const storedUnit = (await transaction.get(database.getCollection('units').doc(id))).data();
      const details = parseInput(unitDetailsSchema.strip(), { ...storedUnit, ...changes });
      await validateSite(transaction, database, { propertyId, unitId: storedUnit ? id : null });
      createRecordWriter(transaction, database).writeUnit(id, propertyId, details);
      return null;
    }),

  saveContact: (context, { id, changes }) =>
    runOnce(context, async (transaction) => {
      const { database } = context;
      const storedContact = (await transaction.get(database.getCollection('contacts').doc(id))).data();
      const details = parseInput(contactDetailsSchema.strip(), { ...storedContact, ...changes });
      await validateSite(transaction, database, details);
      createRecordWriter(transaction, database).writeContact(id, details);
      return null;
    }),

  importProperties: (context, batch) =>
    runOnce(context, (transaction) => importBatch(transaction, context.database, batch)),
};
