import { createCollectionSlice } from './createCollectionSlice';

export const weeklyReviewsSlice = createCollectionSlice('weeklyReviews');

export const { selectAll: selectWeeklyReviews } = weeklyReviewsSlice.selectors;
