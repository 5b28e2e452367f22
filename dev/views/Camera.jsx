import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { closeCameraStream, openCameraStream } from '../services/cameraStream';
import { attachImageUri } from '../services/photos';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

async function captureFrame(video) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d').drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return attachImageUri(new File([blob], 'photo.jpg', { type: blob.type }));
}

export function Camera({ ref, isActive, onError, style }) {
  const videoRef = useRef(null);
  const reportError = useEffectEvent(error => onError(error));

  useImperativeHandle(ref, () => ({ capturePhoto: () => captureFrame(videoRef.current) }), []);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }

    const video = videoRef.current;
    const streamRequest = openCameraStream().then(
      stream => {
        video.srcObject = stream;
        return stream;
      },
      error => {
        reportError(error);
        return null;
      },
    );

    return () => {
      streamRequest.then(stream => stream && closeCameraStream(stream));
    };
  }, [isActive]);

  return (
    <View style={style}>
      <video ref={videoRef} style={VIDEO_STYLE} aria-hidden autoPlay muted playsInline />
    </View>
  );
}
