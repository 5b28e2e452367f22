import { createSlice } from '@reduxjs/toolkit';
import { logChanged } from './persistence/actions';
import { COLLECTION_NAMES } from './persistence/format';

const SAVE_ACTION_TYPES = COLLECTION_NAMES.map(name => `${name}/saved`);

function isDataAddition(action) {
  if (logChanged.match(action)) return action.payload.added.length > 0;
  return SAVE_ACTION_TYPES.includes(action.type) || action.type.startsWith('bookTimer/');
}

/**
 * `pendingDeletion` is null or `{ status, hasNewData }`. `status` describes the latest attempt:
 * 'running', 'serverFailed', 'storageFailed', 'unauthorized' or, once the server account is
 * deleted but data was added since the request, 'needsConfirmation'.
 */
export const accountSlice = createSlice({
  name: 'account',
  initialState: { pendingDeletion: null },
  reducers: {
    deletionStatusChanged(state, { payload: status }) {
      state.pendingDeletion = { hasNewData: false, ...state.pendingDeletion, status };
    },
    deletionCancelled(state) {
      state.pendingDeletion = null;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isDataAddition, ({ pendingDeletion }) => {
      if (pendingDeletion) pendingDeletion.hasNewData = true;
    });
  },
});

export const { deletionStatusChanged, deletionCancelled } = accountSlice.actions;

export const selectPendingDeletion = state => state.account.pendingDeletion;

/** The status of the pending deletion, or null without one. */
export const selectDeletionStatus = state => selectPendingDeletion(state)?.status ?? null;
