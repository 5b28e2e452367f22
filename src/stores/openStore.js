import { configureStore } from '@reduxjs/toolkit';
import { createDatabase } from './persistence/database';
import { createPersistor } from './persistence/persistor';
import { readSnapshot } from './persistence/readSnapshot';
import { rootReducer } from './rootReducer';

/**
 * Reads the stored data into a Redux store whose thunks receive `{ services, persistor }`.
 * Rejects, having written nothing, if the data cannot be read.
 */
export async function openStore(services) {
  const { state, layout, hasStaleKeys } = await readSnapshot(services.storage);
  const persistor = createPersistor(createDatabase(services.storage, layout));
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: state,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, persistor } },
        // Both checks traverse the whole state on every action, which is too slow for years of data.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persistor.middleware),
  });
  persistor.attachStore(store);
  if (hasStaleKeys) persistor.removeStaleKeys();
  return store;
}
