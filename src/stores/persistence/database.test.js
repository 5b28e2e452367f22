import storedValues from '../../../test/fixtures/format-1-store.json';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage';
import { createDatabase } from './database';
import { readSnapshot } from './readSnapshot';

test('a record is stored beside a damaged log chunk, which stays as it is', async () => {
  const storage = createMemoryStorage({ ...storedValues, '1/rounds/2027-01/0': '[{' });
  const database = createDatabase(storage, (await readSnapshot(storage)).layout);
  const record = { id: 'round-4', date: '2027-01-09' };
  await database.commit({ documents: {}, changes: [{ table: 'rounds', type: 'insert', record }] });

  expect(storage.writes).toEqual([{ '1/rounds/2027-01/1': JSON.stringify([record]) }]);
});

test('values left by a failed replacement do not become part of the next one', async () => {
  const storage = createMemoryStorage({ ...storedValues, '2/goals/all/0': '[{"id":"stale"}]' });
  const database = createDatabase(storage, (await readSnapshot(storage)).layout);
  await database.replaceAll({ documents: {}, tables: {} });

  expect((await readSnapshot(storage)).state.goals).toEqual({});
});
