import { createSlice, nanoid } from '@reduxjs/toolkit';
import { isBookId } from '../content/industries';
import {
  excludeInterval,
  IDLE_TIMER,
  listTimeToLog,
  pauseTimer,
  startTimer,
} from '../domain/bookTimer';
import { createSession } from '../domain/studyTime';
import { markDrillFinished } from './finishedDrillDates';
import { drillTimeLogged, sessionsChanged } from './sessions';

export const bookTimerSlice = createSlice({
  name: 'bookTimer',
  initialState: IDLE_TIMER,
  reducers: {
    started: (timer, { payload }) => startTimer(timer, payload.bookId, payload.timestamp),
    paused: (timer, { payload: timestamp }) => pauseTimer(timer, timestamp),
    cleared: () => IDLE_TIMER,
  },
  extraReducers: builder => {
    builder.addCase(drillTimeLogged, (timer, { payload }) =>
      excludeInterval(timer, payload.startTimestamp, payload.endTimestamp),
    );
  },
});

const { started: bookTimerStarted, paused: bookTimerPaused } = bookTimerSlice.actions;

export const { cleared: bookTimerCleared } = bookTimerSlice.actions;

export const selectBookTimer = state => state.bookTimer;

/** The book whose timer is running or paused, or null. A book no longer bundled counts as none. */
export function selectTimedBookId(state) {
  const { bookId } = selectBookTimer(state);
  return bookId !== null && isBookId(bookId) ? bookId : null;
}

/** Starts or resumes the timer of `bookId`. Returns false if another book holds the timer. */
export function startBookTimer(bookId) {
  return (dispatch, getState) => {
    const timedBookId = selectTimedBookId(getState());
    if (timedBookId !== null && timedBookId !== bookId) return false;
    dispatch(bookTimerStarted({ bookId, timestamp: Date.now() }));
    return true;
  };
}

export function pauseBookTimer() {
  return bookTimerPaused(Date.now());
}

/** Logs the timer's time, or its first `maxSeconds`, and clears it in the same transaction. */
export function finishBookTimer(maxSeconds) {
  return (dispatch, getState) => {
    const timer = selectBookTimer(getState());
    const sessions = listTimeToLog(timer, Date.now(), maxSeconds).map(entry =>
      createSession({ ...entry, id: nanoid(), skillId: 'industry', refId: timer.bookId }),
    );
    dispatch(bookTimerCleared());
    if (sessions.length === 0) return;
    dispatch(sessionsChanged({ added: sessions }));
    dispatch(markDrillFinished());
  };
}
