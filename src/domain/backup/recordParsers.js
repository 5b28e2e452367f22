// The records of a backup, as docs/data.md describes them. Each parser must accept whatever the app
// can store, and its limits keep a full chunk of such records under 500 kB.
import { Grades, S_MAX, S_MIN } from 'ts-fsrs';
import { MAX_AMOUNT } from '../amount';
import { getWeekStart } from '../calendar';
import { COURSES, PHASES, SKILL_IDS } from '../catalog';
import { ROUND_TIMEOUT_MS } from '../comeback';
import { CURRENCIES } from '../currency';
import { getFlowId } from '../flow';
import { GOAL_STATUSES, HORIZONS } from '../goals';
import { PLAYBACK_SPEEDS } from '../playback';
import { WEEKS } from '../product';
import { toMinutes } from '../studyTime';
import { TEXT_LIMITS } from '../text';
import {
  allowNull,
  createEnumParser,
  createIntegerParser,
  createListParser,
  createMapParser,
  createNumberParser,
  createRecordParser,
  createStringParser,
  createTextParser,
  parseBoolean,
  parseDate,
  parseId,
  parseInstant,
} from './valueParsers';

/** The most items in each nested list. */
export const LIST_LIMITS = { steps: 30, answers: 40, recentMisses: 400, timerSegments: 3000 };

/** A local day can exceed 24 hours after a clock change or a flight, but never 50. */
const MAX_DAY_SECONDS = 50 * 3600;
const MAX_COUNT = 1_000_000_000;

// Pausing the timer stores one segment for each day since its start.
const MIN_TIMER_START = Date.UTC(2020, 0);
const MAX_TIMER_START = Date.UTC(2100, 0);

const parseCourse = createEnumParser(COURSES);
const parsePhase = createEnumParser(PHASES);
const parseSkillId = createEnumParser(SKILL_IDS);
const parseCount = createIntegerParser(0, MAX_COUNT);
const parseStoredAmount = createIntegerParser(0, MAX_AMOUNT);
const parseScore = createNumberParser(0, 1);
const parseTitle = createTextParser(TEXT_LIMITS.title, { isRequired: true });
const parseLine = createTextParser(TEXT_LIMITS.line, { isRequired: true });
const parseNote = createTextParser(TEXT_LIMITS.note);
const parseStoredMonth = createStringParser(
  text => /^(19|20)\d\d-(0[1-9]|1[0-2])$/.test(text),
  'impossibleDate',
);

const parseSteps = createListParser(
  createRecordParser({
    id: parseId,
    nodeId: parseId,
    optionId: parseId,
    customerLine: parseLine,
    reply: parseLine,
  }),
  LIST_LIMITS.steps,
);

const PREFERENCE_PARSERS = {
  course: parseCourse,
  birthYear: allowNull(createIntegerParser(1000, 9999)),
  peerCompare: parseBoolean,
  language: createEnumParser(['system', 'en', 'ja']),
  theme: createEnumParser(['system', 'light', 'dark']),
  currency: createEnumParser(CURRENCIES),
  hideAmounts: parseBoolean,
  dailyReminder: parseBoolean,
  dailyReminderTime: createStringParser(text => /^([01]\d|2[0-3]):[0-5]\d$/.test(text)),
  weeklyReminder: parseBoolean,
  playerAutoPlay: parseBoolean,
  playerLoop: parseBoolean,
  playerHandsFree: parseBoolean,
  playerSpeed: createEnumParser(PLAYBACK_SPEEDS),
};

/** The settings that a backup holds. The others describe this installation. */
export const PREFERENCE_NAMES = Object.keys(PREFERENCE_PARSERS);

export const parsePreferences = createRecordParser(PREFERENCE_PARSERS);

export const parseBookTimer = createRecordParser({
  bookId: allowNull(parseId),
  runningSince: allowNull(createIntegerParser(MIN_TIMER_START, MAX_TIMER_START)),
  segments: createListParser(
    createRecordParser({
      date: parseDate,
      startedAt: parseInstant,
      durationMs: createNumberParser(0, MAX_DAY_SECONDS * 1000),
    }),
    LIST_LIMITS.timerSegments,
  ),
});

