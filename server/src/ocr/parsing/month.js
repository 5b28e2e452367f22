import { getHeight } from '../boxes.js';
import { getSoleValue, minBy } from '../statistics.js';
import { hasReliableDigits } from './confidence.js';
import { describeDates } from './datePurposes.js';
import { findDates, maskSpan } from './dates.js';
import { hasPayslipTitle } from './documentKind.js';
import { createKeywordMatcher, isJapanese, vocabulary } from './vocabulary.js';

const MAX_PERIOD_DAYS = 35;
const MAX_MONTHS_APART = 2;
const TITLE_FRAGMENT = /(?<![当今前先翌ヶかカ])月 ?[分度]|(?:^|支給|年.{0,3})月$|令和/;
const YEAR_FRAGMENT = /R\d|(?<!\d)20\d\d(?!\d)/;
const UNREAD_MONTH = { value: null, isConfirmed: false };

const hasDayFirstHint = createKeywordMatcher(vocabulary.dateOrders.dayFirst);
const hasMonthFirstHint = createKeywordMatcher(vocabulary.dateOrders.monthFirst);

const getMonthIndex = ({ year, month }) => 12 * year + month - 1;

const areNearInTime = (a, b) => Math.abs(a.monthIndex - b.monthIndex) <= MAX_MONTHS_APART;

function formatMonth(monthIndex) {
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}

/** Lists the orders in which a date is valid and, if it ends a range, makes a pay period. */
function listPossibleOrders({ readings, rangeStart }) {
  const formsPayPeriod = end => {
    const start = rangeStart.readings.find(reading => reading.order === end.order);
    if (!start) return false;
    const dayCount = 30 * ((end.month - start.month + 12) % 12) + end.day - start.day;
    return dayCount >= 4 && dayCount <= MAX_PERIOD_DAYS;
  };
  return readings
    .filter(reading => reading.order && (rangeStart ? formsPayPeriod(reading) : reading.year))
    .map(reading => reading.order);
}

function inferDateOrder(dates, segments) {
  const provenOrders = dates.map(listPossibleOrders).filter(orders => orders.length === 1);
  const hintedOrders = segments.flatMap(({ text }) => [
    ...(hasDayFirstHint(text) || /[£€₹]/.test(text) ? ['dayFirst'] : []),
    ...(hasMonthFirstHint(text) || (isJapanese(text) && text.includes('給')) ? ['monthFirst'] : []),
  ]);
  return getSoleValue(provenOrders.flat()) ?? getSoleValue(hintedOrders);
}

/** Gives each date its `monthIndex`, which is null when its month or its year stays ambiguous. */
function resolveDates(dates, order) {
  const listReadings = ({ readings }) =>
    readings.length > 1 && order ? readings.filter(reading => reading.order === order) : readings;
  const anchor = dates.flatMap(listReadings).find(reading => reading.year !== null);
  function resolveReading(reading) {
    if (reading.year !== null) return getMonthIndex(reading);
    if (!anchor) return null;
    const monthIndexes = [0, -1, 1].map(offset =>
      getMonthIndex({ ...reading, year: anchor.year + offset }),
    );
    return minBy(monthIndexes, monthIndex => Math.abs(monthIndex - getMonthIndex(anchor)));
  }
  return dates.map(date => ({
    ...date,
    monthIndex: getSoleValue(listReadings(date).map(resolveReading)),
    hasDay: date.readings[0].day !== null,
    hasYear: date.readings[0].year !== null,
  }));
}

/** Groups dates by their claim to be the slip's month, strongest first. */
function rankDates(dates) {
  const months = dates.filter(
    date => !date.hasDay && date.purpose !== 'periodStart' && !date.rangeStart,
  );
  const days = dates.filter(date => date.hasDay);
  const isMarked = date => date.hasTitleSuffix || ['title', 'period'].includes(date.purpose);
  const unmarked = months.filter(date => date.hasYear && !date.couldBeAmount);
  return {
    titles: [
      months.filter(date => date.purpose === 'title'),
      months.filter(date => isMarked(date) && date.hasYear),
      unmarked.filter(date => date.purpose === undefined),
      months.filter(isMarked),
      unmarked,
    ],
    fallbacks: [
      days.filter(date => date.purpose === 'periodEnd'),
      days.filter(date => date.purpose === 'period'),
      days.filter(date => date.purpose === 'payDate'),
      days.filter(date => date.purpose !== 'periodStart' && date.hasYear),
    ],
  };
}

/** Whether the slip shows a stronger source of its month than `source` that could not be read. */
function hasUnreadSource(source, dates, segments) {
  const hasUnreadTitle = segments.some(({ text }) => {
    const rest = findDates(text).reduce(
      (masked, { start, end }) => maskSpan(masked, start, end),
      text,
    );
    return TITLE_FRAGMENT.test(rest) || (hasPayslipTitle(text) && YEAR_FRAGMENT.test(rest));
  });
  const hasUnreadPeriodEnd =
    source.purpose !== 'periodEnd' &&
    dates.some(date => date.purpose === 'periodStart' && areNearInTime(date, source));
  const isPartialPeriod =
    source.purpose === 'period' && /\d/.test(source.segment.text.slice(source.end));
  return hasUnreadTitle || hasUnreadPeriodEnd || isPartialPeriod;
}

/**
 * Finds the month that a slip is titled for; else the end of its pay period; else its pay date.
 * Returns `value` as YYYY-MM or null, and `isConfirmed` when its digits were read clearly.
 */
export function findMonth(segments) {
  const described = describeDates(segments);
  const order = inferDateOrder(described, segments);
  const dates = resolveDates(
    described.filter(date => date.purpose !== 'ignored'),
    order,
  );
  const { titles, fallbacks } = rankDates(dates);
  const candidates = [...titles, ...fallbacks].find(group => group.length > 0);
  if (!candidates) return UNREAD_MONTH;

  // Links to the neighboring months are set smaller than the title.
  const tallest = Math.max(...candidates.map(date => getHeight(date.segment)));
  const sources = candidates.filter(date => date.hasDay || getHeight(date.segment) > 0.8 * tallest);
  const monthIndex = getSoleValue(sources.map(date => date.monthIndex));
  if (monthIndex === null) return UNREAD_MONTH;
  if (sources[0].hasDay && hasUnreadSource(sources[0], dates, segments)) return UNREAD_MONTH;

  const payDates = dates.filter(date => date.purpose === 'payDate' && date.monthIndex !== null);
  if (payDates.length > 0 && !payDates.some(date => areNearInTime(date, sources[0])))
    return UNREAD_MONTH;
  return {
    value: formatMonth(monthIndex),
    isConfirmed: sources.some(date => hasReliableDigits(date.segment)),
  };
}
