import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '../domain/collections';
import { createWeeklyReview } from '../domain/weeklyReview';
import { createCollectionSlice } from './createCollectionSlice';
import { selectDailyTotals } from './dailyTotals';

export const weeklyReviewsSlice = createCollectionSlice('weeklyReviews');

/** Selects a review by the Monday of its week. */
export const { selectById: selectWeeklyReview } = weeklyReviewsSlice.selectors;

/** The reviews, newest first. */
export const selectWeeklyReviews = createSelector(
  [weeklyReviewsSlice.selectors.selectAll],
  reviews => sortBy(reviews, review => review.weekStart, 'desc'),
);

export function saveWeeklyReview({ reviewDate, note }) {
  return (dispatch, getState) => {
    const totalsByDate = selectDailyTotals(getState());
    const review = createWeeklyReview({ reviewDate, totalsByDate, note });
    dispatch(weeklyReviewsSlice.actions.saved(review));
  };
}
