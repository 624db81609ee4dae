import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';

import { exportPng } from '@/device/exportPng';
import { imageEditor } from '@/device/imageEditor';
import type { CameraPermission, CaptureServices, ViewfinderProps } from '@/services/capture';

import { createSceneUri, SCENE_SIZE } from './roomScene';

// Set `sessionStorage.camera` to 'denied' or 'unavailable' in the browser console to see those states.

function getPermission(): Promise<CameraPermission> {
  return Promise.resolve(sessionStorage.getItem('camera') === 'denied' ? 'denied' : 'granted');
}

async function renderSceneJpeg(shotIndex: number): Promise<string> {
  const image = Object.assign(new Image(), { src: createSceneUri(shotIndex) });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), SCENE_SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

function PreviewViewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const [shotIndex, setShotIndex] = useState(0);
  useEffect(() => {
    if (sessionStorage.getItem('camera') === 'unavailable') onError();
    else onReady();
  }, [onReady, onError]);
  useImperativeHandle(ref, () => ({
    takePicture() {
      setShotIndex(shotIndex + 1);
      return renderSceneJpeg(shotIndex);
    },
  }));
  const filter = isTorchOn ? 'brightness(1.08)' : 'brightness(0.92)';
  return (
    <img
      alt=""
      src={createSceneUri(shotIndex)}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', filter }}
    />
  );
}

/** The camera and the library supply a drawn room. The image editor and the PNG export work in a browser. */
export const previewCapture: CaptureServices = {
  camera: { getPermission, requestPermission: getPermission, Viewfinder: PreviewViewfinder },
  imagePicker: {
    launchCamera: async () => [await renderSceneJpeg(1)],
    launchLibrary: async () => [await renderSceneJpeg(2)],
    consumePendingResult: () => Promise.resolve([]),
  },
  imageEditor,
  deleteTemporaryImage: (uri) => URL.revokeObjectURL(uri),
  exportPng,
};
