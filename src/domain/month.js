// A "month" is a calendar month as 'YYYY-MM'.
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

const padNumber = (number, length) => String(number).padStart(length, '0');

/** Returns the year of a month or a date. */
export function getYear(month) {
  return Number(month.slice(0, 4));
}

/** Returns 1 for January. */
export function getMonthNumber(month) {
  return Number(month.slice(5));
}

export function createMonth(year, monthNumber) {
  return `${padNumber(year, 4)}-${padNumber(monthNumber, 2)}`;
}

function toMonthIndex(month) {
  return getYear(month) * 12 + getMonthNumber(month) - 1;
}

export function shiftMonth(month, monthCount) {
  const monthIndex = toMonthIndex(month) + monthCount;
  return createMonth(Math.floor(monthIndex / 12), (monthIndex % 12) + 1);
}

/** Returns every month from `firstMonth` to `lastMonth`, both included. */
export function listMonths(firstMonth, lastMonth) {
  const length = toMonthIndex(lastMonth) - toMonthIndex(firstMonth) + 1;
  return Array.from({ length }, (_, index) => shiftMonth(firstMonth, index));
}

export function listDatesOfMonth(month) {
  const length = getDaysInMonth(parseISO(month));
  return Array.from({ length }, (_, index) => `${month}-${padNumber(index + 1, 2)}`);
}
