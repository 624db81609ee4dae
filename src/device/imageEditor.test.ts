import type { Size } from '@/domain/capture/geometry';

import { imageEditor } from './imageEditor';

const mockManipulate = jest.fn();
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: (uri: string) => mockManipulate(uri) },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Tracks the image size as the native context does, which turns a file with orientation 6 upright on load. */
function mockSourceImage(fileSize: Size, exifOrientation: 1 | 6 = 1) {
  let size = fileSize;
  const setSize = ({ width, height }: Size) => (size = { width, height });
  const swapEdges = () => setSize({ width: size.height, height: size.width });
  if (exifOrientation === 6) swapEdges();
  const saveAsync = jest.fn(async () => ({ uri: `file:///${size.width}x${size.height}.jpg` }));
  const releaseImage = jest.fn();
  const context = {
    rotate: jest.fn((degrees: number) => degrees % 180 !== 0 && swapEdges()),
    crop: jest.fn(setSize),
    resize: jest.fn(setSize),
    renderAsync: async () => ({ ...size, saveAsync, release: releaseImage }),
    release: jest.fn(),
  };
  mockManipulate.mockReturnValue(context);
  return { context, saveAsync, releaseImage };
}

test('a 4000 x 3000 photo with EXIF orientation 6 becomes an upright 1500 x 2000', async () => {
  mockSourceImage({ width: 4000, height: 3000 }, 6);
  await expect(imageEditor.createPhoto('file:///image.jpg')).resolves.toBe('file:///1500x2000.jpg');
});

test('an 800 x 600 photo is not enlarged', async () => {
  mockSourceImage({ width: 800, height: 600 });
  await expect(imageEditor.createPhoto('file:///image.jpg')).resolves.toBe('file:///800x600.jpg');
});

test('a thumbnail has the requested longest edge', async () => {
  mockSourceImage({ width: 2000, height: 1500 });
  await expect(imageEditor.createThumbnail('file:///image.jpg', 800)).resolves.toBe('file:///800x600.jpg');
});

test('any format is saved as JPEG at quality 0.8', async () => {
  const { saveAsync } = mockSourceImage({ width: 800, height: 600 });
  await imageEditor.createPhoto('file:///image.heic');
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('the crop applies to the rotated image', async () => {
  const { context } = mockSourceImage({ width: 2000, height: 1500 });
  await imageEditor.createPhoto('file:///image.jpg', {
    rotationDegrees: 90,
    crop: { left: 0.2, top: 0.5, right: 1, bottom: 0.75 },
  });
  expect(context.crop).toHaveBeenCalledWith({ originX: 300, originY: 1000, width: 1200, height: 500 });
});

test('native memory is released also if saving fails', async () => {
  const { context, saveAsync, releaseImage } = mockSourceImage({ width: 800, height: 600 });
  saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(imageEditor.createPhoto('file:///image.jpg')).rejects.toThrow();
  expect(releaseImage).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('a failure to save is a StorageError', async () => {
  mockSourceImage({ width: 800, height: 600 }).saveAsync.mockRejectedValue(new Error('ENOSPC'));
  await expect(imageEditor.createPhoto('file:///image.jpg')).rejects.toMatchObject({ name: 'StorageError' });
});
