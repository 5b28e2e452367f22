export async function openCameraStream() {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 2560 } },
  });
}

export function closeCameraStream(stream) {
  stream.getTracks().forEach(track => track.stop());
}
