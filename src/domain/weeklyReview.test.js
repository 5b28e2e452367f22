/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import fc from 'fast-check';
import { buildSession, buildTotals } from '../../test/support/studyRecords';
import { assertInTimeZones, setTimeZone } from '../../test/support/timeZones';
import { countDaysBetween, toLocalDate } from './calendar';
import { SKILL_IDS } from './catalog';
import { sumBy } from './collections';
import { createWeeklyReview, listReviewDates, sumMinutesBySkill } from './weeklyReview';

test('a review across a 23-hour day covers 7 distinct dates', () => {
  setTimeZone('America/New_York');

  expect(listReviewDates('2027-03-15')).toEqual(
    ['09', '10', '11', '12', '13', '14', '15'].map(day => `2027-03-${day}`),
  );
});

test('a review covers its date and the 6 before it in every time zone', () => {
  assertInTimeZones([], timestamp => {
    const today = toLocalDate(timestamp);

    expect(listReviewDates(today).map(date => countDaysBetween(date, today))).toEqual([
      6, 5, 4, 3, 2, 1, 0,
    ]);
  });
});

test('a review is keyed by its Monday and holds the minutes of the last 7 days', () => {
  const sessions = ['2027-01-01', '2027-01-02', '2027-01-08'].map(date =>
    buildSession({ date, seconds: 600 }),
  );
  const review = createWeeklyReview({
    reviewDate: '2027-01-08',
    totalsByDate: buildTotals({ sessions }),
    note: 'Slow down',
  });

  expect(review).toEqual({
    id: '2027-01-04',
    weekStart: '2027-01-04',
    minutesBySkill: { industry: 0, steps: 20, situation: 0, comeback: 0, product: 0 },
    note: 'Slow down',
  });
});

describe('minutes by skill', () => {
  const date = '2027-01-08';

  function assertForAnySeconds(assertion) {
    const secondsArbitrary = fc.tuple(...SKILL_IDS.map(() => fc.nat(600)));
    const property = fc.property(secondsArbitrary, seconds => {
      const sessions = SKILL_IDS.map((skillId, index) =>
        buildSession({ date, skillId, seconds: seconds[index] }),
      );
      assertion(seconds, Object.values(sumMinutesBySkill(buildTotals({ sessions }), [date])));
    });
    fc.assert(property, { seed: 7 });
  }

  test('add up to the whole minutes of the total', () => {
    assertForAnySeconds((seconds, minutes) => {
      expect(sumBy(minutes, Number)).toBe(Math.floor(sumBy(seconds, Number) / 60));
    });
  });

  test('are each less than a minute from the exact time', () => {
    assertForAnySeconds((seconds, minutes) => {
      minutes.forEach((value, index) =>
        expect(Math.abs(value * 60 - seconds[index])).toBeLessThan(60),
      );
    });
  });
});
