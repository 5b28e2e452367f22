import { createSelector } from '@reduxjs/toolkit';
import { toMonth } from '../../domain/calendar';
import { selectDailyTotals } from '../../stores/dailyTotals';

/** The months with any activity, and `currentMonth`, in ascending order. */
export const selectLogMonths = createSelector(
  [selectDailyTotals, (state, currentMonth) => currentMonth],
  (totalsByDate, currentMonth) =>
    [...new Set(Object.keys(totalsByDate).map(toMonth)).add(currentMonth)].sort(),
);
