// Every `salaryMonths` argument is in ascending order of month.
import { sortBy, sumBy } from './collections';
import { sumStudySeconds } from './dailyTotals';
import { getYear, listDatesOfMonth, listMonths, shiftMonth } from './month';

export const AMOUNT_FIELDS = ['takeHome', 'gross', 'deductions', 'base', 'allowances', 'incentive'];
export const GROSS_PARTS = ['base', 'allowances', 'incentive'];
export const MIN_CHART_MONTH_COUNT = 2;

const RECORD_COUNT_BY_PERIOD = { '3M': 3, '6M': 6, '1Y': 12, all: Infinity };
export const PERIODS = Object.keys(RECORD_COUNT_BY_PERIOD);

const TAKE_HOME_TOLERANCE = 1;
const SECONDS_PER_TENTH_HOUR = 360;

/** Returns gross less deductions, or null while `gross` is null. It can be negative. */
export function computeTakeHome({ gross, deductions }) {
  return gross === null ? null : gross - (deductions ?? 0);
}

/** Whether the two amounts differ by more than rounding. A null amount matches anything. */
export function isTakeHomeMismatch(takeHome, computedTakeHome) {
  if (takeHome === null || computedTakeHome === null) return false;
  return Math.abs(takeHome - computedTakeHome) > TAKE_HOME_TOLERANCE;
}

/**
 * Sums the latest records of `period`, whatever their dates. Bonuses count from the first of those
 * months onward and are not part of `totals`. `salaryMonths` must not be empty.
 */
export function summarizePeriod(salaryMonths, bonuses, period) {
  const records = salaryMonths.slice(-RECORD_COUNT_BY_PERIOD[period]);
  const firstMonth = records[0].month;
  const totals = Object.fromEntries(
    AMOUNT_FIELDS.map(name => [name, sumBy(records, record => record[name])]),
  );
  const periodBonuses = bonuses.filter(bonus => bonus.month >= firstMonth);
  return {
    records,
    firstMonth,
    lastMonth: records[records.length - 1].month,
    totals,
    averageTakeHome: Math.round(totals.takeHome / records.length),
    grossMonthCount: records.filter(record => record.gross > 0).length,
    bonusCount: periodBonuses.length,
    bonusTakeHome: sumBy(periodBonuses, bonus => bonus.takeHome),
  };
}

/** Returns the record with the highest take-home; of equal ones, the latest. */
export function findBestMonth(salaryMonths) {
  return salaryMonths.reduce((best, record) => (record.takeHome >= best.takeHome ? record : best));
}

/** Returns `{ month, takeHome }` for each month in the records' range; null where none is recorded. */
export function listTakeHomeByMonth(salaryMonths) {
  const takeHomeByMonth = new Map(salaryMonths.map(record => [record.month, record.takeHome]));
  const months = listMonths(salaryMonths[0].month, salaryMonths[salaryMonths.length - 1].month);
  return months.map(month => ({ month, takeHome: takeHomeByMonth.get(month) ?? null }));
}

/** Returns the latest month without a record, up to `currentMonth`. */
export function findUnrecordedMonth(salaryMonths, currentMonth) {
  const recordedMonths = new Set(salaryMonths.map(record => record.month));
  let month = currentMonth;
  while (recordedMonths.has(month)) month = shiftMonth(month, -1);
  return month;
}

/** Returns the latest record before `month` or, failing that, the nearest one after it. */
export function findRecordToCopy(salaryMonths, month) {
  return salaryMonths.findLast(record => record.month < month) ?? salaryMonths[0];
}

/** Returns the hours studied in `month`, rounded to one decimal. */
export function sumStudyHours(totalsByDate, month) {
  const seconds = sumStudySeconds(totalsByDate, listDatesOfMonth(month));
  return Math.round(seconds / SECONDS_PER_TENTH_HOUR) / 10;
}

/** Returns `{ id, type, record }` entries, newest first. `type` is 'month' or 'bonus'. */
export function listPayEntries(salaryMonths, bonuses) {
  const toEntries = (type, records) => records.map(record => ({ id: record.id, type, record }));
  const entries = [...toEntries('month', salaryMonths), ...toEntries('bonus', bonuses)];
  return sortBy(entries, entry => entry.record.month, 'desc');
}

/** Inserts `{ id, type: 'year', year }` before the first of each year's `entries`. */
export function insertYearHeadings(entries) {
  return entries.flatMap((entry, index) => {
    const year = getYear(entry.record.month);
    const isFirstOfYear = index === 0 || getYear(entries[index - 1].record.month) !== year;
    return isFirstOfYear ? [{ id: `year-${year}`, type: 'year', year }, entry] : entry;
  });
}
