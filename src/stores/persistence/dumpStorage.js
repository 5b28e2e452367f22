const AUTH_UID_PATTERN = /"authUid":"[^"]*"?/;

/** Returns all stored values, unparsed and without the account uid, as JSON text. */
export async function dumpStorage(storage) {
  const values = {};
  const unreadableKeys = [];
  // One key at a time, so that an unreadable value does not lose the others.
  for (const key of await storage.getAllKeys()) {
    try {
      const { [key]: text } = await storage.getMany([key]);
      values[key] = text.replace(AUTH_UID_PATTERN, '"authUid":null');
    } catch {
      unreadableKeys.push(key);
    }
  }
  return JSON.stringify({ app: 'urigeiko-storage-dump', values, unreadableKeys });
}
