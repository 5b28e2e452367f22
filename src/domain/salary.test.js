import fc from 'fast-check';
import {
  createBonus,
  createSalaryMonth,
  createSalaryMonths,
} from '../../test/support/salaryRecords';
import {
  findBestMonth,
  findRecordToCopy,
  findUnrecordedMonth,
  insertYearHeadings,
  listPayEntries,
  listTakeHomeByMonth,
  PERIODS,
  summarizePeriod,
  sumStudyHours,
} from './salary';

const SCATTERED_MONTHS = [
  createSalaryMonth('2023-02', 400_000),
  createSalaryMonth('2024-11', 200_000),
  createSalaryMonth('2026-03', 250_000),
  createSalaryMonth('2026-05', 300_000),
];

describe('summarizePeriod', () => {
  test('3M is the latest three records, whatever their dates', () => {
    expect(summarizePeriod(SCATTERED_MONTHS, [], '3M')).toMatchObject({
      firstMonth: '2024-11',
      lastMonth: '2026-05',
      totals: { takeHome: 750_000 },
      averageTakeHome: 250_000,
    });
  });

  test.each([
    ['3M', 3],
    ['6M', 6],
    ['1Y', 12],
    ['all', 20],
  ])('%s sums %i of 20 records', (period, expected) => {
    const salaryMonths = createSalaryMonths(Array(20).fill(1));
    expect(summarizePeriod(salaryMonths, [], period).totals.takeHome).toBe(expected);
  });

  test('bonuses count from the first month of the range onward', () => {
    const bonuses = [
      createBonus('2024-10', 1),
      createBonus('2024-11', 20),
      createBonus('2026-06', 300),
    ];
    expect(summarizePeriod(SCATTERED_MONTHS, bonuses, '3M')).toMatchObject({
      bonusCount: 2,
      bonusTakeHome: 320,
    });
  });

  test('a bonus never changes the totals', () => {
    const takeHomes = fc.array(fc.nat(999_999_999), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(takeHomes, fc.nat(), fc.constantFrom(...PERIODS), (amounts, bonus, period) => {
        const salaryMonths = createSalaryMonths(amounts);
        const bonuses = [createBonus(salaryMonths.at(-1).month, bonus, { gross: bonus })];
        expect(summarizePeriod(salaryMonths, bonuses, period).totals).toEqual(
          summarizePeriod(salaryMonths, [], period).totals,
        );
      }),
      { seed: 4 },
    );
  });
});

test('the best month is the latest of those with the highest take-home', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 1 }), takeHomes => {
      const salaryMonths = createSalaryMonths(takeHomes);
      const expectedIndex = takeHomes.lastIndexOf(Math.max(...takeHomes));
      expect(findBestMonth(salaryMonths)).toBe(salaryMonths[expectedIndex]);
    }),
    { seed: 9 },
  );
});

test('a missing month is a gap in the trend, and a recorded 0 is not', () => {
  const salaryMonths = [createSalaryMonth('2025-12', 250_000), createSalaryMonth('2026-02', 0)];
  expect(listTakeHomeByMonth(salaryMonths)).toEqual([
    { month: '2025-12', takeHome: 250_000 },
    { month: '2026-01', takeHome: null },
    { month: '2026-02', takeHome: 0 },
  ]);
});

test.each([
  ['2026-06', '2026-06'],
  ['2026-05', '2026-04'],
])('in %s the latest unrecorded month is %s', (currentMonth, expected) => {
  expect(findUnrecordedMonth(SCATTERED_MONTHS, currentMonth)).toBe(expected);
});

test.each([
  ['2027-01', '2026-05'],
  ['2026-04', '2026-03'],
  ['2020-01', '2023-02'],
])('%s copies from %s', (month, expected) => {
  expect(findRecordToCopy(SCATTERED_MONTHS, month).month).toBe(expected);
});

test('study hours cover every skill from the first to the last day of the month', () => {
  const totalsByDate = {
    '2028-01-31': { secondsBySkill: { steps: 3600 } },
    '2028-02-01': { secondsBySkill: { steps: 1800, product: 1800 } },
    '2028-02-29': { secondsBySkill: { comeback: 1800 } },
    '2028-03-01': { secondsBySkill: { steps: 3600 } },
  };
  expect(sumStudyHours(totalsByDate, '2028-02')).toBe(1.5);
});

test('the history lists months and bonuses under their years, newest first', () => {
  const entries = listPayEntries(SCATTERED_MONTHS.slice(1), [createBonus('2026-03', 1)]);
  expect(insertYearHeadings(entries).map(row => row.id)).toEqual([
    'year-2026',
    '2026-05',
    '2026-03',
    'bonus-2026-03',
    'year-2024',
    '2024-11',
  ]);
});
