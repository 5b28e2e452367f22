import storedValues from '../../../test/fixtures/format-1-store.json';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage';
import { dumpStorage } from './dumpStorage';

test('a dump holds no verification and no pending deletion', async () => {
  const { values } = JSON.parse(await dumpStorage(createMemoryStorage(storedValues)));

  expect(JSON.parse(values['1/settings'])).toMatchObject({ verifiedPhone: false, authUid: null });
  expect(values['1/account']).toBeUndefined();
});

test('an unreadable value is listed and does not lose the others', async () => {
  const storage = createMemoryStorage({ manifest: '{}', '1/goals/all/0': '[]' });
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));

  expect(JSON.parse(await dumpStorage(storage))).toMatchObject({
    values: { '1/goals/all/0': '[]' },
    unreadableKeys: ['manifest'],
  });
});
