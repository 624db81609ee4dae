import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { Size } from '@/domain/capture/geometry';
import {
  getCropRectangle,
  getReducedSize,
  JPEG_QUALITY,
  MAX_PHOTO_EDGE_PX,
  type PhotoEdit,
} from '@/domain/capture/photoEdit';
import type { ImageEditor } from '@/services/capture';
import { StorageError } from '@/services/errors';

/** The manipulator applies the EXIF orientation on load, so this size can differ from the file's. */
async function measureSize(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

async function saveJpeg(context: ImageManipulatorContext): Promise<string> {
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } catch (error) {
    throw new StorageError('Write of the JPEG to the cache directory failed', { cause: error });
  } finally {
    image.release();
  }
}

async function createJpeg(sourceUri: string, maxEdgePx: number, edit?: PhotoEdit): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    if (edit) {
      context.rotate(edit.rotationDegrees);
      const { x, y, width, height } = getCropRectangle(edit.crop, await measureSize(context));
      context.crop({ originX: x, originY: y, width, height });
    }
    const reducedSize = getReducedSize(await measureSize(context), maxEdgePx);
    if (reducedSize) context.resize(reducedSize);
    return await saveJpeg(context);
  } finally {
    // A decoded photo occupies about 50 MB of native memory, so it is released before garbage collection.
    context.release();
  }
}

export const imageEditor: ImageEditor = {
  createPhoto: (sourceUri, edit) => createJpeg(sourceUri, MAX_PHOTO_EDGE_PX, edit),
  createThumbnail: (sourceUri, maxEdgePx) => createJpeg(sourceUri, maxEdgePx),
};
