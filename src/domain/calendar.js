// A "date" is a local calendar date as 'YYYY-MM-DD'. It does not change with the time zone.
// A "timestamp" is milliseconds since the epoch.
// Date.parse reads a date as UTC, where every day has the same length.
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export function toLocalDate(timestamp) {
  return formatISO(timestamp, { representation: 'date' });
}

export function toIsoString(timestamp) {
  return new Date(timestamp).toISOString();
}

/** Returns the 'YYYY-MM' month of `date`. */
export function toMonth(date) {
  return date.slice(0, 7);
}

export function shiftDate(date, dayCount) {
  return toIsoString(Date.parse(date) + dayCount * millisecondsInDay).slice(0, 10);
}

/** Returns `endDate - startDate` in calendar days. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

/** Returns `dayCount` consecutive dates from `startDate`. */
export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}

/** Returns the timestamp at which the local day after `timestamp` starts. */
export function getNextMidnight(timestamp) {
  return startOfDay(addDays(startOfDay(timestamp), 1)).getTime();
}
