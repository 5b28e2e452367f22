import { getWeekStart, listDates, shiftDate } from './calendar';
import { PHASES } from './catalog';
import { sumBy } from './collections';

/**
 * Summarises the comeback rounds of `dates` in `phases`. `recallRate` (0 to 1) is null without
 * rounds, and `responseSeconds`, the mean over recalled rounds, is null without any of those.
 */
export function summarizeRecall(totalsByDate, dates, phases = PHASES) {
  const roundTotals = dates.flatMap(date =>
    phases.flatMap(phase => totalsByDate[date]?.roundsByPhase[phase] ?? []),
  );
  const roundCount = sumBy(roundTotals, totals => totals.count);
  const recalledCount = sumBy(roundTotals, totals => totals.recalledCount);
  const responseMs = sumBy(roundTotals, totals => totals.responseMs);
  return {
    roundCount,
    recallRate: roundCount > 0 ? recalledCount / roundCount : null,
    responseSeconds: recalledCount > 0 ? responseMs / recalledCount / 1000 : null,
  };
}

/**
 * Summarises the `weekCount` weeks that end with the week of `today`: overall, by phase and by
 * week. `weeks` omits the weeks before the first one with a round.
 */
export function summarizeProgress(totalsByDate, today, weekCount) {
  const dates = listDates(shiftDate(getWeekStart(today), -7 * (weekCount - 1)), 7 * weekCount);
  const weeks = Array.from({ length: weekCount }, (_, index) => {
    const weekDates = dates.slice(7 * index, 7 * (index + 1));
    return { weekStart: weekDates[0], ...summarizeRecall(totalsByDate, weekDates) };
  });
  const firstWeekIndex = weeks.findIndex(week => week.roundCount > 0);
  return {
    overall: summarizeRecall(totalsByDate, dates),
    phases: PHASES.map(phase => ({ phase, ...summarizeRecall(totalsByDate, dates, [phase]) })),
    weeks: firstWeekIndex === -1 ? [] : weeks.slice(firstWeekIndex),
  };
}

/**
 * Returns up to `limit` `{ reply, missCount, roundCount }`, most misses first, and among equals the
 * fewest rounds first. Misses are counted over a reply's whole history, or else on `recentDates`,
 * which must be within the last 7 days.
 */
export function listMostMissed({ replies, statsByStepId, limit, recentDates }) {
  const countMisses = stats =>
    recentDates ? sumBy(recentDates, date => stats.recentMisses[date] ?? 0) : stats.missCount;
  return replies
    .filter(reply => statsByStepId[reply.stepId])
    .map(reply => {
      const stats = statsByStepId[reply.stepId];
      return { reply, missCount: countMisses(stats), roundCount: stats.roundCount };
    })
    .filter(entry => entry.missCount > 0)
    .sort(
      (first, second) => second.missCount - first.missCount || first.roundCount - second.roundCount,
    )
    .slice(0, limit);
}
