import { createTestServices } from '../../test/support/createTestServices';
import { openStore } from './openStore';
import {
  clearQueuedItem,
  saveQuizResult,
  selectQueuedItemIds,
  selectQuizResults,
} from './quizResults';

let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) });
  store = await openStore(createTestServices());
  takeQuiz([true, false, true, true]);
});

function takeQuiz(judgements) {
  const answers = judgements.map((understood, index) => ({
    itemId: `saas-${index + 1}`,
    understood,
  }));
  store.dispatch(saveQuizResult({ bookId: 'saas-primer', answers }));
}

const getQueue = () => selectQueuedItemIds(store.getState());

test('three of four understood scores 0.75', () => {
  expect(selectQuizResults(store.getState())).toMatchObject([
    { bookId: 'saas-primer', score: 0.75 },
  ]);
});

test('the queue follows the latest answer to each item', () => {
  expect(getQueue()).toEqual(['saas-2']);

  takeQuiz([true, true, true, false]);
  expect(getQueue()).toEqual(['saas-4']);
});

test('an item is cleared even after the clock is set back', () => {
  jest.setSystemTime(new Date(2027, 0, 1));
  store.dispatch(clearQueuedItem('saas-2'));

  expect(getQueue()).toEqual([]);
});

test('clearing an item twice records one answer', () => {
  store.dispatch(clearQueuedItem('saas-2'));
  store.dispatch(clearQueuedItem('saas-2'));

  expect(selectQuizResults(store.getState()).filter(({ bookId }) => bookId === null)).toHaveLength(
    1,
  );
});
