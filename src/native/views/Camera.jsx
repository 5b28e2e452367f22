import { useImperativeHandle } from 'react';
import {
  Camera as CameraPreview,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

// The default container on iOS is HEIC, which the server does not accept.
const PHOTO_OPTIONS = { containerFormat: 'jpeg', targetResolution: CommonResolutions.QHD_4_3 };

/** The back camera's preview. `ref.current.capturePhoto()` resolves with a FormData file part. */
export function Camera({ ref, isActive, onError, style }) {
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
        return { uri: `file://${filePath}`, name: 'photo.jpg', type: 'image/jpeg' };
      },
    }),
    [photoOutput],
  );

  return (
    <CameraPreview
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // The device's own orientation is ambiguous while it is held flat over a document.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onError={onError}
      style={style}
    />
  );
}
