import { STORAGE_DUMP_APP_ID } from '../../domain/backup/format';
import { parseStorageKey } from './format';

// The text may be damaged, so it is edited without being parsed.
function removeVerification(text) {
  return text
    .replace(/"authUid":"[^"]*"?/, '"authUid":null')
    .replace('"verifiedPhone":true', '"verifiedPhone":false');
}

/** Returns the stored values, unparsed and without verification or a pending deletion, as JSON. */
export async function dumpStorage(storage) {
  const keys = (await storage.getAllKeys()).filter(key => parseStorageKey(key).name !== 'account');
  const values = {};
  const unreadableKeys = [];
  // One key at a time, so that an unreadable value does not lose the others.
  for (const key of keys) {
    try {
      const { [key]: text } = await storage.getMany([key]);
      values[key] = removeVerification(text);
    } catch {
      unreadableKeys.push(key);
    }
  }
  return JSON.stringify({ app: STORAGE_DUMP_APP_ID, values, unreadableKeys });
}
