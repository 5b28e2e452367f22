// A grey image is `{ pixels, width, height }`, with one byte a pixel in row-major order.

import sharp from 'sharp';
import { RecognizerError } from '../RecognizerError.js';

const MAX_DECODED_AREA = 7_000_000;

// libvips would otherwise keep recent images in memory.
sharp.cache(false);

async function toGreyImage(pipeline) {
  const { data, info } = await pipeline
    .toColourspace('b-w')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return {
    pixels: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
  };
}

/** Decodes an image file, applying its EXIF orientation and a white background. */
export async function decodeImage(imageBuffer) {
  try {
    const pipeline = sharp(imageBuffer, { failOn: 'error', autoOrient: true });
    const { width, height } = (await pipeline.metadata()).autoOrient;
    const scale = Math.min(1, Math.sqrt(MAX_DECODED_AREA / (width * height)));
    return await toGreyImage(
      pipeline.flatten({ background: 'white' }).resize(Math.ceil(width * scale)),
    );
  } catch {
    throw new RecognizerError('undecodable_image', 'imageBuffer could not be decoded');
  }
}

export function resizeImage(image, width, height) {
  const raw = { width: image.width, height: image.height, channels: 1 };
  return toGreyImage(sharp(image.pixels, { raw }).resize(width, height, { fit: 'fill' }));
}

/**
 * Resamples `image` bilinearly into a `width` by `height` image. `homography` maps output
 * coordinates to input coordinates; points outside the input take the nearest edge pixel.
 */
export function warpImage(image, homography, width, height) {
  const [a, b, c, d, e, f, g, h, i] = homography;
  const { pixels: input, width: stride } = image;
  const maxX = image.width - 1.001;
  const maxY = image.height - 1.001;
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row += 1) {
    const y = row + 0.5;
    for (let column = 0; column < width; column += 1) {
      const x = column + 0.5;
      const scale = 1 / (g * x + h * y + i);
      const inputX = Math.max(0, Math.min(maxX, (a * x + b * y + c) * scale - 0.5));
      const inputY = Math.max(0, Math.min(maxY, (d * x + e * y + f) * scale - 0.5));
      const left = Math.floor(inputX);
      const top = Math.floor(inputY);
      const above = top * stride + left;
      const below = above + stride;
      const upper = input[above] + (input[above + 1] - input[above]) * (inputX - left);
      const lower = input[below] + (input[below + 1] - input[below]) * (inputX - left);
      pixels[row * width + column] = upper + (lower - upper) * (inputY - top) + 0.5;
    }
  }
  return { pixels, width, height };
}
