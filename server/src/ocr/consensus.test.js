import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { areReadingsSufficient, combineReadings } from './consensus.js';

function createReading(value, isConfirmed) {
  const other = { value: 1, isConfirmed: true };
  const deductions = { value, isConfirmed };
  return {
    month: other,
    gross: other,
    base: other,
    allowances: other,
    incentive: other,
    deductions,
    takeHome: other,
  };
}

describe('combineReadings', () => {
  const cases = [
    ['takes a confirmed value from one reading', [[7, true]], 7],
    [
      'drops an unconfirmed value that was read once',
      [
        [7, false],
        [null, false],
      ],
      null,
    ],
    [
      'takes an unconfirmed value that was read twice',
      [
        [7, false],
        [1, false],
        [7, false],
      ],
      7,
    ],
    [
      'prefers a confirmed value to a repeated one',
      [
        [1, false],
        [1, false],
        [7, true],
      ],
      7,
    ],
    [
      'drops confirmed values that disagree',
      [
        [1, true],
        [7, true],
      ],
      null,
    ],
    ['answers null without a reading', [], null],
  ];
  for (const [name, fields, expected] of cases) {
    test(name, () => {
      const readings = fields.map(field => createReading(...field));
      assert.equal(combineReadings(readings).deductions, expected);
    });
  }
});

describe('areReadingsSufficient', () => {
  test('asks for another reading of an unconfirmed value', () => {
    assert.equal(areReadingsSufficient([createReading(7, false)]), false);
  });

  test('accepts a confirmed null, as for negative deductions', () => {
    assert.equal(areReadingsSufficient([createReading(null, true)]), true);
  });
});
