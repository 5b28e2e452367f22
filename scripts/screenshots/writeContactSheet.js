import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const GAP = 16;

/** Writes equally sized PNG buffers as one image of `columnCount` columns. */
export async function writeContactSheet(outputPath, images, columnCount) {
  const { width, height } = await sharp(images[0]).metadata();
  const create = {
    width: Math.min(images.length, columnCount) * (width + GAP) + GAP,
    height: Math.ceil(images.length / columnCount) * (height + GAP) + GAP,
    channels: 3,
    background: '#B9B1CC',
  };
  const tiles = images.map((input, index) => ({
    input,
    left: GAP + (index % columnCount) * (width + GAP),
    top: GAP + Math.floor(index / columnCount) * (height + GAP),
  }));
  await mkdir(dirname(outputPath), { recursive: true });
  await sharp({ create }).composite(tiles).png({ compressionLevel: 9 }).toFile(outputPath);
}
