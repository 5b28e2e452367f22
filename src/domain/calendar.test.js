/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { assertInTimeZones, setTimeZone } from '../../test/support/timeZones';
import {
  countDaysBetween,
  getNextMidnight,
  getWeekStart,
  shiftDate,
  toLocalDate,
} from './calendar';

const HOUR_MS = 3_600_000;

test.each([
  ['Asia/Tokyo', -540, '2027-01-09'],
  ['America/New_York', 300, '2027-01-08'],
])('in %s, at an offset of %i minutes, 2027-01-08T20:00Z falls on %s', (timeZone, offset, date) => {
  setTimeZone(timeZone);
  const instant = new Date('2027-01-08T20:00Z');

  expect(instant.getTimezoneOffset()).toBe(offset);
  expect(toLocalDate(instant.getTime())).toBe(date);
});

test.each([
  [23, '2027-03-14', '2027-03-15'],
  [25, '2027-11-07', '2027-11-08'],
])('a %i-hour day in New York counts as one day', (hourCount, date, nextDate) => {
  setTimeZone('America/New_York');
  const dayStart = new Date(`${date}T00:00`).getTime();

  expect(getNextMidnight(dayStart) - dayStart).toBe(hourCount * HOUR_MS);
  expect(countDaysBetween(date, nextDate)).toBe(1);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('a shifted date is that many calendar days away in every time zone', () => {
  assertInTimeZones([fc.integer({ min: -400, max: 400 })], (timestamp, dayCount) => {
    const date = toLocalDate(timestamp);

    expect(countDaysBetween(date, shiftDate(date, dayCount))).toBe(dayCount);
  });
});

test('a week starts on the latest Monday in every time zone', () => {
  assertInTimeZones([], timestamp => {
    const date = toLocalDate(timestamp);
    const daysSinceMonday = (new Date(timestamp).getDay() + 6) % 7;

    expect(countDaysBetween(getWeekStart(date), date)).toBe(daysSinceMonday);
  });
});

test('the next midnight is the first instant of the next date in every time zone', () => {
  assertInTimeZones([], timestamp => {
    const date = toLocalDate(timestamp);
    const midnight = getNextMidnight(timestamp);

    expect(toLocalDate(midnight - 1)).toBe(date);
    expect(countDaysBetween(date, toLocalDate(midnight))).toBe(1);
  });
});
