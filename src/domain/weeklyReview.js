import { getWeekStart, listDates, shiftDate } from './calendar';
import { SKILL_IDS } from './catalog';
import { sumStudySeconds } from './dailyTotals';
import { toMinutes } from './studyTime';

/** Returns the dates that a review covers: the 6 days before `reviewDate`, and that date. */
export function listReviewDates(reviewDate) {
  return listDates(shiftDate(reviewDate, -6), 7);
}

export function sumMinutesBySkill(totalsByDate, dates) {
  return Object.fromEntries(
    SKILL_IDS.map(skillId => [skillId, toMinutes(sumStudySeconds(totalsByDate, dates, skillId))]),
  );
}

/** The id is the week's Monday, so a second review in the same week replaces the first. */
export function createWeeklyReview({ reviewDate, totalsByDate, note }) {
  const weekStart = getWeekStart(reviewDate);
  const minutesBySkill = sumMinutesBySkill(totalsByDate, listReviewDates(reviewDate));
  return { id: weekStart, weekStart, minutesBySkill, note };
}
