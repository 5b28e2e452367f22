import { parseISO } from 'date-fns/parseISO';
import { shiftDate, toIsoString, toLocalDate } from '../../src/domain/calendar';
import { computeDailyTotals } from '../../src/domain/dailyTotals';
import { DEFAULT_SETTINGS } from '../../src/stores/settings';
import { createPracticeTables } from './practice';
import { createRandom } from './random';
import { createSalaryTables } from './salary';
import { createStudyTables } from './study';
import en from './text.en.json';
import ja from './text.ja.json';

const DEMO_COUNTS = {
  days: 56,
  rounds: 450,
  sessions: 130,
  objections: 6,
  goals: 5,
  products: 3,
  quizResults: 4,
  salaryMonths: 14,
};

function getCountsForYears(yearCount) {
  return {
    days: 365 * yearCount,
    rounds: 10_000 * yearCount,
    sessions: 1500 * yearCount,
    objections: 200 * yearCount,
    goals: 50 * yearCount,
    products: 4 * yearCount,
    quizResults: 30 * yearCount,
    salaryMonths: 12 * yearCount,
  };
}

/** `longest` is the demo with every text and amount at its limit. */
const SAMPLE_COUNTS = {
  demo: DEMO_COUNTS,
  longest: DEMO_COUNTS,
  year: getCountsForYears(1),
  decade: getCountsForYears(10),
};

/** Returns the `{ documents, tables }` of a sample whose history ends at `timestamp`. */
export function createSample(sampleName, language, timestamp) {
  const counts = SAMPLE_COUNTS[sampleName];
  if (!counts) {
    throw new Error(
      `sample must be one of ${Object.keys(SAMPLE_COUNTS).join(', ')}; got "${sampleName}"`,
    );
  }
  const today = toLocalDate(timestamp);
  const isAtLimits = sampleName === 'longest';
  const context = {
    counts,
    language,
    today,
    isAtLimits,
    text: { en, ja }[language],
    random: createRandom(20_260_401),
    fitText: (value, limit) => (isAtLimits ? `${value.padEnd(limit - 1, ` ${value}`)}.` : value),
    getMorning: dayOffset => toIsoString(parseISO(`${shiftDate(today, dayOffset)}T07:40`)),
  };

  const tables = {
    ...createPracticeTables(context),
    ...createStudyTables(context),
    ...createSalaryTables(context),
  };
  const birthYear = new Date(timestamp).getFullYear() - 28;
  return {
    documents: { settings: { ...DEFAULT_SETTINGS, onboarded: true, birthYear, peerCompare: true } },
    tables: { ...tables, dailyTotals: computeDailyTotals(tables) },
  };
}
