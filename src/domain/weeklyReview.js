import { getWeekStart, listDates, shiftDate } from './calendar';
import { SKILL_IDS } from './catalog';
import { sortBy, sumBy } from './collections';
import { sumStudySeconds } from './dailyTotals';
import { toMinutes } from './studyTime';

/** Returns the dates that a review covers: the 6 days before `reviewDate`, and that date. */
export function listReviewDates(reviewDate) {
  return listDates(shiftDate(reviewDate, -6), 7);
}

/**
 * Returns whole minutes by skill id that add up to the total minutes of `dates`: the minutes lost
 * to rounding down go to the skills with the largest remainders.
 */
export function sumMinutesBySkill(totalsByDate, dates) {
  const getSeconds = skillId => sumStudySeconds(totalsByDate, dates, skillId);
  const getRemainder = skillId => getSeconds(skillId) % 60;
  const lostMinutes = toMinutes(sumBy(SKILL_IDS, getRemainder));
  const roundedUpIds = sortBy(SKILL_IDS, getRemainder, 'desc').slice(0, lostMinutes);
  return Object.fromEntries(
    SKILL_IDS.map(id => [id, toMinutes(getSeconds(id)) + (roundedUpIds.includes(id) ? 1 : 0)]),
  );
}

/** The id is the week's Monday, so a second review in the same week replaces the first. */
export function createWeeklyReview({ reviewDate, totalsByDate, note }) {
  const weekStart = getWeekStart(reviewDate);
  const minutesBySkill = sumMinutesBySkill(totalsByDate, listReviewDates(reviewDate));
  return { id: weekStart, weekStart, minutesBySkill, note };
}
