import { createSelector, nanoid } from '@reduxjs/toolkit';
import { sortBy } from '../domain/collections';
import { listPayEntries } from '../domain/salary';
import { selectBonuses } from './bonuses';
import { createCollectionSlice } from './createCollectionSlice';

export const salaryMonthsSlice = createCollectionSlice('salaryMonths');

const { saved: salaryMonthSaved } = salaryMonthsSlice.actions;

export const { removed: salaryMonthRemoved } = salaryMonthsSlice.actions;

export const { selectAll: selectSalaryMonths, selectById: selectSalaryMonth } =
  salaryMonthsSlice.selectors;

/** Oldest first. */
export const selectSortedSalaryMonths = createSelector([selectSalaryMonths], salaryMonths =>
  sortBy(salaryMonths, record => record.month),
);

export const selectPayEntries = createSelector([selectSalaryMonths, selectBonuses], listPayEntries);

/** Returns the other record that saving `{ id, month }` would overwrite, if there is one. */
export function selectConflictingRecord(state, { id, month }) {
  return selectSalaryMonths(state).find(record => record.month === month && record.id !== id);
}

/** Creates a record, or updates the one with `id`. Another record of the same month is removed. */
export function saveSalaryMonth({ id = nanoid(), ...fields }) {
  return (dispatch, getState) => {
    const record = { id, ...fields };
    const conflictingRecord = selectConflictingRecord(getState(), record);
    if (conflictingRecord) dispatch(salaryMonthRemoved(conflictingRecord.id));
    dispatch(salaryMonthSaved(record));
  };
}
