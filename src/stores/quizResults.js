import { createSelector, nanoid } from '@reduxjs/toolkit';
import { collectLatestAnswers, createQuizResult, listQueuedItemIds } from '../domain/quiz';
import { createCollectionSlice } from './createCollectionSlice';
import { markDrillFinished } from './finishedDrillDates';

export const quizResultsSlice = createCollectionSlice('quizResults');

export const { selectAll: selectQuizResults } = quizResultsSlice.selectors;

export const selectLatestAnswers = createSelector([selectQuizResults], collectLatestAnswers);

export const selectQueuedItemIds = createSelector([selectQuizResults], listQueuedItemIds);

function recordAnswers(bookId, answers) {
  return (dispatch, getState) => {
    const result = createQuizResult({
      id: nanoid(),
      bookId,
      answers,
      timestamp: Date.now(),
      previousResults: selectQuizResults(getState()),
    });
    dispatch(quizResultsSlice.actions.saved(result));
  };
}

export function saveQuizResult({ bookId, answers }) {
  return dispatch => {
    dispatch(recordAnswers(bookId, answers));
    dispatch(markDrillFinished());
  };
}

/** Answers a queued item with "understand". Emptying the queue finishes the drill. */
export function clearQueuedItem(itemId) {
  return (dispatch, getState) => {
    if (!selectQueuedItemIds(getState()).includes(itemId)) return;
    dispatch(recordAnswers(null, [{ itemId, understood: true }]));
    if (selectQueuedItemIds(getState()).length === 0) dispatch(markDrillFinished());
  };
}
