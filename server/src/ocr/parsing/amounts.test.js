import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { NUMBER_PATTERN, parseAmount } from './amounts.js';

function findAmounts(text) {
  const amounts = (text.match(NUMBER_PATTERN) ?? []).map(parseAmount).filter(Boolean);
  return amounts.map(({ value, isNegative }) => (isNegative ? -value : value) / 100);
}

describe('parseAmount', () => {
  const amounts = [
    ['263,200', 263200],
    ['263.200', 263200],
    ['263200', 263200],
    ['¥430,016-', 430016],
    ['411,723 円', 411723],
    ['***9,500', 9500],
    ['£3,701.79', 3701.79],
    ['3.701,79', 3701.79],
    ['S614.04', 614.04],
    ['Rs.1,10,018.40', 110018.4],
    ['NetPay1,200.50', 1200.5],
    ['▲33,357', -33357],
    ['-$45.81', -45.81],
    ['(120.00)', -120],
    ['120.00-', -120],
    ['2,500.00USD', 2500],
  ];
  for (const [text, expected] of amounts) {
    test(`reads ${text} as ${expected}`, () => assert.deepEqual(findAmounts(text), [expected]));
  }

  for (const text of [
    '20.0',
    '153:00',
    '21日',
    '12.50時間',
    '5%',
    '8 hrs',
    '1257L',
    'QQ123456C',
    '401(k)',
    '00417',
    '4,19018',
  ]) {
    test(`finds no amount in ${text}`, () => assert.deepEqual(findAmounts(text), []));
  }
});
