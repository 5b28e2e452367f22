import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

export function createStorage(storeName) {
  const store = createStore(storeName, 'keyval');

  return {
    getAllKeys: () => keys(store),

    async getMany(storageKeys) {
      const values = await getMany(storageKeys, store);
      return Object.fromEntries(storageKeys.map((key, index) => [key, values[index] ?? null]));
    },

    setMany: entries => setMany(Object.entries(entries), store),

    removeMany: storageKeys => delMany(storageKeys, store),
  };
}
