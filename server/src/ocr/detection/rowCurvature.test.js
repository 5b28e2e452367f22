import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawGreyImage } from '../../../test/payslips/drawGreyImage.js';
import { addRowOffsets } from './rowCurvature.js';

test('addRowOffsets levels the lines of a row that sags by more than its height', () => {
  const getRowY = x => 40 + 25 * (x / 600) ** 2;
  const page = drawGreyImage(600, 120, (x, y) => Math.abs(y - getRowY(x)) < 7);
  const lines = [50, 210, 390, 550].map(x => ({
    left: x - 45,
    top: getRowY(x) - 10,
    right: x + 45,
    bottom: getRowY(x) + 10,
  }));
  const tops = addRowOffsets(page, lines).map(line => line.top + line.rowOffset);
  assert.ok(Math.max(...tops) - Math.min(...tops) < 4);
});
