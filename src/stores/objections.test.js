import { createTestServices } from '../../test/support/createTestServices';
import { practiseAllReplies } from '../../test/support/practiceActions';
import { deleteObjection, saveObjection, selectObjections } from './objections';
import { openStore } from './openStore';
import { selectCourseReplies } from './replies';
import { selectReplyStats } from './replyStats';
import { settingsChanged } from './settings';

let store;

const getObjection = () => selectObjections(store.getState())[0];

beforeEach(async () => {
  store = await openStore(createTestServices());
  store.dispatch(saveObjection({ phase: 5, customerLine: 'No budget', reply: 'When is it set?' }));
  store.dispatch(practiseAllReplies());
});

test('an objection belongs to the course in which it was added', () => {
  store.dispatch(settingsChanged({ course: 'meeting' }));
  store.dispatch(saveObjection(getObjection()));

  expect(selectCourseReplies(store.getState())).toEqual([]);
});

test('rewording the reply restarts its history', () => {
  store.dispatch(saveObjection({ ...getObjection(), reply: 'Who sets it?' }));

  expect(selectReplyStats(store.getState())).toEqual({});
});

test('changing the phase keeps the history', () => {
  store.dispatch(saveObjection({ ...getObjection(), phase: 3 }));

  expect(selectReplyStats(store.getState())[getObjection().stepId].roundCount).toBe(1);
});

test('deleting an objection deletes its history', () => {
  store.dispatch(deleteObjection(getObjection()));

  expect(selectReplyStats(store.getState())).toEqual({});
});
