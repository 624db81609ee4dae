import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { Size } from '@/domain/capture/geometry';
import { getCropRectangle, getReducedSize, JPEG_QUALITY } from '@/domain/capture/photoEdit';
import type { ImageEditor } from '@/services/capture';

/** The manipulator applies the EXIF orientation on load, so this size can differ from the file's. */
async function measureSize(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

export const imageEditor: ImageEditor = {
  async createPhoto(sourceUri, edit) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      if (edit) {
        context.rotate(edit.rotationDegrees);
        const { x, y, width, height } = getCropRectangle(edit.crop, await measureSize(context));
        context.crop({ originX: x, originY: y, width, height });
      }
      const reducedSize = getReducedSize(await measureSize(context));
      if (reducedSize) context.resize(reducedSize);
      const image = await context.renderAsync();
      const { uri } = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => image.release());
      return uri;
    } finally {
      // A decoded photo takes about 50 MB of native memory, too much to wait for garbage collection.
      context.release();
    }
  },
};
