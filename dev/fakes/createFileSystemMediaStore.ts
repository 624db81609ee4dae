import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { parseMediaKey } from '@/domain/entities/attachment';
import { RefusalError } from '@/domain/refusal';
import type { MediaStore } from '@/services/backend';

/** A `MediaStore` that keeps files under `rootDirectory`. */
export function createFileSystemMediaStore(rootDirectory: string): MediaStore {
  function getFilePath(key: string): string {
    return path.join(rootDirectory, parseMediaKey(key).processId, path.basename(key));
  }

  return {
    async upload(localUri, key) {
      const filePath = getFilePath(key);
      const bytes = await readFile(fileURLToPath(localUri));
      if (bytes.length === 0) throw new RefusalError('invalid_input', `localUri (${localUri}) is empty`);
      if (existsSync(filePath) && !bytes.equals(await readFile(filePath))) {
        throw new RefusalError('already_exists', `key (${key}) is stored with other content`);
      }
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes);
    },
    getUrl(key) {
      const filePath = getFilePath(key);
      return existsSync(filePath)
        ? Promise.resolve(pathToFileURL(filePath).href)
        : Promise.reject(new RefusalError('not_found', `key (${key}) is not stored`));
    },
    delete: (key) => rm(getFilePath(key), { force: true }),
  };
}
