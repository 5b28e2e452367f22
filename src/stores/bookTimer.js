import { createSlice } from '@reduxjs/toolkit';

export const bookTimerSlice = createSlice({
  name: 'bookTimer',
  initialState: { bookId: null, runningSince: null, segments: [] },
  reducers: {},
});
