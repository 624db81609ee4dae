import type { ComponentType, Ref } from 'react';

import type { PhotoEdit } from '@/domain/capture/photoEdit';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ViewfinderHandle {
  /** Returns the URI of a temporary image at the camera's resolution. */
  takePicture: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  /** `takePicture` fails before this is called. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  /** Shows the system prompt, unless the system remembers the user's decision. */
  requestPermission: () => Promise<CameraPermission>;
  /** The live image of the back camera. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** The system's own screens. Each function returns URIs of temporary images, and none if the user cancels. */
export interface ImagePicker {
  /** Requires the camera permission. */
  launchCamera: () => Promise<string[]>;
  /** Requires no permission: the system passes on only the images that the user picks. */
  launchLibrary: (maxCount: number) => Promise<string[]>;
  /** Returns, only once, the images that were picked after Android had destroyed the app's activity. */
  consumePendingResult: () => Promise<string[]>;
}

export interface ImageEditor {
  /** Returns the URI of a new temporary JPEG: upright, edited, and at most `MAX_PHOTO_EDGE_PX` long. */
  createPhoto: (sourceUri: string, edit?: PhotoEdit) => Promise<string>;
  /** Returns the URI of a new temporary JPEG whose longest edge is at most `maxEdgePx`. */
  createThumbnail: (sourceUri: string, maxEdgePx: number) => Promise<string>;
}

/** The ref of a mounted `Svg` element of react-native-svg. */
export interface SvgHandle {
  toDataURL: (callback: (base64?: string) => void) => void;
}

export interface CaptureServices {
  camera: Camera;
  imagePicker: ImagePicker;
  imageEditor: ImageEditor;
  /** Deletes an image from the camera, the picker or the editor once it is no longer needed. */
  deleteTemporaryImage: (uri: string) => void;
  /** Returns the drawing as a base64-encoded PNG. */
  exportPng: (svg: SvgHandle) => Promise<string>;
}
