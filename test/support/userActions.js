// Everything a user can save, as the app's own thunks with random valid input.
import { nanoid } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { createRandom } from '../../dev/samples/random';
import { listIndustries } from '../../src/content/industries';
import { MAX_AMOUNT } from '../../src/domain/amount';
import { shiftDate, toLocalDate, toMonth } from '../../src/domain/calendar';
import { COURSES, PHASES, SKILL_IDS } from '../../src/domain/catalog';
import { createRound, ROUNDS_PER_SESSION } from '../../src/domain/comeback';
import { CURRENCIES } from '../../src/domain/currency';
import { GOAL_STATUSES, HORIZONS } from '../../src/domain/goals';
import { correctSession, createManualSession } from '../../src/domain/sessionEntry';
import { TEXT_LIMITS } from '../../src/domain/text';
import { bonusRemoved, saveBonus } from '../../src/stores/bonuses';
import { finishBookTimer, pauseBookTimer, startBookTimer } from '../../src/stores/bookTimer';
import { rewordStep, saveFlowDraft } from '../../src/stores/flows';
import { goalRemoved, saveGoal } from '../../src/stores/goals';
import { deleteObjection, saveObjection } from '../../src/stores/objections';
import {
  productRemoved,
  recordRead,
  recordReciteScore,
  saveProduct,
  saveSummary,
} from '../../src/stores/products';
import { clearQueuedItem, saveQuizResult, selectQueuedItemIds } from '../../src/stores/quizResults';
import { selectCourseReplies } from '../../src/stores/replies';
import { correctRoundToMissed, recordRound } from '../../src/stores/rounds';
import { salaryMonthRemoved, saveSalaryMonth } from '../../src/stores/salaryMonths';
import { logDrillTime, sessionsChanged } from '../../src/stores/sessions';
import { settingsChanged } from '../../src/stores/settings';
import { saveWeeklyReview } from '../../src/stores/weeklyReviews';
import { buildFlow, buildSteps } from './practiceActions';

const TEXT_CHARACTERS = [...'a売𠮷"\\\n\u0001\u2028\uFEFF\uFFFD', '\uD800'];
const BOOKS = listIndustries('en').flatMap(industry => industry.books);

/** Returns the random choices of one action. `sessions` are those in the study log. */
function createChoices(random, state, sessions) {
  const today = toLocalDate(Date.now());
  const pickDate = (minOffset, maxOffset) =>
    shiftDate(today, random.nextInteger(minOffset, maxOffset));
  const pickRecord = table =>
    random.pickItem(table === 'sessions' ? sessions : Object.values(state[table]));
  const pickBoolean = () => random.next() < 0.5;
  return {
    ...random,
    state,
    today,
    pickDate,
    pickRecord,
    pickBoolean,
    pickIdOrNew: table => (pickBoolean() ? pickRecord(table)?.id : undefined),
    pickMonth: () => toMonth(pickDate(-120, 0)),
    pickAmount: () => random.pickItem([0, 250_000, MAX_AMOUNT]),
    pickText(maxLength) {
      const length = random.pickItem([2, 10, maxLength]);
      return `<${random.pickItem(TEXT_CHARACTERS).repeat(length - 2)}>`;
    },
  };
}

/** Returns an action creator that acts on a random record of `table`, if it has one. */
function withRecord(table, createAction) {
  return choices => {
    const record = choices.pickRecord(table);
    return record && createAction(record, choices);
  };
}

function pickFlow({ state, pickItem, nextInteger }) {
  const flow = { course: state.settings.course, phase: pickItem(PHASES) };
  const options = { language: pickItem(['en', 'ja']), optionIndex: nextInteger(0, 2) };
  return { ...flow, steps: buildSteps({ ...flow, ...options }) };
}

function pickSessionEntry({ pickItem, pickDate, nextInteger }) {
  return { skillId: pickItem(SKILL_IDS), date: pickDate(-70, 0), minutes: nextInteger(1, 1440) };
}

function playComeback({ state, pickItem, pickBoolean, nextInteger }) {
  const replies = selectCourseReplies(state);
  if (replies.length === 0) return undefined;
  return dispatch => {
    for (let index = 0; index < ROUNDS_PER_SESSION; index += 1) {
      const round = createRound({
        id: nanoid(),
        reply: pickItem(replies),
        recalled: pickBoolean(),
        startTimestamp: Date.now() - nextInteger(0, 3500),
        endTimestamp: Date.now(),
      });
      const recording = dispatch(recordRound(round));
      if (round.recalled && pickBoolean()) dispatch(correctRoundToMissed(recording));
    }
  };
}

