import { closeCameraStream, openCameraStream } from './cameraStream';

export function createCamera() {
  return {
    async requestPermission() {
      try {
        closeCameraStream(await openCameraStream());
        return 'granted';
      } catch (error) {
        return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
      }
    },
  };
}
