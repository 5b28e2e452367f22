import fc from 'fast-check';
import { computeArcs, computePercentages, computeTicks } from './scale';

const FUZZ_OPTIONS = { seed: 160, numRuns: 500 };
const integerLists = fc.array(fc.nat(999_999_999), { minLength: 1 });
const decimalLists = fc.array(
  fc.nat(9000).map(value => value / 3000),
  { minLength: 1 },
);

test.each([
  [
    [250_000, 300_000],
    [240_000, 260_000, 280_000, 300_000, 320_000],
  ],
  [
    [250_000, 250_001],
    [250_000, 250_001, 250_002, 250_003, 250_004],
  ],
  [
    [0, 0],
    [0, 1, 2, 3, 4],
  ],
  [
    [0.1, 0.45],
    [0.1, 0.2, 0.3, 0.4, 0.5],
  ],
])('the ticks of %j are %j', (values, expected) => {
  expect(computeTicks(values, 4)).toEqual(expected);
});

test('ticks are distinct and cover the values', () => {
  fc.assert(
    fc.property(fc.oneof(integerLists, decimalLists), values => {
      const ticks = computeTicks(values, 4);
      expect(new Set(ticks).size).toBe(5);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks[4]).toBeGreaterThanOrEqual(Math.max(...values));
    }),
    FUZZ_OPTIONS,
  );
});

test.each([[[]], [[NaN]], [[-1]]])('the values %p have no ticks', values => {
  expect(() => computeTicks(values, 4)).toThrow(RangeError);
});

test('percentages add up to 100', () => {
  fc.assert(
    fc.property(integerLists, values => {
      fc.pre(values.some(value => value > 0));
      expect(computePercentages(values).reduce((sum, value) => sum + value)).toBe(100);
    }),
    FUZZ_OPTIONS,
  );
});

test('a value of 0 is never rounded up', () => {
  expect(computePercentages([0, 1, 1, 1])).toEqual([0, 34, 33, 33]);
});

test('arcs share the circle in proportion, a gap apart', () => {
  expect(computeArcs([3, 0, 1], 100, 2)).toEqual([
    { index: 0, offset: 1, length: 73 },
    { index: 2, offset: 76, length: 23 },
  ]);
});

test('a single value is a full ring', () => {
  expect(computeArcs([5, 0, 0], 100, 2)).toEqual([{ index: 0, offset: 0, length: 100 }]);
});

test('an arc narrower than the gap keeps a positive length', () => {
  expect(computeArcs([999, 1], 100, 2)[1].length).toBeGreaterThan(0);
});
