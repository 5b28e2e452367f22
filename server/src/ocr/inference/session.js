import os from 'node:os';
import ort from 'onnxruntime-node';

// The models are small: more threads than this only add synchronization.
const MAX_THREAD_COUNT = 4;
const SCALED_LEVELS = Float32Array.from({ length: 256 }, (_, level) => level / 127.5 - 1);

/** Loads an ONNX model from a path or from bytes. */
export function createSession(model, options = {}) {
  return ort.InferenceSession.create(model, {
    intraOpNumThreads: Math.min(MAX_THREAD_COUNT, os.availableParallelism()),
    // Every input has a new shape, so cached memory patterns would accumulate and never be reused.
    enableMemPattern: false,
    logSeverityLevel: 3,
    // Spinning threads would take the cores from other workers and from the HTTP process.
    extra: { session: { intra_op: { allow_spinning: '0' }, set_denormal_as_zero: '1' } },
    ...options,
  });
}

function copyPixels(pixels, width, plane, planeWidth) {
  for (let y = 0; y < pixels.length / width; y += 1) {
    for (let x = 0; x < width; x += 1) {
      plane[y * planeWidth + x] = SCALED_LEVELS[pixels[y * width + x]];
    }
  }
}

/**
 * Packs greyscale images of one height into the PP-OCR input tensor: three equal channels scaled
 * to -1..1, padded on the right with zeros to `width`.
 */
export function createImageTensor(images, width) {
  const { height } = images[0];
  const planeSize = width * height;
  const data = new Float32Array(images.length * 3 * planeSize);
  images.forEach((image, index) => {
    const offset = index * 3 * planeSize;
    copyPixels(image.pixels, image.width, data.subarray(offset), width);
    data.copyWithin(offset + planeSize, offset, offset + planeSize);
    data.copyWithin(offset + 2 * planeSize, offset, offset + planeSize);
  });
  return new ort.Tensor('float32', data, [images.length, 3, height, width]);
}
