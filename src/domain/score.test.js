import { toWholePercent } from './score';

test.each([
  [0.796, 79],
  [0.8, 80],
  [0.29, 29],
  [1999 / 2000, 99],
  [1, 100],
])('a score of %f is %i%%', (score, expected) => {
  expect(toWholePercent(score)).toBe(expected);
});
