import { settingsChanged } from './settings';

/** Stores a verified session. Rejects, with nothing changed, if the keychain refuses `token`. */
export function saveVerification({ uid, token }) {
  return async (dispatch, getState, { services, persistor }) => {
    await services.keychain.setToken(token);
    dispatch(settingsChanged({ verifiedPhone: true, authUid: uid }));
    await persistor.flush();
  };
}
