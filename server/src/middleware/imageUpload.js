import { promisify } from 'node:util';

import multer from 'multer';

import { RequestError } from '../lib/RequestError.js';
import { createBusyError } from '../services/scanService.js';

const MAX_IMAGE_MEGABYTES = 15;
const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const parseMultipart = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: {
      fileSize: MAX_IMAGE_BYTES,
      files: 1,
      fields: 8,
      fieldSize: 1024,
      fieldNestingDepth: 0,
    },
  }).single('image'),
);

function createTooLargeError() {
  return new RequestError('image_too_large', `image exceeds ${MAX_IMAGE_MEGABYTES} MB`);
}

function createMissingImageError() {
  return new RequestError('missing_image', 'Body must be multipart with a file part named image');
}

function convertParserError(error) {
  switch (error.code) {
    case 'LIMIT_FILE_SIZE':
      return createTooLargeError();
    case 'LIMIT_UNEXPECTED_FILE':
      return createMissingImageError();
    default:
      return new RequestError('invalid_request', 'Multipart body is malformed or has extra parts');
  }
}

/**
 * Returns middleware that reads the `image` part into `request.file.buffer`, never to disk.
 * `maxConcurrentUploads` bounds the memory held by unfinished uploads.
 */
export function createImageUpload({ maxConcurrentUploads }) {
  let activeUploadCount = 0;

  return async function receiveImage(request, response, next) {
    if (Number(request.get('Content-Length')) > MAX_IMAGE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
      throw createTooLargeError();
    }
    if (activeUploadCount >= maxConcurrentUploads) {
      throw createBusyError();
    }
    // multer never calls back for a request that was aborted before it was attached.
    if (request.destroyed) {
      return;
    }

    activeUploadCount += 1;
    try {
      await parseMultipart(request, response);
    } catch (error) {
      throw convertParserError(error);
    } finally {
      activeUploadCount -= 1;
    }

    if (!request.file) {
      throw createMissingImageError();
    }
    next();
  };
}
