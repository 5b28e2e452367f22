/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { buildSession, buildTotals } from '../../test/support/studyRecords';
import { assertInTimeZones } from '../../test/support/timeZones';
import { listDates, shiftDate, toLocalDate } from './calendar';
import { indexById } from './collections';
import { countStreakDays } from './streak';

const [THURSDAY, FRIDAY, SATURDAY, SUNDAY, MONDAY, TUESDAY] = listDates('2027-01-07', 6);

function countFromDrills(today, drillDates) {
  const finishedDrillDates = indexById(drillDates.map(id => ({ id })));
  return countStreakDays({ today, totalsByDate: {}, finishedDrillDates });
}

test.each([
  ['no activity gives no streak', FRIDAY, [], 0],
  ['consecutive days count', FRIDAY, [THURSDAY, FRIDAY], 2],
  ['an idle today neither counts nor breaks it', FRIDAY, [THURSDAY], 1],
  ['an idle weekend neither counts nor breaks it', MONDAY, [THURSDAY, FRIDAY, MONDAY], 3],
  ['an active Saturday counts', MONDAY, [FRIDAY, SATURDAY], 2],
  ['an idle Monday breaks it on Tuesday', TUESDAY, [FRIDAY, SUNDAY], 0],
  ['an idle Friday breaks it', SUNDAY, [THURSDAY, SUNDAY], 1],
])('%s', (description, today, drillDates, expectedCount) => {
  expect(countFromDrills(today, drillDates)).toBe(expectedCount);
});

test.each([
  [29, 0],
  [30, 1],
])('30 seconds in one drill and %i in another give a streak of %i', (seconds, expectedCount) => {
  const totalsByDate = buildTotals({
    sessions: [
      buildSession({ date: FRIDAY, skillId: 'steps', seconds: 30 }),
      buildSession({ date: FRIDAY, skillId: 'product', seconds }),
    ],
  });

  expect(countStreakDays({ today: FRIDAY, totalsByDate, finishedDrillDates: {} })).toBe(
    expectedCount,
  );
});

test('a streak of ten years counts every day', () => {
  expect(countFromDrills(FRIDAY, listDates(shiftDate(FRIDAY, -3649), 3650))).toBe(3650);
});

test('practice on every weekday keeps the streak in every time zone', () => {
  assertInTimeZones([fc.integer({ min: 1, max: 20 })], (timestamp, dayCount) => {
    const today = toLocalDate(timestamp);
    const weekdays = listDates(shiftDate(today, 1 - dayCount), dayCount).filter(
      date => !/^(Sat|Sun)/.test(new Date(date).toUTCString()),
    );

    expect(countFromDrills(today, weekdays)).toBe(weekdays.length);
  });
});
