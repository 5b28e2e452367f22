import { getNextOccurrence } from './getNextOccurrence';

const parseLocalTime = text => new Date(text).getTime();

test.each([
  ['daily', '2027-01-08T08:00', '2027-01-08T09:00'],
  ['daily', '2027-01-08T09:00', '2027-01-09T09:00'],
  ['daily', '2027-04-01T10:00', '2027-04-02T09:00'],
  ['weekly', '2027-01-08T10:00', '2027-01-15T09:00'],
])(
  'a %s notification from 2027-01-08T09:00 next occurs after %s at %s',
  (repeat, after, expected) => {
    const notification = { timestamp: parseLocalTime('2027-01-08T09:00'), repeat };

    expect(getNextOccurrence(notification, parseLocalTime(after))).toBe(parseLocalTime(expected));
  },
);
