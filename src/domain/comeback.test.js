import fc from 'fast-check';
import { createRandom } from '../../dev/samples/random';
import { indexById } from './collections';
import { createRound, drawReply, summarizeSession } from './comeback';
import { applyRound } from './replyStats';

const TODAY = '2027-01-08';
const STRONG_ROUND = { date: TODAY, recalled: true, responseMs: 900 };

const createReplies = count =>
  Array.from({ length: count }, (_, index) => ({ stepId: `step-${index}` }));

/** Draws 2,000 times from 25 replies, of which the first 5 last had `weakRound`. */
function drawWithWeakReplies(weakRound) {
  const replies = createReplies(25);
  const statsByStepId = indexById(
    replies.map(({ stepId }, index) =>
      applyRound(undefined, { stepId, ...STRONG_ROUND, ...(index < 5 && weakRound) }),
    ),
  );
  const random = createRandom(1);
  const draws = [];
  while (draws.length < 2000) {
    const previousStepId = draws.at(-1)?.stepId;
    draws.push(
      drawReply({
        replies,
        statsByStepId,
        previousStepId,
        today: TODAY,
        randomValue: random.next(),
      }),
    );
  }
  return draws.map(reply => replies.indexOf(reply));
}

describe.each([
  ['missed', { recalled: false }],
  ['slow', { responseMs: 2600 }],
  ['overdue', { date: '2027-01-01' }],
])('5 %s replies among 25', (description, weakRound) => {
  const drawnIndexes = drawWithWeakReplies(weakRound);

  test('get at least twice their even share', () => {
    const weakShare = drawnIndexes.filter(index => index < 5).length / drawnIndexes.length;

    expect(weakShare).toBeGreaterThanOrEqual(2 * (5 / 25));
  });

  test('leave every reply a turn', () => {
    expect(new Set(drawnIndexes).size).toBe(25);
  });
});

test('the draw never repeats the previous reply', () => {
  const randomValues = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 30 }),
      fc.nat(),
      randomValues,
      (count, index, randomValue) => {
        const previousStepId = `step-${index % count}`;
        const replies = createReplies(count);
        const reply = drawReply({
          replies,
          statsByStepId: {},
          previousStepId,
          today: TODAY,
          randomValue,
        });
        expect(reply.stepId).not.toBe(previousStepId);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [2999, true, 2999],
  [3000, false, 3000],
  [4500, false, 3000],
  [-50, true, 0],
])('"Recalled" after %i ms records recalled=%s and %i ms', (elapsedMs, recalled, responseMs) => {
  const round = createRound({
    reply: {},
    recalled: true,
    startTimestamp: 1000,
    endTimestamp: 1000 + elapsedMs,
  });

  expect(round).toMatchObject({ recalled, responseMs });
});

test('a reply missed twice is listed once in the summary', () => {
  const [missedReply, recalledReply] = createReplies(2);
  const miss = { reply: missedReply, round: { recalled: false, responseMs: 3000 } };

  expect(summarizeSession([miss, { reply: recalledReply, round: STRONG_ROUND }, miss])).toEqual({
    recalledCount: 1,
    averageMs: 900,
    fastestMs: 900,
    missedReplies: [missedReply],
  });
});
