import { getWeekStart, listDates, shiftDate, toIsoString } from '../../src/domain/calendar';
import { SKILL_IDS } from '../../src/domain/catalog';
import { indexById } from '../../src/domain/collections';
import { computeDailyTotals, sumStudySeconds } from '../../src/domain/dailyTotals';
import { createSession, toMinutes } from '../../src/domain/studyTime';
import { TEXT_LIMITS } from '../../src/domain/text';
import { spreadOverDays } from './spread';

const ACTIVE_GOAL_DAYS_LEFT = [5, 12, 160];
const COURSE_SKILL_IDS = ['steps', 'situation', 'comeback'];
const QUIZ_INDUSTRY_IDS = ['construction', 'saas', 'logistics', 'recruiting'];

function createSessions({ counts, today, random, getMorning }) {
  return spreadOverDays(counts.sessions, counts.days, (index, dayOffset) => {
    const skillId = random.pickItem([...SKILL_IDS, 'situation', 'comeback']);
    return createSession({
      id: random.nextId(),
      skillId,
      course: COURSE_SKILL_IDS.includes(skillId) ? 'appointment' : null,
      date: shiftDate(today, dayOffset),
      startedAt: toIsoString(Date.parse(getMorning(dayOffset)) + (index % 5) * 30 * 60_000),
      seconds: random.nextInteger(120, skillId === 'industry' ? 1500 : 600),
    });
  });
}

/** The newest goals are active; the others are done or dropped. */
function createGoals({ counts, today, text, random, fitText, getMorning }) {
  return spreadOverDays(counts.goals, counts.days, (index, dayOffset) => {
    const recency = counts.goals - 1 - index;
    const { title, horizon, skillIds } = text.goals[recency % text.goals.length];
    const daysLeft = ACTIVE_GOAL_DAYS_LEFT[recency];
    const closedStatus = recency % 4 === 0 ? 'dropped' : 'done';
    return {
      id: random.nextId(),
      title: fitText(title, TEXT_LIMITS.title),
      horizon,
      dueDate: shiftDate(today, daysLeft ?? dayOffset + 14),
      status: daysLeft ? 'active' : closedStatus,
      skillIds,
      createdAt: getMorning(dayOffset - 1),
    };
  });
}

function createProducts({ counts, today, text, random, fitText }) {
  return spreadOverDays(counts.products, counts.days, (index, dayOffset) => {
    const recency = counts.products - 1 - index;
    const { name, description, summary } = text.products[recency % text.products.length];
    const currentWeek = [2, 3][recency] ?? 'done';
    return {
      id: random.nextId(),
      name: fitText(name, TEXT_LIMITS.title),
      description: fitText(description, TEXT_LIMITS.note),
      startedAt: shiftDate(today, dayOffset - 8),
      week1Summary: fitText(summary, TEXT_LIMITS.note),
      week2Reads: currentWeek === 2 ? 1 : 3,
      week3BestScore: { 2: null, 3: 0.64, done: 0.88 }[currentWeek],
      currentWeek,
    };
  });
}

function createQuizResults({ counts, random, getMorning }) {
  return spreadOverDays(counts.quizResults, counts.days, (index, dayOffset) => {
    const industryId = QUIZ_INDUSTRY_IDS[index % QUIZ_INDUSTRY_IDS.length];
    const answers = [1, 2, 3, 4].map(itemNumber => ({
      itemId: `${industryId}-${itemNumber}`,
      understood: itemNumber !== index % 5,
    }));
    return {
      id: random.nextId(),
      bookId: `${industryId}-primer`,
      answers,
      score: answers.filter(answer => answer.understood).length / answers.length,
      takenAt: getMorning(dayOffset - 1),
    };
  });
}

function createWeeklyReviews({ counts, today, text, fitText }, sessions) {
  const totalsByDate = indexById(computeDailyTotals({ sessions, rounds: [] }));
  return Array.from({ length: Math.floor(counts.days / 7) - 1 }, (_, index) => {
    const weekStart = shiftDate(getWeekStart(today), -7 * (index + 1));
    const dates = listDates(weekStart, 7);
    const minutes = SKILL_IDS.map(id => [id, toMinutes(sumStudySeconds(totalsByDate, dates, id))]);
    return {
      id: weekStart,
      weekStart,
      minutesBySkill: Object.fromEntries(minutes),
      note: fitText(text.reflections[index % text.reflections.length], TEXT_LIMITS.note),
    };
  });
}

export function createStudyTables(context) {
  const sessions = createSessions(context);
  return {
    sessions,
    goals: createGoals(context),
    products: createProducts(context),
    quizResults: createQuizResults(context),
    weeklyReviews: createWeeklyReviews(context, sessions),
  };
}
