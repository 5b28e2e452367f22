// The thunks that delete resolve to 'erased', or else to the status at which the deletion stopped.
import { API_ERROR_CODES } from '../api';
import { deletionCancelled, deletionStatusChanged, selectPendingDeletion } from './account';
import { selectSettings, settingsChanged } from './settings';

/** Resolves to null if the token is missing or unreadable. Neither proves a deletion. */
function readToken(keychain) {
  return keychain.getToken().catch(() => null);
}

/** Resolves to 'deleted', 'unauthorized' or 'serverFailed'. */
async function deleteServerAccount({ keychain, backend }) {
  const token = await readToken(keychain);
  if (token === null) return 'unauthorized';
  try {
    await backend.deleteAccount(token);
    return 'deleted';
  } catch (error) {
    return error.code === API_ERROR_CODES.invalidToken ? 'unauthorized' : 'serverFailed';
  }
}

function suspendDeletion(status) {
  return (dispatch, getState) => {
    if (selectPendingDeletion(getState())) dispatch(deletionStatusChanged(status));
    return status;
  };
}

/** Wipes storage, which returns the app to onboarding. clearDeviceServices follows from there. */
export function eraseDevice() {
  return async (dispatch, getState, { persistor }) => {
    try {
      await persistor.eraseAll();
      return 'erased';
    } catch {
      return dispatch(suspendDeletion('storageFailed'));
    }
  };
}

/** Stores the deletion as pending, deletes the server account and then wipes the device. */
export function attemptDeletion() {
  return async (dispatch, getState, { services, persistor }) => {
    dispatch(deletionStatusChanged('running'));
    if (!(await persistor.flush())) return dispatch(suspendDeletion('storageFailed'));

    const serverResult = await deleteServerAccount(services);
    if (serverResult !== 'deleted') return dispatch(suspendDeletion(serverResult));

    // Waits for a restore in progress, whose records are new data too.
    await persistor.flush();
    const { hasNewData } = selectPendingDeletion(getState());
    return dispatch(hasNewData ? suspendDeletion('needsConfirmation') : eraseDevice());
  };
}

export function deleteAccount() {
  return async (dispatch, getState, { services }) => {
    // The keychain has a token without `verifiedPhone` if the app was killed between the two writes.
    const hasServerAccount =
      selectSettings(getState()).verifiedPhone || (await readToken(services.keychain)) !== null;
    return dispatch(hasServerAccount ? attemptDeletion() : eraseDevice());
  };
}

/** Ends a deletion that the server has confirmed, keeping the device's data. */
export function keepDeviceData() {
  return async (dispatch, getState, { services, persistor }) => {
    dispatch(deletionCancelled());
    dispatch(settingsChanged({ verifiedPhone: false, authUid: null }));
    // Until that is stored, a relaunch retries the deletion and needs the token. If the keychain
    // fails, it is left with the token of a deleted account, which grants nothing.
    if (await persistor.flush()) await Promise.allSettled([services.keychain.clearToken()]);
  };
}

/** A failure needs no handling, since every launch tries again. */
export function clearCachedFiles() {
  return (dispatch, getState, { services }) => Promise.allSettled([services.files.clearCache()]);
}

/** Clears the token, reminders and cached files. A failure of one does not stop the others. */
export function clearDeviceServices() {
  return (dispatch, getState, { services: { keychain, reminders, files } }) =>
    Promise.allSettled([keychain.clearToken(), reminders.cancelAll(), files.clearCache()]);
}
