import { RequestError } from '../lib/RequestError.js';

const BUSY_RETRY_AFTER_SECONDS = 5;

function convertRecognizerError(error) {
  switch (error.code) {
    case 'queue_full':
      return createBusyError();
    case 'undecodable_image':
      return new RequestError('unsupported_image', 'image is truncated or corrupt');
    case 'timeout':
      return new RequestError('ocr_unavailable', 'Recognition timed out');
    case 'worker_crashed':
      return new RequestError('ocr_unavailable', 'The recognition worker stopped');
    default:
      return error;
  }
}

export function createBusyError() {
  return new RequestError('ocr_busy', 'The scan queue is full', {
    retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS,
  });
}

export function createScanService({ recognizer }) {
  return {
    assertReady() {
      if (!recognizer.isReady()) {
        throw new RequestError('ocr_unavailable', 'No recognition worker is ready');
      }
    },

    async scanPayslip(imageBuffer) {
      try {
        return await recognizer.recognize(imageBuffer);
      } catch (error) {
        throw convertRecognizerError(error);
      }
    },
  };
}
