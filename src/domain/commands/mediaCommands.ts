import { z } from 'zod';

import { MEDIA_KEY_PATTERN } from '../entities/attachment';
import { MAX_UPLOAD_BYTES } from '../limits';
import type { CommandDefinitions } from './commandDefinition';

const keySchema = z.string().regex(MEDIA_KEY_PATTERN);
/** `path` is relative to the origin of the functions, and includes the signed query. */
const signedPathSchema = z.object({ path: z.string() });

export const mediaCommands = {
  createUploadUrl: {
    minimumRole: 'worker',
    input: z.strictObject({
      key: keySchema,
      byteCount: z.int().positive().max(MAX_UPLOAD_BYTES),
      sha256: z.hash('sha256'),
    }),
    output: signedPathSchema,
  },
  createDownloadUrl: {
    minimumRole: 'worker',
    input: z.strictObject({ key: keySchema }),
    output: signedPathSchema,
  },
  deleteMedia: { minimumRole: 'worker', input: z.strictObject({ key: keySchema }), output: z.null() },
} satisfies CommandDefinitions;
