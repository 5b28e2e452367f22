import { createSelector, nanoid } from '@reduxjs/toolkit';
import { toIsoString } from '../domain/calendar';
import { sortBy } from '../domain/collections';
import { createCollectionSlice } from './createCollectionSlice';

export const goalsSlice = createCollectionSlice('goals');

export const { removed: goalRemoved } = goalsSlice.actions;

export const { selectAll: selectGoals, selectById: selectGoal } = goalsSlice.selectors;

const isActive = goal => goal.status === 'active';
const getDueDate = goal => goal.dueDate;

/** The active goals, earliest due date first. */
export const selectActiveGoals = createSelector([selectGoals], goals =>
  sortBy(goals.filter(isActive), getDueDate),
);

/** The done and dropped goals, latest due date first. */
export const selectClosedGoals = createSelector([selectGoals], goals =>
  sortBy(
    goals.filter(goal => !isActive(goal)),
    getDueDate,
    'desc',
  ),
);

/** Creates a goal, or updates the one with `id`. */
export function saveGoal({ id = nanoid(), title, horizon, dueDate, status, skillIds }) {
  return (dispatch, getState) => {
    const createdAt = selectGoal(getState(), id)?.createdAt ?? toIsoString(Date.now());
    dispatch(
      goalsSlice.actions.saved({ id, title, horizon, dueDate, status, skillIds, createdAt }),
    );
  };
}
