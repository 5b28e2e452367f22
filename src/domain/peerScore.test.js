import { createSalaryMonths } from '../../test/support/salaryRecords';
import { PEER_TABLE } from '../content/peerPay';
import { compareWithPeers } from './peerScore';

const CURRENT_YEAR = 2027;

function compareTakeHomes({ takeHomes = [1, 1, 1], age = 28, ...overrides }) {
  return compareWithPeers({
    salaryMonths: createSalaryMonths(takeHomes),
    peerTable: PEER_TABLE,
    birthYear: CURRENT_YEAR - age,
    currentYear: CURRENT_YEAR,
    currency: 'JPY',
    ...overrides,
  });
}

test.each([
  [249_000, 50],
  [314_000, 60],
  [216_500, 45],
])('an average of %i at 28 scores %i', (average, expected) => {
  const takeHomes = [average - 1000, average, average + 1000];
  expect(compareTakeHomes({ takeHomes }).score).toBe(expected);
});

test('only the latest 12 records are averaged', () => {
  const takeHomes = [9_000_000, ...Array(12).fill(249_000)];
  expect(compareTakeHomes({ takeHomes })).toMatchObject({
    averageTakeHome: 249_000,
    monthCount: 12,
  });
});

test.each([
  [15, '15-19'],
  [29, '25-29'],
  [30, '30-34'],
  [69, '65-69'],
])('age %i is in the band %s', (age, expected) => {
  expect(compareTakeHomes({ age }).band.ageBand).toBe(expected);
});

test.each([
  [{ takeHomes: [1, 1] }, 'tooFewMonths'],
  [{ age: 14 }, 'noReference'],
  [{ age: 70 }, 'noReference'],
  [{ birthYear: null }, 'noBirthYear'],
  [{ currency: 'USD' }, 'otherCurrency'],
])('%j gives no score: %s', (options, status) => {
  expect(compareTakeHomes(options)).toEqual({ status });
});
