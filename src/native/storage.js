import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const DATABASE_NAME = 'urigeiko';

// The library binds one SQL variable per key, and SQLite allows 999 on Android 11 and earlier.
const MAX_KEYS_PER_QUERY = 999;

function splitIntoBatches(keys) {
  const batches = [];
  for (let start = 0; start < keys.length; start += MAX_KEYS_PER_QUERY) {
    batches.push(keys.slice(start, start + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export function createStorage() {
  // The library's default export is its legacy store: not atomic on iOS, 6 MB at most on Android.
  const database = createAsyncStorage(DATABASE_NAME);

  return {
    getAllKeys: () => database.getAllKeys(),

    /** Resolves with the string values by key, null for a missing key. */
    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => database.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },

    /** One transaction, so it is never split: pass at most MAX_KEYS_PER_QUERY entries. */
    setMany: entries => database.setMany(entries),

    async removeMany(keys) {
      await Promise.all(splitIntoBatches(keys).map(batch => database.removeMany(batch)));
    },
  };
}
