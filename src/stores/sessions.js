import { createSlice, nanoid } from '@reduxjs/toolkit';
import { createSession, isContinuation, splitAtMidnight } from '../domain/studyTime';
import { logChanged } from './persistence/actions';

/** Adds and removes study sessions; the daily totals follow. */
export function sessionsChanged({ removed = [], added = [] }) {
  return logChanged({ table: 'sessions', removed, added });
}

/** Holds the session that further drill time may extend. It is not stored. */
export const studyClockSlice = createSlice({
  name: 'studyClock',
  initialState: { latestSession: null },
  reducers: {
    drillTimeLogged(state, { payload }) {
      state.latestSession = payload.latestSession;
    },
  },
  extraReducers: builder => {
    builder.addCase(logChanged, (state, { payload: { removed } }) => {
      if (removed.some(({ id }) => id === state.latestSession?.id)) state.latestSession = null;
    });
  },
});

/** Payload: `{ startTimestamp, endTimestamp, latestSession }`. */
export const { drillTimeLogged } = studyClockSlice.actions;

/** Logs an interval spent in the drill `{ skillId, refId, course }`, split at local midnight. */
export function logDrillTime(drill, startTimestamp, endTimestamp) {
  return (dispatch, getState) => {
    let { latestSession } = getState().studyClock;
    for (const { date, startedAt, durationMs } of splitAtMidnight(startTimestamp, endTimestamp)) {
      const seconds = Math.round(durationMs / 1000);
      if (seconds === 0) continue;
      const session = createSession({ ...drill, id: nanoid(), date, startedAt, seconds });
      if (latestSession && isContinuation(latestSession, session)) {
        const extended = createSession({
          ...latestSession,
          seconds: latestSession.seconds + seconds,
        });
        dispatch(sessionsChanged({ removed: [latestSession], added: [extended] }));
        latestSession = extended;
      } else {
        dispatch(sessionsChanged({ added: [session] }));
        latestSession = session;
      }
    }
    dispatch(drillTimeLogged({ startTimestamp, endTimestamp, latestSession }));
  };
}
