import { createStore, del, get, set } from 'idb-keyval';

const TOKEN_KEY = 'token';

export function createKeychain(storeName) {
  const store = createStore(`${storeName}-keychain`, 'keyval');

  return {
    getToken: async () => (await get(TOKEN_KEY, store)) ?? null,
    setToken: token => set(TOKEN_KEY, token, store),
    clearToken: () => del(TOKEN_KEY, store),
  };
}
