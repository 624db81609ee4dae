import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/services/storage';

const STALL_TIMEOUT_MS = 60_000;

/** A large file on a weak connection may take any time, so a transfer is aborted only when it stalls. */
async function runTransfer<Result>(
  startTransfer: (options: { signal: AbortSignal; onProgress: () => void }) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  };
  restartTimer();
  try {
    return await startTransfer({ signal: controller.signal, onProgress: restartTimer });
  } finally {
    clearTimeout(timer);
  }
}

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Runs a synchronous file operation so that its exception becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createFileStore(): FileStore {
  return {
    findUri: (path) =>
      runAsync(() => {
        const file = new File(Paths.document, path);
        return file.exists ? file.uri : null;
      }),
    async copyFile(sourceUri, path) {
      const file = prepareDestination(path);
      await new File(sourceUri).copy(file, { overwrite: true });
      return file.uri;
    },
    writeFile: (path, content, encoding) =>
      runAsync(() => {
        const file = prepareDestination(path);
        file.create({ overwrite: true });
        file.write(content, { encoding });
        return file.uri;
      }),
    readBytes: (uri) => new File(uri).bytes(),
    readBase64: (uri) => new File(uri).base64(),
    async computeDigest(uri) {
      const bytes = await new File(uri).bytes();
      const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
      return { byteCount: bytes.length, sha256: bytesToHex(new Uint8Array(hash)) };
    },
    async uploadFile(uri, url, contentType) {
      const headers = { 'Content-Type': contentType };
      const { status } = await runTransfer((options) =>
        new File(uri).upload(url, { ...options, httpMethod: 'PUT', headers }),
      );
      return status;
    },
    async downloadFile(url, path) {
      // Android streams into the destination, so an interrupted download would leave a partial file there.
      const temporaryFile = new File(Paths.cache, randomUUID());
      try {
        await runTransfer((options) => File.downloadFileAsync(url, temporaryFile, options));
      } catch (error) {
        deleteEntry(temporaryFile);
        throw error;
      }
      const file = prepareDestination(path);
      await temporaryFile.move(file, { overwrite: true });
      return file.uri;
    },
    deleteFile: (path) => runAsync(() => deleteEntry(new File(Paths.document, path))),
    deleteDirectory: (path) => runAsync(() => deleteEntry(new Directory(Paths.document, path))),
  };
}
