import '../../test/native/mockDeviceLibraries';

import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { createCamera } from './camera';

const camera = createCamera();

beforeEach(() => {
  getDefaultCameraDevice.mockResolvedValue({ id: 'back' });
  VisionCamera.cameraPermissionStatus = 'not-determined';
});

test('is granted without a prompt when already authorized', async () => {
  VisionCamera.cameraPermissionStatus = 'authorized';

  expect(await camera.requestPermission()).toBe('granted');
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps the prompt result %s to %s', async (isGranted, expectedStatus) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await camera.requestPermission()).toBe(expectedStatus);
});

test('is unavailable without a prompt when there is no back camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  expect(await camera.requestPermission()).toBe('unavailable');
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('is unavailable when the camera service fails', async () => {
  getDefaultCameraDevice.mockRejectedValue(new Error('InitializationException'));

  expect(await camera.requestPermission()).toBe('unavailable');
});
