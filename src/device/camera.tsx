import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '@/services/capture';

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraViewRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait. Without this, iOS stores a landscape shot on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
  Viewfinder,
};
