import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { drawGreyImage } from '../../../test/payslips/drawGreyImage.js';
import { createTranslation, invertHomography, transformPoint } from '../image/homography.js';
import { estimatePerspective } from './perspective.js';

const TO_CENTER = createTranslation(-300, -200);
const AREA = { halfWidth: 280, halfHeight: 180 };
const CORNER = { x: 200, y: 150 };

describe('estimatePerspective', () => {
  test('recovers the tilt of a ruled page to within two pixels', () => {
    const tilt = [1, -0.06, 0, 0.04, 1, 0, 0.0003, -0.0004, 1];
    const image = drawGreyImage(600, 400, (x, y) => {
      const point = transformPoint(invertHomography(tilt), transformPoint(TO_CENTER, { x, y }));
      return (point.x + 700) % 70 < 2 || (point.y + 700) % 30 < 2;
    });
    const actual = transformPoint(estimatePerspective(image, TO_CENTER, AREA), CORNER);
    const expected = transformPoint(tilt, CORNER);
    assert.ok(Math.hypot(actual.x - expected.x, actual.y - expected.y) < 2);
  });

  test('leaves a page without edges as it is', () => {
    const image = drawGreyImage(600, 400, () => false);
    assert.deepEqual(transformPoint(estimatePerspective(image, TO_CENTER, AREA), CORNER), CORNER);
  });
});
