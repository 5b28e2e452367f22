import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { decodeImage } from './greyImage.js';

function createImage(width, height, background = 'white') {
  return sharp({ create: { width, height, channels: 4, background } });
}

describe('decodeImage', () => {
  test('applies the EXIF orientation', async () => {
    const file = await createImage(4, 2).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { width, height } = await decodeImage(file);
    assert.deepEqual([width, height], [2, 4]);
  });

  test('makes transparent pixels white', async () => {
    const file = await createImage(2, 1, '#0000').png().toBuffer();
    assert.deepEqual([...(await decodeImage(file)).pixels], [255, 255]);
  });

  test('reduces 16-bit color to one byte a pixel', async () => {
    const file = await createImage(2, 1, '#808080').toColourspace('rgb16').png().toBuffer();
    assert.deepEqual([...(await decodeImage(file)).pixels], [128, 128]);
  });

  test('reduces a 12-megapixel photo', async () => {
    const { pixels } = await decodeImage(await createImage(4000, 3000).jpeg().toBuffer());
    assert.ok(pixels.length < 7_100_000);
  });

  test('keeps the resolution of a long screenshot', async () => {
    const { width } = await decodeImage(await createImage(800, 8000).jpeg().toBuffer());
    assert.equal(width, 800);
  });
});
