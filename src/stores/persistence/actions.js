import { createAction } from '@reduxjs/toolkit';

/** Changes a log: `{ table, removed?, added? }`. An edit removes the record and adds it again. */
export const logChanged = createAction('storage/logChanged', change => ({
  payload: { removed: [], added: [], ...change },
}));

/** Resets every slice to the payload's value for it, or else to its initial state. */
export const stateReplaced = createAction('storage/stateReplaced');

/** Resolves to true once all earlier changes are stored, and to false if the write failed. */
export function flushWrites() {
  return (dispatch, getState, { persistor }) => persistor.flush();
}

/** Resolves to the records of one 'YYYY-MM' month of a log, unsaved ones included. */
export function readLogMonth(table, month) {
  return (dispatch, getState, { persistor }) => persistor.readLogMonth(table, month);
}
