import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

export function createCamera() {
  return {
    /** Resolves with 'granted', 'denied', or 'unavailable' when there is no usable back camera. */
    async requestPermission() {
      // The lookup rejects when the system's camera service fails to start.
      const device = await getDefaultCameraDevice('back').catch(() => undefined);
      if (!device) {
        return 'unavailable';
      }

      const isGranted =
        VisionCamera.cameraPermissionStatus === 'authorized' ||
        (await VisionCamera.requestCameraPermission());
      return isGranted ? 'granted' : 'denied';
    },
  };
}
