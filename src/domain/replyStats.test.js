import fc from 'fast-check';
import { Rating } from 'ts-fsrs';
import { shiftDate } from './calendar';
import { applyRound, getDrawWeight, isDue } from './replyStats';

const TODAY = '2027-01-08';
const GOOD = { stepId: 'step', date: TODAY, recalled: true, responseMs: 900 };
const MISS = { ...GOOD, recalled: false };

const historyArbitrary = fc
  .array(fc.record({ gapDays: fc.nat(40), recalled: fc.boolean(), responseMs: fc.nat(2999) }), {
    minLength: 1,
  })
  .map(rounds =>
    rounds.reduce(
      (stats, { gapDays, ...round }) =>
        applyRound(stats, {
          ...GOOD,
          ...round,
          date: shiftDate(stats?.reviewDate ?? TODAY, gapDays),
        }),
      undefined,
    ),
  );

test.each([
  [MISS, Rating.Again],
  [{ ...GOOD, responseMs: 2001 }, Rating.Hard],
  [{ ...GOOD, responseMs: 2000 }, Rating.Good],
])('the round %j has rating %i', (round, rating) => {
  expect(applyRound(undefined, round).lastRating).toBe(rating);
});

test("only a day's first round changes the schedule", () => {
  const stats = applyRound(undefined, GOOD);
  const { stability, difficulty, dueDate } = stats;

  expect(applyRound(stats, MISS)).toMatchObject({ stability, difficulty, dueDate, roundCount: 2 });
});

test('a round dated before the last review leaves the schedule alone', () => {
  const stats = applyRound(undefined, GOOD);

  expect(applyRound(stats, { ...GOOD, date: '2027-01-07' }).dueDate).toBe(stats.dueDate);
});

test('a missed reply is due the next day, and a recalled one is not', () => {
  expect(isDue(applyRound(undefined, MISS), '2027-01-09')).toBe(true);
  expect(isDue(applyRound(undefined, GOOD), '2027-01-09')).toBe(false);
});

test('recent misses cover the last 7 dates', () => {
  const stats = [TODAY, '2027-01-09', '2027-01-15']
    .map(date => ({ ...MISS, date }))
    .reduce((previous, round) => applyRound(previous, round), undefined);

  expect(stats.recentMisses).toEqual({ '2027-01-09': 1, '2027-01-15': 1 });
});

test('the draw weight grows as recall fades', () => {
  fc.assert(
    fc.property(historyArbitrary, fc.nat(300), (stats, dayCount) => {
      const getWeightAfter = days => getDrawWeight(stats, shiftDate(stats.reviewDate, days));
      expect(getWeightAfter(dayCount + 1)).toBeGreaterThan(getWeightAfter(dayCount));
    }),
    { seed: 1 },
  );
});

test('the draw weight is higher after a miss than after a recall', () => {
  fc.assert(
    fc.property(historyArbitrary, fc.nat(30), (stats, dayCount) => {
      const date = shiftDate(stats.reviewDate, dayCount);
      const getWeightAfter = round => getDrawWeight(applyRound(stats, { ...round, date }), date);
      expect(getWeightAfter(MISS)).toBeGreaterThan(getWeightAfter(GOOD));
    }),
    { seed: 1 },
  );
});
