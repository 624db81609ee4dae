import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

function createResult(...uris: string[]) {
  return { canceled: false as const, assets: uris.map((uri) => ({ uri, width: 4000, height: 3000 })) };
}

test('the library returns the picked images in order', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult('file:///b.heic', 'file:///a.jpg'));
  await expect(imagePicker.launchLibrary(4)).resolves.toEqual(['file:///b.heic', 'file:///a.jpg']);
});

test('the library offers only images, up to maxCount', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(createResult());
  await imagePicker.launchLibrary(7);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: 7 }),
  );
});

test('a cancelled picker returns no images', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  await expect(imagePicker.launchLibrary(1)).resolves.toEqual([]);
});

test('the system camera returns its photo', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue(createResult('file:///shot.jpg'));
  await expect(imagePicker.launchCamera()).resolves.toEqual(['file:///shot.jpg']);
});

test('a pending result returns its images', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(createResult('file:///pending.jpg'));
  await expect(imagePicker.consumePendingResult()).resolves.toEqual(['file:///pending.jpg']);
});

test('without a pending result there are no images', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
  await expect(imagePicker.consumePendingResult()).resolves.toEqual([]);
});

test('a pending error is thrown', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_READ', message: 'Read failed' });
  await expect(imagePicker.consumePendingResult()).rejects.toThrow('code (ERR_READ)');
});
