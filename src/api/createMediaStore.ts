import { parseMediaKey } from '@/domain/entities/attachment';
import { RefusalError, type RefusalCode } from '@/domain/refusal';
import type { CommandClient, MediaStore } from '@/services/backend';
import { UnreachableError } from '@/services/errors';
import type { FileStore } from '@/services/storage';

/** Any other error status, such as a truncated body or an expired URL, can succeed on a retry. */
const REFUSAL_CODES_BY_STATUS: Partial<Record<number, RefusalCode>> = {
  409: 'already_exists',
  415: 'invalid_input',
};

export function createMediaStore(
  functionsOrigin: string,
  commands: CommandClient,
  files: FileStore,
): MediaStore {
  return {
    async upload(localUri, key) {
      const digest = await files.computeDigest(localUri);
      const { path } = await commands.execute('createUploadUrl', { key, ...digest });
      const status = await files
        .uploadFile(localUri, `${functionsOrigin}${path}`, parseMediaKey(key).contentType)
        .catch((error: unknown) => {
          throw new UnreachableError(`Upload of key (${key}) failed`, { cause: error });
        });
      if (status === 204) return;
      const message = `Upload of key (${key}) returned status (${status})`;
      const refusalCode = REFUSAL_CODES_BY_STATUS[status];
      throw refusalCode ? new RefusalError(refusalCode, message) : new UnreachableError(message);
    },
    async getUrl(key) {
      const { path } = await commands.execute('createDownloadUrl', { key });
      return `${functionsOrigin}${path}`;
    },
    async delete(key) {
      await commands.execute('deleteMedia', { key });
    },
  };
}
