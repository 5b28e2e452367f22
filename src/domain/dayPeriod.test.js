import { getDayPeriod } from './dayPeriod';

test.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('%s is in the %s', (time, expectedPeriod) => {
  expect(getDayPeriod(Date.parse(`2027-01-08T${time}`))).toBe(expectedPeriod);
});
