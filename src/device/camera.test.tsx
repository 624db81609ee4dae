import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import type { ViewfinderHandle } from '@/services/capture';

import { camera } from './camera';

const mockRenderCameraView = jest.fn();
const mockTakePicture = jest.fn();
jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'undetermined' }),
    requestCameraPermissionsAsync: async () => ({ status: 'denied' }),
  },
  CameraView({ ref, ...viewProps }: { ref: unknown }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    mockRenderCameraView(viewProps);
    return null;
  },
}));

function renderViewfinder(isTorchOn = false) {
  const viewfinderProps = {
    ref: createRef<ViewfinderHandle>(),
    isTorchOn,
    onReady: jest.fn(),
    onError: jest.fn(),
  };
  render(<camera.Viewfinder {...viewfinderProps} />);
  return { ...viewfinderProps, nativeProps: mockRenderCameraView.mock.lastCall[0] };
}

test('getPermission returns the current status', async () => {
  await expect(camera.getPermission()).resolves.toBe('undetermined');
});

test('requestPermission returns the answer to the prompt', async () => {
  await expect(camera.requestPermission()).resolves.toBe('denied');
});

test.each([true, false])('isTorchOn (%s) sets the torch of the back camera', (isTorchOn) => {
  expect(renderViewfinder(isTorchOn).nativeProps).toMatchObject({ facing: 'back', enableTorch: isTorchOn });
});

test('reports that the camera is ready', () => {
  const { nativeProps, onReady } = renderViewfinder();
  nativeProps.onCameraReady();
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports that the camera did not start', () => {
  const { nativeProps, onError } = renderViewfinder();
  nativeProps.onMountError({ message: 'Camera in use' });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('takePicture returns the URI of the picture', async () => {
  mockTakePicture.mockResolvedValue({ uri: 'file:///shot.jpg' });
  await expect(renderViewfinder().ref.current?.takePicture()).resolves.toBe('file:///shot.jpg');
});

test('takePicture rejects if the camera returns nothing', async () => {
  mockTakePicture.mockResolvedValue(undefined);
  await expect(renderViewfinder().ref.current?.takePicture()).rejects.toThrow(
    'takePictureAsync returned no picture',
  );
});
