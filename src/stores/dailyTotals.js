import { createNextState } from '@reduxjs/toolkit';
import { copyRecordMap } from '../domain/collections';
import { accumulateLog } from '../domain/dailyTotals';
import { logChanged } from './persistence/actions';

function reducer(state = {}, action) {
  if (!logChanged.match(action)) return state;
  const { table, removed, added } = action.payload;

  // Only the changed dates go through Immer, which would otherwise deep-freeze years of totals.
  const otherDays = copyRecordMap(state);
  const changedDays = {};
  for (const { date } of [...removed, ...added]) {
    changedDays[date] = state[date];
    delete otherDays[date];
  }
  const updatedDays = createNextState(changedDays, draft => {
    accumulateLog(draft, table, removed, -1);
    accumulateLog(draft, table, added);
  });
  return Object.assign(otherDays, updatedDays);
}

export const dailyTotalsSlice = { reducerPath: 'dailyTotals', reducer };

export const selectDailyTotals = state => state.dailyTotals;
