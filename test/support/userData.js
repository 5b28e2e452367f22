// "User data" is what a backup must carry: the preferences, the book timer and every table by id.
import { PREFERENCE_NAMES } from '../../src/domain/backup/recordParsers';
import { COLLECTION_NAMES, LOG_NAMES } from '../../src/stores/persistence/format';

const pickFields = (object, names) => Object.fromEntries(names.map(name => [name, object[name]]));

/** Returns the user data of a Redux `state`, which lacks the logs. */
export function selectUserData(state) {
  return {
    settings: pickFields(state.settings, PREFERENCE_NAMES),
    ...pickFields(state, ['bookTimer', ...COLLECTION_NAMES]),
  };
}

export function readUserData(store) {
  return store.dispatch(async (dispatch, getState, { persistor }) => {
    const data = selectUserData(getState());
    for (const table of LOG_NAMES) {
      data[table] = {};
      for (const month of persistor.listLogMonths(table)) {
        for (const record of await persistor.readLogMonth(table, month)) {
          if (data[table][record.id]) throw new Error(`${table} holds id ${record.id} twice`);
          data[table][record.id] = record;
        }
      }
    }
    return data;
  });
}

/** Returns `text` in the form of a result of `files.pickTextFile`. */
export function createPickedFile(text, overrides) {
  return {
    name: 'backup.json',
    size: Buffer.byteLength(text),
    readText: async () => text,
    ...overrides,
  };
}
