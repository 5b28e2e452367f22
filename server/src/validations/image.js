import sharp from 'sharp';

import { RequestError } from '../lib/RequestError.js';

const MAX_MEGAPIXELS = 50;

// JPEG, PNG and WebP signatures in hexadecimal.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

// libvips would otherwise keep recent uploads in its operation cache.
sharp.cache(false);

async function readPixelCount(imageBuffer) {
  try {
    const { width, height } = await sharp(imageBuffer, { limitInputPixels: false }).metadata();
    return width * height;
  } catch {
    throw new RequestError('unsupported_image', 'image has a corrupt header');
  }
}

/** Checks the format and dimensions of `imageBuffer` from its header, without decoding pixels. */
export async function validateImage(imageBuffer) {
  // Checked first, so that no upload reaches sharp's parsers for SVG, TIFF and other formats.
  if (!SIGNATURE_PATTERN.test(imageBuffer.toString('hex', 0, SIGNATURE_BYTE_COUNT))) {
    throw new RequestError('unsupported_image', 'image must be JPEG, PNG or WebP');
  }
  if ((await readPixelCount(imageBuffer)) > MAX_MEGAPIXELS * 1_000_000) {
    throw new RequestError('image_too_large', `image exceeds ${MAX_MEGAPIXELS} megapixels`);
  }
}
