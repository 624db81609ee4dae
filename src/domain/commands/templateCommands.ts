import { z } from 'zod';

import type { FormTemplate } from '../entities/template';
import { idSchema } from '../primitives';
import { templateContentSchema } from '../templates/templateContent';
import type { CommandDefinitions } from './commandDefinition';

export const templateCommands = {
  /** Creates the next version of a template, and returns it. */
  publishTemplate: {
    minimumRole: 'admin',
    input: z.strictObject({
      templateId: idSchema,
      /** The highest version on the caller's device; 0 for a new template. */
      knownVersion: z.int().min(0),
      content: templateContentSchema,
    }),
    output: z.custom<FormTemplate>(),
  },
} satisfies CommandDefinitions;
