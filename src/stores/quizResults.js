import { createSelector } from '@reduxjs/toolkit';
import { listQueuedItemIds } from '../domain/quiz';
import { createCollectionSlice } from './createCollectionSlice';

export const quizResultsSlice = createCollectionSlice('quizResults');

export const { selectAll: selectQuizResults } = quizResultsSlice.selectors;

export const selectQueuedItemIds = createSelector([selectQuizResults], listQueuedItemIds);
