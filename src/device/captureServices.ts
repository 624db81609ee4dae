import type { CaptureServices } from '@/services/capture';

import { camera } from './camera';
import { deleteTemporaryImage } from './deleteTemporaryImage';
import { exportPng } from './exportPng';
import { imageEditor } from './imageEditor';
import { imagePicker } from './imagePicker';

export const captureServices: CaptureServices = {
  camera,
  imagePicker,
  imageEditor,
  deleteTemporaryImage,
  exportPng,
};
