import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { drawGreyImage } from '../../../test/payslips/drawGreyImage.js';
import { findVerticalRules } from './rules.js';

const LINE = { left: 10, top: 20, right: 90, bottom: 40 };

describe('findVerticalRules', () => {
  test('finds a rule that runs through the row once', () => {
    const page = drawGreyImage(100, 60, x => x === 50);
    assert.deepEqual(findVerticalRules(page, LINE), [50.5]);
  });

  test('ignores a stroke that is no taller than the text', () => {
    const page = drawGreyImage(100, 60, (x, y) => x === 50 && y >= LINE.top && y < LINE.bottom);
    assert.deepEqual(findVerticalRules(page, LINE), []);
  });
});
