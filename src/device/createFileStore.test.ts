import { File, mockFiles, Paths } from 'expo-file-system';

import { createFileStore } from './createFileStore';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
  randomUUID: () => 'download',
}));

jest.mock('expo-file-system', () => {
  const mockFiles = new Map();
  class Directory {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`uri (${this.uri}) does not exist`);
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
  }
  class File extends Directory {
    parentDirectory = new Directory();
    write = (content, { encoding }) => mockFiles.set(this.uri, Buffer.from(content, encoding));
    bytes = async () => mockFiles.get(this.uri);
    base64 = async () => mockFiles.get(this.uri).toString('base64');
    copy = async (destination) => mockFiles.set(destination.uri, mockFiles.get(this.uri));
    move = (destination) => this.copy(destination).then(() => this.delete());
  }
  return { Directory, File, Paths: { cache: 'file:///cache' }, mockFiles };
});

const files = createFileStore();

beforeEach(() => {
  mockFiles.clear();
  Paths.document = 'file:///documents';
});
afterEach(() => jest.useRealTimers());

test('copyFile stores the source under the document directory', async () => {
  mockFiles.set('file:///camera/image.jpg', Buffer.from('abc'));

  expect(await files.copyFile('file:///camera/image.jpg', 'a/photo.jpg')).toBe(
    'file:///documents/a/photo.jpg',
  );
  expect(await files.readBase64('file:///documents/a/photo.jpg')).toBe('YWJj');
});

test('findUri resolves a path against the current document directory', async () => {
  mockFiles.set('file:///moved/photo.jpg', Buffer.from('abc'));
  expect(await files.findUri('photo.jpg')).toBeNull();

  Paths.document = 'file:///moved';

  expect(await files.findUri('photo.jpg')).toBe('file:///moved/photo.jpg');
});

test('computeDigest returns the size and SHA-256 of decoded base64 content', async () => {
  const uri = await files.writeFile('signature.png', 'YWJj', 'base64');

  expect(await files.computeDigest(uri)).toEqual({
    byteCount: 3,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

test('uploadFile sends a PUT with the content type and returns an error status', async () => {
  File.prototype.upload = jest.fn().mockResolvedValue({ status: 400 });

  expect(await files.uploadFile('file:///photo.jpg', 'https://media.example', 'image/jpeg')).toBe(400);
  expect(File.prototype.upload).toHaveBeenCalledWith(
    'https://media.example',
    expect.objectContaining({ httpMethod: 'PUT', headers: { 'Content-Type': 'image/jpeg' } }),
  );
});

test('an upload is aborted 60 s after its last progress', () => {
  jest.useFakeTimers();
  File.prototype.upload = jest.fn(() => new Promise(() => {}));
  files.uploadFile('file:///photo.jpg', 'https://media.example', 'image/jpeg');
  const { signal, onProgress } = File.prototype.upload.mock.calls[0][1];

  jest.advanceTimersByTime(59_000);
  onProgress();
  jest.advanceTimersByTime(59_000);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1000);
  expect(signal.aborted).toBe(true);
});

test('a completed download is moved to its path', async () => {
  File.downloadFileAsync = async (_url, destination) => destination.write('abc', { encoding: 'utf8' });

  await files.downloadFile('https://media.example', 'photo.jpg');

  expect([...mockFiles.keys()]).toEqual(['file:///documents/photo.jpg']);
});

test('an interrupted download leaves no file', async () => {
  File.downloadFileAsync = async (_url, destination) => {
    destination.write('a', { encoding: 'utf8' });
    throw new Error('Connection reset');
  };

  await expect(files.downloadFile('https://media.example', 'photo.jpg')).rejects.toThrow('Connection reset');

  expect([...mockFiles.keys()]).toEqual([]);
});

test('deleteDirectory removes only the files below it', async () => {
  await files.writeFile('a/photo.jpg', 'abc', 'utf8');
  await files.writeFile('b/photo.jpg', 'abc', 'utf8');

  await files.deleteDirectory('a');

  expect([...mockFiles.keys()]).toEqual(['file:///documents/b/photo.jpg']);
});

test('deleting a missing file succeeds', async () => {
  await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
});
