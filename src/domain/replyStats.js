// The practice history of one reply, keyed by step id. `stability`, `difficulty`, `reviewDate` and
// `dueDate` are its FSRS state. `recentMisses` maps each of the last 7 dates to a miss count.
import { fsrs, Rating } from 'ts-fsrs';
import { countDaysBetween, shiftDate } from './calendar';

const SLOW_RESPONSE_MS = 2000;
const RECENT_DAY_COUNT = 7;

const DRAW_WEIGHTS = { base: 1, unpractised: 3, slow: 2.5, missed: 5, forgettingFactor: 15 };

// Only a day's first round is a review, so FSRS's same-day steps do not apply.
const scheduler = fsrs({ enable_short_term: false });

function rateRound({ recalled, responseMs }) {
  if (!recalled) return Rating.Again;
  return responseMs > SLOW_RESPONSE_MS ? Rating.Hard : Rating.Good;
}

function scheduleReview(stats, round) {
  const elapsedDays = stats ? countDaysBetween(stats.reviewDate, round.date) : 0;
  const memory = stats ? { stability: stats.stability, difficulty: stats.difficulty } : null;
  const { stability, difficulty } = scheduler.next_state(memory, elapsedDays, rateRound(round));
  const dueDate = shiftDate(round.date, scheduler.next_interval(stability, elapsedDays));
  return { stability, difficulty, reviewDate: round.date, dueDate };
}

function updateRecentMisses(recentMisses, round) {
  const oldestDate = shiftDate(round.date, 1 - RECENT_DAY_COUNT);
  const updated = Object.fromEntries(
    Object.entries(recentMisses).filter(([date]) => date >= oldestDate),
  );
  if (!round.recalled) updated[round.date] = (updated[round.date] ?? 0) + 1;
  return updated;
}

/** Returns `stats` after `round`. `stats` is undefined before a reply's first round. */
export function applyRound(stats, round) {
  const isFirstRoundOfDay = !stats || round.date > stats.reviewDate;
  return {
    ...stats,
    ...(isFirstRoundOfDay && scheduleReview(stats, round)),
    id: round.stepId,
    lastRating: rateRound(round),
    roundCount: (stats?.roundCount ?? 0) + 1,
    missCount: (stats?.missCount ?? 0) + (round.recalled ? 0 : 1),
    recentMisses: updateRecentMisses(stats?.recentMisses ?? {}, round),
  };
}

export function isDue(stats, today) {
  return !stats || stats.dueDate <= today;
}

/** Returns a reply's relative draw weight, which grows as recall fades and after a miss. */
export function getDrawWeight(stats, today) {
  if (!stats) return DRAW_WEIGHTS.unpractised;
  const elapsedDays = Math.max(0, countDaysBetween(stats.reviewDate, today));
  const recallProbability = scheduler.forgetting_curve(elapsedDays, stats.stability);
  return (
    DRAW_WEIGHTS.base +
    DRAW_WEIGHTS.forgettingFactor * (1 - recallProbability) +
    (stats.lastRating === Rating.Again ? DRAW_WEIGHTS.missed : 0) +
    (stats.lastRating === Rating.Hard ? DRAW_WEIGHTS.slow : 0)
  );
}
