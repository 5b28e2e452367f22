import { createSlice } from '@reduxjs/toolkit';
import { accumulateRound, accumulateSession } from '../domain/dailyTotals';
import { logChanged } from './persistence/actions';

const ACCUMULATORS = { sessions: accumulateSession, rounds: accumulateRound };

export const dailyTotalsSlice = createSlice({
  name: 'dailyTotals',
  initialState: {},
  reducers: {},
  extraReducers: builder => {
    builder.addCase(logChanged, (state, { payload: { table, removed, added } }) => {
      removed.forEach(record => ACCUMULATORS[table](state, record, -1));
      added.forEach(record => ACCUMULATORS[table](state, record, 1));
    });
  },
});

export const selectDailyTotals = state => state.dailyTotals;
