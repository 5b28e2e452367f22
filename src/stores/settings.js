import { createSlice } from '@reduxjs/toolkit';

export const DEFAULT_SETTINGS = {
  onboarded: false,
  course: 'appointment',
  birthYear: null,
  peerCompare: false,
  verifiedPhone: false,
  authUid: null,
  language: 'system',
  theme: 'system',
  currency: 'JPY',
  hideAmounts: false,
  dailyReminder: false,
  dailyReminderTime: '08:00',
  weeklyReminder: false,
  playerAutoPlay: true,
  playerLoop: false,
  playerHandsFree: false,
  playerSpeed: 1,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectSettings = state => state.settings;
export const selectCourse = state => state.settings.course;
