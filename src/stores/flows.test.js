import { createTestServices } from '../../test/support/createTestServices';
import { buildFlow, buildSteps, practiseAllReplies } from '../../test/support/practiceActions';
import { rewordStep, saveFlowDraft, selectFlow, selectFlows } from './flows';
import { openStore } from './openStore';
import { selectCourseReplies } from './replies';
import { selectReplyStats } from './replyStats';

const TARGET = { course: 'appointment', phase: 1 };

let store;

beforeEach(async () => {
  store = await openStore(createTestServices());
});

const getFlow = () => selectFlow(store.getState(), 'appointment', 1);
const listHasHistory = () =>
  getFlow().steps.map(step => step.id in selectReplyStats(store.getState()));

test('a draft is not drilled', () => {
  store.dispatch(saveFlowDraft({ ...TARGET, steps: buildSteps().slice(0, 2) }));

  expect(getFlow().status).toBe('draft');
  expect(selectCourseReplies(store.getState())).toEqual([]);
});

test('stepping back to the start removes the draft', () => {
  store.dispatch(saveFlowDraft({ ...TARGET, steps: buildSteps().slice(0, 1) }));
  store.dispatch(saveFlowDraft({ ...TARGET, steps: [] }));

  expect(getFlow()).toBeUndefined();
});

test('a draft revision leaves the complete flow in the drills', () => {
  store.dispatch(buildFlow());
  const replies = selectCourseReplies(store.getState());
  store.dispatch(saveFlowDraft({ ...TARGET, steps: [] }));

  expect(selectCourseReplies(store.getState())).toEqual(replies);
});

test('there is one flow per course and phase', () => {
  store.dispatch(buildFlow());
  store.dispatch(buildFlow({ steps: buildSteps({ optionIndex: 1 }) }));
  store.dispatch(buildFlow({ course: 'meeting' }));

  expect(selectFlows(store.getState()).map(flow => flow.id)).toEqual([
    'appointment-1',
    'meeting-1',
  ]);
});

describe('practice history', () => {
  beforeEach(() => {
    store.dispatch(buildFlow());
    store.dispatch(practiseAllReplies());
  });

  test('rewording restarts the history of that reply only', () => {
    store.dispatch(rewordStep({ ...TARGET, stepIndex: 1, reply: 'In my own words' }));

    expect(listHasHistory()).toEqual([true, false, true]);
    expect(Object.keys(selectReplyStats(store.getState()))).toHaveLength(2);
  });

  test('saving the same wording keeps the history', () => {
    store.dispatch(rewordStep({ ...TARGET, stepIndex: 1, reply: getFlow().steps[1].reply }));

    expect(listHasHistory()).toEqual([true, true, true]);
  });

  test('history follows a line to its new index, not the index', () => {
    const [firstStep, ...laterSteps] = buildSteps();
    const insertedStep = { ...firstStep, id: 'inserted', customerLine: 'Who is this?' };
    store.dispatch(buildFlow({ steps: [firstStep, insertedStep, ...laterSteps] }));

    expect(listHasHistory()).toEqual([true, false, true, true]);
  });
});
