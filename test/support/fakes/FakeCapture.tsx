import { rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { useEffect, useImperativeHandle, type ReactElement } from 'react';

import type { PhotoEdit } from '@/domain/capture/photoEdit';
import type {
  Camera,
  CameraPermission,
  CaptureServices,
  ImageEditor,
  ImagePicker,
  ViewfinderProps,
} from '@/services/capture';

import { createImageBytes, createPhotoUri, writeTemporaryFile } from '../sampleFiles';

function FakeViewfinder({
  camera,
  ref,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps & { camera: FakeCamera }): null {
  useEffect(() => (camera.isAvailable ? onReady() : onError()), [camera, onReady, onError]);
  useEffect(() => {
    camera.setTorch(isTorchOn);
    return () => camera.setTorch(false);
  }, [camera, isTorchOn]);
  useImperativeHandle(ref, () => ({ takePicture: () => Promise.resolve(createPhotoUri()) }));
  return null;
}

class FakeCamera implements Camera {
  permission: CameraPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: CameraPermission = 'granted';
  isAvailable = true;
  isTorchOn = false;

  getPermission = (): Promise<CameraPermission> => Promise.resolve(this.permission);

  requestPermission = (): Promise<CameraPermission> => {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.getPermission();
  };

  Viewfinder = (viewfinderProps: ViewfinderProps): ReactElement => (
    <FakeViewfinder {...viewfinderProps} camera={this} />
  );

  setTorch(isTorchOn: boolean): void {
    this.isTorchOn = isTorchOn;
  }
}

class FakeImagePicker implements ImagePicker {
  /** The number of images that the user tries to pick. 0 cancels the picker. */
  selectionCount = 1;
  pendingUris: string[] = [];

  launchCamera = (): Promise<string[]> => this.launchLibrary(1);

  launchLibrary = (maxCount: number): Promise<string[]> =>
    Promise.resolve(Array.from({ length: Math.min(this.selectionCount, maxCount) }, createPhotoUri));

  consumePendingResult = (): Promise<string[]> => Promise.resolve(this.pendingUris.splice(0));
}

async function copyImage(sourceUri: string): Promise<string> {
  return writeTemporaryFile('image.jpg', await readFile(fileURLToPath(sourceUri)));
}

class FakeImageEditor implements ImageEditor {
  readonly requests: { sourceUri: string; edit: PhotoEdit | undefined }[] = [];
  readonly thumbnailRequests: { sourceUri: string; maxEdgePx: number }[] = [];

  /** Without `edit`, the result has the bytes of the source. */
  createPhoto = (sourceUri: string, edit?: PhotoEdit): Promise<string> => {
    this.requests.push({ sourceUri, edit });
    return edit ? Promise.resolve(createPhotoUri()) : copyImage(sourceUri);
  };

  createThumbnail = (sourceUri: string, maxEdgePx: number): Promise<string> => {
    this.thumbnailRequests.push({ sourceUri, maxEdgePx });
    return copyImage(sourceUri);
  };
}

export interface FakeCapture extends CaptureServices {
  camera: FakeCamera;
  imagePicker: FakeImagePicker;
  imageEditor: FakeImageEditor;
}

/** Every image has distinct bytes, and every photo is named `image.jpg`. */
export function createFakeCapture(): FakeCapture {
  return {
    camera: new FakeCamera(),
    imagePicker: new FakeImagePicker(),
    imageEditor: new FakeImageEditor(),
    deleteTemporaryImage: (uri) => rmSync(fileURLToPath(uri), { force: true }),
    exportPng: () => Promise.resolve(createImageBytes('png').toString('base64')),
  };
}
