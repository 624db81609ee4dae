import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { FileStore, KeyValueStorage } from '@/services/storage';

// Both stores use IndexedDB, because localStorage holds only about 5 MB.

export function createPreviewStorage(): KeyValueStorage {
  const store = createStore('keyround-records', 'records');
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Request of url (${url}) returned status (${response.status})`);
  return response.blob();
}

async function readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
}

export function createPreviewFileStore(): FileStore {
  const store = createStore('keyround-files', 'files');

  async function saveBlob(path: string, blob: Blob): Promise<string> {
    await set(path, blob, store);
    return URL.createObjectURL(blob);
  }

  return {
    async findUri(path) {
      const blob = await get<Blob>(path, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    copyFile: async (sourceUri, path) => saveBlob(path, await fetchBlob(sourceUri)),
    writeFile: (path, content, encoding) =>
      saveBlob(path, new Blob([encoding === 'base64' ? Uint8Array.from(fromBase64(content)) : content])),
    readBytes,
    readBase64: async (uri) => toBase64(await readBytes(uri)),
    async computeDigest(uri) {
      const bytes = await readBytes(uri);
      return { byteCount: bytes.length, sha256: bytesToHex(sha256(bytes)) };
    },
    async uploadFile(uri, url, contentType) {
      const response = await fetch(url, {
        method: 'PUT',
        headers: { 'Content-Type': contentType },
        body: await fetchBlob(uri),
      });
      return response.status;
    },
    downloadFile: async (url, path) => saveBlob(path, await fetchBlob(url)),
    deleteFile: (path) => del(path, store),
    async deleteDirectory(directory) {
      await delMany(
        (await keys<string>(store)).filter((path) => path.startsWith(`${directory}/`)),
        store,
      );
    },
  };
}
