import { createSlice } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { hasWriteFailed: false },
  reducers: {
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
    writeRecovered(state) {
      state.hasWriteFailed = false;
    },
  },
});

export const { writeFailed, writeRecovered } = storageStatusSlice.actions;

export const selectHasWriteFailed = state => state.storageStatus.hasWriteFailed;
