/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { assertInTimeZones, setTimeZone } from '../../test/support/timeZones';
import { listDates, toLocalDate } from './calendar';
import { sumBy } from './collections';
import { splitAtMidnight, toMinutes } from './studyTime';

const MINUTE_MS = 60_000;
const durationArbitrary = fc.integer({ min: 1, max: 72 * 60 * MINUTE_MS });

const splitLocalInterval = (start, end) => splitAtMidnight(Date.parse(start), Date.parse(end));

test.each([
  [59, 0],
  [60, 1],
  [179, 2],
])('%i seconds are %i whole minutes', (seconds, minutes) => {
  expect(toMinutes(seconds)).toBe(minutes);
});

test('Sunday 23:50 to Monday 00:20 is 10 minutes on Sunday and 20 on Monday', () => {
  expect(splitLocalInterval('2027-01-10T23:50', '2027-01-11T00:20')).toMatchObject([
    { date: '2027-01-10', durationMs: 10 * MINUTE_MS },
    { date: '2027-01-11', durationMs: 20 * MINUTE_MS },
  ]);
});

test('the hour that a clock change skips is not counted', () => {
  setTimeZone('America/New_York');

  expect(splitLocalInterval('2027-03-14T01:50', '2027-03-14T03:10')).toMatchObject([
    { date: '2027-03-14', durationMs: 20 * MINUTE_MS },
  ]);
});

test('an interval that ends before it starts has no segments', () => {
  expect(splitLocalInterval('2027-01-08T10:00', '2027-01-08T09:00')).toEqual([]);
});

test('the segments add up to the interval in every time zone', () => {
  assertInTimeZones([durationArbitrary], (timestamp, durationMs) => {
    const segments = splitAtMidnight(timestamp, timestamp + durationMs);

    expect(sumBy(segments, segment => segment.durationMs)).toBe(durationMs);
  });
});

test('the segments have consecutive dates in every time zone', () => {
  assertInTimeZones([durationArbitrary], (timestamp, durationMs) => {
    const dates = splitAtMidnight(timestamp, timestamp + durationMs).map(({ date }) => date);

    expect(dates).toEqual(listDates(toLocalDate(timestamp), dates.length));
  });
});

test('each segment ends on its own date in every time zone', () => {
  assertInTimeZones([durationArbitrary], (timestamp, durationMs) => {
    for (const segment of splitAtMidnight(timestamp, timestamp + durationMs)) {
      expect(toLocalDate(Date.parse(segment.startedAt) + segment.durationMs - 1)).toBe(
        segment.date,
      );
    }
  });
});
