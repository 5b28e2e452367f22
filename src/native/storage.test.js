import '../../test/native/mockDeviceLibraries';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

const database = createAsyncStorage('urigeiko');
const storage = createStorage();

beforeEach(() => database.clear());

test('writes all entries to the named database in one call', async () => {
  const setMany = jest.spyOn(database, 'setMany');

  await storage.setMany({ goals: '[]', settings: '{}' });

  expect(setMany.mock.calls).toEqual([[{ goals: '[]', settings: '{}' }]]);
});

test('reads null for a missing key', async () => {
  await storage.setMany({ goals: '[]' });

  expect(await storage.getMany(['goals', 'flows'])).toEqual({ goals: '[]', flows: null });
});

test('removes only the given keys', async () => {
  await storage.setMany({ goals: '[]', settings: '{}' });

  await storage.removeMany(['goals']);

  expect(await storage.getAllKeys()).toEqual(['settings']);
});

describe('with 2,000 keys', () => {
  const keys = Array.from({ length: 2000 }, (_, index) => `chunk-${index}`);

  test.each(['getMany', 'removeMany'])("%s stays within SQLite's variable limit", async method => {
    const query = jest.spyOn(database, method);

    await storage[method](keys);

    expect(query.mock.calls.map(([batch]) => batch.length)).toEqual([999, 999, 2]);
  });

  test('getMany merges the batches', async () => {
    expect(Object.keys(await storage.getMany(keys))).toEqual(keys);
  });
});
