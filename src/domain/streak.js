import { sumStudySeconds } from './dailyTotals';
import { toMinutes } from './studyTime';

const WEEKEND_DAY_INDEXES = [0, 6];

const padTwoDigits = value => (value < 10 ? `0${value}` : value);

// A streak can span thousands of dates at launch, where shiftDate and toISOString are too slow.
function formatUtcDate(day) {
  const month = padTwoDigits(day.getUTCMonth() + 1);
  return `${day.getUTCFullYear()}-${month}-${padTwoDigits(day.getUTCDate())}`;
}

/**
 * Counts the consecutive dates up to `today` with a finished drill or a logged minute. An idle
 * Saturday, Sunday or `today` is skipped.
 */
export function countStreakDays({ today, totalsByDate, finishedDrillDates }) {
  let dayCount = 0;
  for (const day = new Date(today); ; day.setUTCDate(day.getUTCDate() - 1)) {
    const date = formatUtcDate(day);
    if (finishedDrillDates[date] || toMinutes(sumStudySeconds(totalsByDate, [date])) > 0) {
      dayCount += 1;
    } else if (date !== today && !WEEKEND_DAY_INDEXES.includes(day.getUTCDay())) {
      return dayCount;
    }
  }
}
