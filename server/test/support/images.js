import sharp from 'sharp';

export function createBlankImage({ format = 'jpeg', width = 16, height = 16 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .toFormat(format)
    .toBuffer();
}

export const BLANK_JPEG = await createBlankImage();
