/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { assertInTimeZones, setTimeZone } from '../../test/support/timeZones';
import { listReminders } from './reminders';

const SETTINGS = { dailyReminder: true, dailyReminderTime: '08:00', weeklyReminder: true };

test.each([
  ['daily', '2027-01-08T07:59', '2027-01-08T08:00'],
  ['daily', '2027-01-08T08:00', '2027-01-09T08:00'],
  ['daily', '2027-03-13T09:00', '2027-03-14T08:00'],
  ['weekly', '2027-01-08T17:59', '2027-01-08T18:00'],
  ['weekly', '2027-01-08T18:00', '2027-01-15T18:00'],
  ['weekly', '2027-01-10T12:00', '2027-01-15T18:00'],
])('the %s reminder after %s is at %s', (id, now, expectedTime) => {
  setTimeZone('America/New_York');

  expect(listReminders(SETTINGS, Date.parse(now))).toContainEqual({
    id,
    repeat: id,
    timestamp: Date.parse(expectedTime),
  });
});

test('reminders keep their local time in every time zone', () => {
  assertInTimeZones([], now => {
    const [daily, weekly] = listReminders(SETTINGS, now);

    expect(String(new Date(daily.timestamp))).toMatch(/ 08:00:00 /);
    expect(String(new Date(weekly.timestamp))).toMatch(/^Fri .* 18:00:00 /);
  });
});

test('a reminder is in the future even at a time that a clock change skips or repeats', () => {
  assertInTimeZones(
    [fc.constantFrom('00:00', '00:30', '01:30', '02:15', '23:30')],
    (now, dailyReminderTime) => {
      for (const { timestamp } of listReminders({ ...SETTINGS, dailyReminderTime }, now)) {
        expect(timestamp).toBeGreaterThan(now);
      }
    },
  );
});
