import { z } from 'zod';

import { contactDetailsSchema } from '../entities/contact';
import { propertyDetailsSchema, unitDetailsSchema } from '../entities/property';
import { importBatchSchema } from '../import/importBatches';
import { importCountsSchema } from '../import/importCounts';
import { idSchema } from '../primitives';
import type { CommandDefinitions } from './commandDefinition';

// `changes` holds every field of a new record, and only the edited fields of an existing one, so that
// concurrent edits of different fields are both kept.

export const propertyCommands = {
  saveProperty: {
    minimumRole: 'admin',
    input: z.strictObject({ id: idSchema, changes: propertyDetailsSchema.partial() }),
    output: z.null(),
  },
  saveUnit: {
    minimumRole: 'admin',
    input: z.strictObject({ id: idSchema, propertyId: idSchema, changes: unitDetailsSchema.partial() }),
    output: z.null(),
  },
  saveContact: {
    minimumRole: 'worker',
    input: z.strictObject({ id: idSchema, changes: contactDetailsSchema.partial() }),
    output: z.null(),
  },
  /** Adds and updates the records of one batch atomically, matching them against the server's own rows. */
  importProperties: { minimumRole: 'admin', input: importBatchSchema, output: importCountsSchema },
} satisfies CommandDefinitions;
