import { randomBytes, randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'keyround-test-'));

afterAll(() => rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 }));

export function createTemporaryDirectory(): string {
  const directory = path.join(rootDirectory, randomUUID());
  mkdirSync(directory);
  return directory;
}

/** Returns the `file://` URI of a new file. */
export function writeTemporaryFile(fileName: string, content: Uint8Array | string): string {
  const filePath = path.join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

/** Returns a valid image. Random trailing bytes, which decoders ignore, make each result distinct. */
export function createImageBytes(extension: 'jpg' | 'png', trailingByteCount = 16): Buffer {
  return Buffer.concat([
    readFileSync(path.join(__dirname, `../fixtures/sample.${extension}`)),
    randomBytes(trailingByteCount),
  ]);
}

export function createPhotoUri(): string {
  return writeTemporaryFile('image.jpg', createImageBytes('jpg'));
}
