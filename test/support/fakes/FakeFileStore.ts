import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileDigest, FileStore } from '@/services/storage';

import { computeSha256 } from '../../../functions/src/computeSha256';
import { createTemporaryDirectory } from '../sampleFiles';

/** The document directory as a temporary directory of this machine. */
export class FakeFileStore implements FileStore {
  documentDirectory = createTemporaryDirectory();
  areWritesFailing = false;

  findUri = (path: string): Promise<string | null> => {
    const filePath = join(this.documentDirectory, path);
    return Promise.resolve(existsSync(filePath) ? pathToFileURL(filePath).href : null);
  };

  copyFile = async (sourceUri: string, path: string): Promise<string> =>
    this.writeBytes(path, await this.readBytes(sourceUri));

  writeFile = (path: string, content: string, encoding: 'utf8' | 'base64'): Promise<string> =>
    this.writeBytes(path, Buffer.from(content, encoding));

  readBytes = (uri: string): Promise<Buffer<ArrayBuffer>> => readFile(fileURLToPath(uri));

  readBase64 = async (uri: string): Promise<string> => (await this.readBytes(uri)).toString('base64');

  computeDigest = async (uri: string): Promise<FileDigest> => {
    const bytes = await this.readBytes(uri);
    return { byteCount: bytes.length, sha256: computeSha256(bytes) };
  };

  uploadFile = async (uri: string, url: string, contentType: string): Promise<number> => {
    const response = await fetch(url, {
      method: 'PUT',
      headers: { 'Content-Type': contentType },
      body: await this.readBytes(uri),
    });
    return response.status;
  };

  downloadFile = async (url: string, path: string): Promise<string> => {
    if (url.startsWith('file:')) return this.copyFile(url, path);
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Download to path (${path}) returned status (${response.status})`);
    return this.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  };

  deleteFile = (path: string): Promise<void> => rm(join(this.documentDirectory, path), { force: true });

  deleteDirectory = (path: string): Promise<void> =>
    rm(join(this.documentDirectory, path), { recursive: true, force: true });

  /** Changes the absolute path, as an iOS app update does. */
  async moveDocumentDirectory(): Promise<void> {
    const newDirectory = createTemporaryDirectory();
    await rename(this.documentDirectory, newDirectory);
    this.documentDirectory = newDirectory;
  }

  private async writeBytes(path: string, bytes: Uint8Array): Promise<string> {
    if (this.areWritesFailing) throw new Error('areWritesFailing is set');
    const filePath = join(this.documentDirectory, path);
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, bytes);
    return pathToFileURL(filePath).href;
  }
}