const ACTION_CREATORS = {
  changeSettings: ({ pickItem, pickBoolean }) =>
    settingsChanged({
      course: pickItem(COURSES),
      currency: pickItem(CURRENCIES),
      birthYear: pickItem([null, 1998]),
      dailyReminder: pickBoolean(),
    }),

  saveGoal: ({ pickIdOrNew, pickText, pickItem, pickDate, pickBoolean }) =>
    saveGoal({
      id: pickIdOrNew('goals'),
      title: pickText(TEXT_LIMITS.title),
      horizon: pickItem(HORIZONS),
      dueDate: pickDate(0, 400),
      status: pickItem(GOAL_STATUSES),
      skillIds: SKILL_IDS.filter(pickBoolean),
    }),
  deleteGoal: withRecord('goals', ({ id }) => goalRemoved(id)),
  saveReview: ({ today, pickText }) =>
    saveWeeklyReview({ reviewDate: today, note: pickText(TEXT_LIMITS.note) }),

  completeFlow: choices => buildFlow(pickFlow(choices)),
  draftFlow(choices) {
    const flow = pickFlow(choices);
    return saveFlowDraft({ ...flow, steps: flow.steps.slice(0, choices.nextInteger(0, 2)) });
  },
  rewordStep: withRecord('flows', ({ course, phase }, { pickText }) =>
    rewordStep({ course, phase, stepIndex: 0, reply: pickText(TEXT_LIMITS.line) }),
  ),
  saveObjection: ({ pickIdOrNew, pickItem, pickText }) =>
    saveObjection({
      id: pickIdOrNew('objections'),
      phase: pickItem(PHASES),
      customerLine: pickText(TEXT_LIMITS.line),
      reply: pickItem(['', pickText(TEXT_LIMITS.line)]),
    }),
  deleteObjection: withRecord('objections', deleteObjection),
  playComeback,

  logDrillTime: ({ pickItem, nextInteger }) =>
    logDrillTime(
      { skillId: pickItem(['steps', 'comeback']), refId: null, course: 'appointment' },
      Date.now() - nextInteger(0, 30_000),
      Date.now(),
    ),
  addSession: choices =>
    sessionsChanged({ added: [createManualSession(nanoid(), pickSessionEntry(choices))] }),
  correctSession: withRecord('sessions', (session, choices) =>
    sessionsChanged({
      removed: [session],
      added: [correctSession(session, pickSessionEntry(choices))],
    }),
  ),
  deleteSession: withRecord('sessions', session => sessionsChanged({ removed: [session] })),

  startTimer: ({ state, pickItem }) => startBookTimer(state.bookTimer.bookId ?? pickItem(BOOKS).id),
  pauseTimer: () => pauseBookTimer(),
  finishTimer: ({ pickItem }) => finishBookTimer(pickItem([undefined, 3600])),
  takeQuiz({ pickItem, pickBoolean }) {
    const book = pickItem(BOOKS);
    const answers = book.quizItems.map(({ id }) => ({ itemId: id, understood: pickBoolean() }));
    return saveQuizResult({ bookId: book.id, answers });
  },
  clearQueuedItem: ({ state, pickItem }) => clearQueuedItem(pickItem(selectQueuedItemIds(state))),

  saveProduct: ({ pickIdOrNew, pickText }) =>
    saveProduct({
      id: pickIdOrNew('products'),
      name: pickText(TEXT_LIMITS.title),
      description: pickText(TEXT_LIMITS.note),
    }),
  saveSummary: withRecord('products', ({ id }, { pickText }) =>
    saveSummary(id, pickText(TEXT_LIMITS.note)),
  ),
  readProduct: withRecord('products', ({ id }) => recordRead(id)),
  reciteProduct: withRecord('products', ({ id }, { next }) => recordReciteScore(id, next())),
  deleteProduct: withRecord('products', ({ id }) => productRemoved(id)),

  saveSalaryMonth: ({ pickIdOrNew, pickMonth, pickAmount, pickItem }) =>
    saveSalaryMonth({
      id: pickIdOrNew('salaryMonths'),
      month: pickMonth(),
      gross: pickAmount(),
      base: pickAmount(),
      allowances: pickAmount(),
      incentive: pickAmount(),
      deductions: pickAmount(),
      takeHome: pickAmount(),
      source: pickItem(['manual', 'ocr']),
    }),
  deleteSalaryMonth: withRecord('salaryMonths', ({ id }) => salaryMonthRemoved(id)),
  saveBonus: ({ pickIdOrNew, pickMonth, pickAmount, pickText }) =>
    saveBonus({
      id: pickIdOrNew('bonuses'),
      month: pickMonth(),
      label: pickText(TEXT_LIMITS.title),
      gross: pickAmount(),
      takeHome: pickAmount(),
    }),
  deleteBonus: withRecord('bonuses', ({ id }) => bonusRemoved(id)),
};

/** A user action: its `name`, the `seed` of its input and the time since the previous action. */
export const userActionArbitrary = fc.record({
  name: fc.noBias(fc.constantFrom(...Object.keys(ACTION_CREATORS))),
  seed: fc.noBias(fc.integer({ min: 1, max: 2 ** 30 })),
  delayMs: fc.constantFrom(1000, 40_000, 5 * 3_600_000, 9 * 86_400_000),
});

/** Advances Jest's fake clock and returns the thunk of a `userActionArbitrary` value. */
export function performUserAction({ name, seed, delayMs }, sessions) {
  jest.setSystemTime(Date.now() + delayMs);
  return (dispatch, getState) => {
    const action = ACTION_CREATORS[name](createChoices(createRandom(seed), getState(), sessions));
    if (action) dispatch(action);
  };
}
