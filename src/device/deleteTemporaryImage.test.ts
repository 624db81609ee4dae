import { deleteTemporaryImage } from './deleteTemporaryImage';

const mockDeleteFile = jest.fn();
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri: string) => ({ exists: !uri.includes('purged'), delete: () => mockDeleteFile(uri) })),
}));

beforeEach(() => mockDeleteFile.mockClear());

test('deletes an image in the cache directory', () => {
  deleteTemporaryImage('file:///cache/Camera/shot.jpg');
  expect(mockDeleteFile).toHaveBeenCalledWith('file:///cache/Camera/shot.jpg');
});

test.each(['file:///DCIM/original.jpg', 'file:///cache/purged.jpg'])('does nothing for %s', (uri) => {
  deleteTemporaryImage(uri);
  expect(mockDeleteFile).not.toHaveBeenCalled();
});
