import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { createPayslipRecognizer } from './index.js';

const readFixture = file =>
  readFile(new URL(`../../test/payslips/fixtures/${file}`, import.meta.url));
const truth = JSON.parse(await readFixture('truth.json'));
const getExpected = file => truth.find(fixture => fixture.file === file).expected;

describe('createPayslipRecognizer', () => {
  const recognizer = createPayslipRecognizer({
    workerCount: 1,
    maxQueueLength: 1,
    timeoutMs: 300_000,
    logger: { info() {}, warn() {}, error() {} },
  });
  before(recognizer.start);
  after(recognizer.close);

  for (const { file, expected } of truth) {
    test(`reads ${file}`, async () => {
      assert.deepEqual(await recognizer.recognize(await readFixture(file)), expected);
    });
  }

  for (const angle of [90, 180]) {
    test(`reads a WebP photo that is turned by ${angle} degrees`, async () => {
      const image = await sharp(await readFixture('ja-photo.jpg'))
        .rotate(angle)
        .webp({ effort: 0 })
        .toBuffer();
      assert.deepEqual(await recognizer.recognize(image), getExpected('ja-photo.jpg'));
    });
  }

  for (const [width, height] of [
    [1, 1],
    [20_000, 2],
    [400, 300],
  ]) {
    test(`reads nothing from a blank ${width} by ${height} image`, async () => {
      const image = await sharp({ create: { width, height, channels: 3, background: 'white' } })
        .png()
        .toBuffer();
      assert.deepEqual(await recognizer.recognize(image), getExpected('not-a-payslip.jpg'));
    });
  }

  test('rejects a truncated image', async () => {
    const image = (await readFixture('ja-photo.jpg')).subarray(0, 2000);
    await assert.rejects(recognizer.recognize(image), { code: 'undecodable_image' });
  });
});
