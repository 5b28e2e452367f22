import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.urigeiko.session';
const ACCOUNT_NAME = 'token';

export function createKeychain() {
  return {
    /** Resolves with null when no token is stored. A failed read rejects. */
    async getToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async setToken(token) {
      const result = await setGenericPassword(ACCOUNT_NAME, token, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain did not store the token for service ${SERVICE}`);
      }
    },

    async clearToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