export const RECORD_PARSERS = {
  goals: createRecordParser(
    {
      id: parseId,
      title: parseTitle,
      horizon: createEnumParser(HORIZONS),
      dueDate: parseDate,
      status: createEnumParser(GOAL_STATUSES),
      skillIds: createListParser(parseSkillId, SKILL_IDS.length),
      createdAt: parseInstant,
    },
    { skillIds: ({ skillIds }) => new Set(skillIds).size === skillIds.length },
  ),

  flows: createRecordParser(
    {
      id: parseId,
      course: parseCourse,
      phase: parsePhase,
      status: createEnumParser(['draft', 'complete']),
      steps: parseSteps,
      draftSteps: allowNull(parseSteps),
      updatedAt: parseInstant,
    },
    {
      id: flow => flow.id === getFlowId(flow.course, flow.phase),
      steps: flow => flow.steps.length > 0,
    },
  ),

  objections: createRecordParser({
    id: parseId,
    course: parseCourse,
    phase: parsePhase,
    customerLine: parseLine,
    reply: createTextParser(TEXT_LIMITS.line),
    stepId: parseId,
    createdAt: parseInstant,
  }),

  replyStats: createRecordParser(
    {
      id: parseId,
      stability: createNumberParser(S_MIN, S_MAX),
      difficulty: createNumberParser(1, 10),
      reviewDate: parseDate,
      dueDate: parseDate,
      lastRating: createEnumParser(Grades),
      roundCount: createIntegerParser(1, MAX_COUNT),
      missCount: parseCount,
      recentMisses: createMapParser(parseDate, parseCount, LIST_LIMITS.recentMisses),
    },
    { missCount: stats => stats.missCount <= stats.roundCount },
  ),

  products: createRecordParser(
    {
      id: parseId,
      name: parseTitle,
      description: parseNote,
      startedAt: parseDate,
      week1Summary: allowNull(createTextParser(TEXT_LIMITS.note, { isRequired: true })),
      week2Reads: parseCount,
      week3BestScore: allowNull(parseScore),
      currentWeek: createEnumParser([...WEEKS, 'done']),
    },
    { week1Summary: product => product.currentWeek === 1 || product.week1Summary !== null },
  ),

  quizResults: createRecordParser({
    id: parseId,
    bookId: allowNull(parseId),
    answers: createListParser(
      createRecordParser({ itemId: parseId, understood: parseBoolean }),
      LIST_LIMITS.answers,
    ),
    score: parseScore,
    takenAt: parseInstant,
  }),

  weeklyReviews: createRecordParser(
    {
      id: parseDate,
      weekStart: parseDate,
      minutesBySkill: createRecordParser(Object.fromEntries(SKILL_IDS.map(id => [id, parseCount]))),
      note: parseNote,
    },
    {
      weekStart: review => review.weekStart === getWeekStart(review.weekStart),
      id: review => review.id === review.weekStart,
    },
  ),

  salaryMonths: createRecordParser({
    id: parseId,
    month: parseStoredMonth,
    gross: parseStoredAmount,
    base: parseStoredAmount,
    allowances: parseStoredAmount,
    incentive: parseStoredAmount,
    deductions: parseStoredAmount,
    takeHome: parseStoredAmount,
    source: createEnumParser(['manual', 'ocr']),
  }),

  bonuses: createRecordParser({
    id: parseId,
    month: parseStoredMonth,
    label: createTextParser(TEXT_LIMITS.title),
    gross: parseStoredAmount,
    takeHome: parseStoredAmount,
  }),

  finishedDrillDates: createRecordParser({ id: parseDate }),

  sessions: createRecordParser(
    {
      id: parseId,
      skillId: parseSkillId,
      refId: allowNull(parseId),
      course: allowNull(parseCourse),
      date: parseDate,
      startedAt: parseInstant,
      seconds: createIntegerParser(0, MAX_DAY_SECONDS),
      minutes: parseCount,
    },
    { minutes: session => session.minutes === toMinutes(session.seconds) },
  ),

  rounds: createRecordParser({
    id: parseId,
    flowId: allowNull(parseId),
    stepIndex: allowNull(createIntegerParser(0, LIST_LIMITS.steps - 1)),
    stepId: parseId,
    phase: parsePhase,
    recalled: parseBoolean,
    responseMs: createIntegerParser(0, ROUND_TIMEOUT_MS),
    at: parseInstant,
    date: parseDate,
  }),
};

/** Every stored table but `dailyTotals`, which a restore recomputes. */
export const BACKUP_TABLE_NAMES = Object.keys(RECORD_PARSERS);
