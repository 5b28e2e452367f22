import { buildGoal, buildRound, buildSession, buildTotals } from '../../test/support/studyRecords';
import { PHASES } from './catalog';
import { suggestPractice } from './suggestion';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';

const toNoon = date => new Date(`${date}T12:00`).toISOString();
const createFlow = (phase, fields) => ({
  phase,
  status: 'complete',
  updatedAt: toNoon(YESTERDAY),
  ...fields,
});
const createStats = stats => ({ first: stats, second: stats });
const createStudyTotals = (skillId, seconds = 60) =>
  buildTotals({ sessions: [buildSession({ date: TODAY, skillId, seconds })] });
const createRoundTotals = length =>
  buildTotals({ rounds: Array.from({ length }, () => buildRound({ date: TODAY })) });
const createQuizResult = (bookId, date) => ({
  bookId,
  takenAt: toNoon(date),
  answers: [{ itemId: 'saas-1', understood: false }],
});

const DUE_STATS = { first: { reviewDate: YESTERDAY, dueDate: TODAY } };
const PARTLY_DRILLED_STATS = { first: { reviewDate: TODAY, dueDate: '2027-01-11' } };
const FLOWS_WITH_DRAFT = [createFlow(1), createFlow(3, { status: 'draft' })];
const PRODUCT = { id: 'product', currentWeek: 2, startedAt: '2027-01-01' };
const NEAR_GOAL = buildGoal({ dueDate: '2027-01-22', skillIds: ['steps', 'product'] });

/** Without `overrides`, every flow is built and nothing is waiting. */
function getSuggestion(overrides) {
  return suggestPractice({
    today: TODAY,
    flows: PHASES.map(phase => createFlow(phase)),
    replies: [{ stepId: 'first' }, { stepId: 'second' }],
    statsByStepId: createStats({ reviewDate: YESTERDAY, dueDate: '2027-02-01' }),
    totalsByDate: {},
    products: [],
    quizResults: [],
    activeGoals: [],
    ...overrides,
  });
}

test('suggestions come in order of priority', () => {
  const waitingWork = [
    { statsByStepId: DUE_STATS },
    { flows: FLOWS_WITH_DRAFT },
    { products: [PRODUCT] },
    { quizResults: [createQuizResult('saas-primer', TODAY)] },
    { activeGoals: [NEAR_GOAL] },
    {},
  ];
  const kinds = waitingWork.map(
    (_, index) => getSuggestion(Object.assign({}, ...waitingWork.slice(index))).kind,
  );

  expect(kinds).toEqual([
    'dueReplies',
    'draft',
    'productWeek2',
    'reviewQueue',
    'goalSkill',
    'allDone',
  ]);
});

describe('flows', () => {
  test('the first flow comes before due replies', () => {
    expect(getSuggestion({ flows: [], statsByStepId: DUE_STATS })).toEqual({
      kind: 'firstFlow',
      phase: 1,
    });
  });

  test('a draft of the first flow is resumed', () => {
    expect(getSuggestion({ flows: [createFlow(2, { status: 'draft' })] })).toEqual({
      kind: 'draft',
      phase: 2,
    });
  });

  test('a later draft gives way after a minute of situation practice', () => {
    const { kind } = getSuggestion({
      flows: FLOWS_WITH_DRAFT,
      products: [PRODUCT],
      totalsByDate: createStudyTotals('situation'),
    });

    expect(kind).toBe('productWeek2');
  });

  test('the next flow is the lowest phase without one', () => {
    expect(getSuggestion({ flows: [createFlow(1), createFlow(3)] })).toEqual({
      kind: 'nextFlow',
      phase: 2,
    });
  });

  test('a second new flow is not suggested on the same day', () => {
    expect(getSuggestion({ flows: [createFlow(1, { updatedAt: toNoon(TODAY) })] }).kind).toBe(
      'allDone',
    );
  });
});

describe('due replies', () => {
  test.each([
    [9, 'dueReplies'],
    [10, 'allDone'],
  ])('after %i rounds today the suggestion is %s', (roundCount, expectedKind) => {
    const { kind } = getSuggestion({
      statsByStepId: PARTLY_DRILLED_STATS,
      totalsByDate: createRoundTotals(roundCount),
    });

    expect(kind).toBe(expectedKind);
  });

  test('stay after a session in the other course', () => {
    expect(
      getSuggestion({ statsByStepId: DUE_STATS, totalsByDate: createRoundTotals(10) }),
    ).toEqual({ kind: 'dueReplies', count: 2 });
  });
});

describe('products', () => {
  test('the oldest unfinished product is suggested', () => {
    const products = [
      { currentWeek: 1, startedAt: TODAY },
      PRODUCT,
      { currentWeek: 'done', startedAt: '2026-01-01' },
    ];

    expect(getSuggestion({ products }).product).toBe(PRODUCT);
  });

  test.each([
    [59, 'productWeek2'],
    [60, 'allDone'],
  ])('after %i seconds on products today the suggestion is %s', (seconds, expectedKind) => {
    expect(
      getSuggestion({ products: [PRODUCT], totalsByDate: createStudyTotals('product', seconds) })
        .kind,
    ).toBe(expectedKind);
  });
});

test.each([
  [YESTERDAY, 'reviewQueue'],
  [TODAY, 'allDone'],
])('with an item left in the review queue on %s the suggestion is %s', (date, expectedKind) => {
  expect(getSuggestion({ quizResults: [createQuizResult(null, date)] }).kind).toBe(expectedKind);
});

describe('goals', () => {
  test('a goal due in 15 days is not near', () => {
    expect(getSuggestion({ activeGoals: [{ ...NEAR_GOAL, dueDate: '2027-01-23' }] }).kind).toBe(
      'allDone',
    );
  });

  test('a skill studied today gives way to the next linked skill', () => {
    expect(
      getSuggestion({ activeGoals: [NEAR_GOAL], totalsByDate: createStudyTotals('steps') }).skillId,
    ).toBe('product');
  });
});
