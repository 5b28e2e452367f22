import { enterCode, openSetting, requestDeletion, sendCode } from '../support/accountDriver';
import { expect, test } from '../support/browserTest';

test.beforeEach(({ server }) => server.query('DELETE FROM accounts'));

async function verifyNumber(app, server, phone) {
  await openSetting(app, 'verification');
  await sendCode(app, phone);
  await app.getField('Code').waitFor();
  await enterCode(app, server.sentMessages.at(-1).code);
  await app.tap('Done');
}

async function listUids(server) {
  return (await server.query('SELECT uid FROM accounts')).map(row => row.uid);
}

function readBrowserKeys(page, databaseName) {
  return page.evaluate(async name => {
    const getResult = request =>
      new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open(name));
    return getResult(database.transaction('keyval').objectStore('keyval').getAllKeys());
  }, databaseName);
}

test('a deletion made offline empties the server and the device at the next launch', async ({
  app,
  page,
  server,
}) => {
  await app.open({ server });
  await app.tap('Add objection');
  await app.fill('Objection', 'No budget');
  await app.tap('Save');
  await verifyNumber(app, server, '090-1234-5678');

  await app.setOffline(true);
  await requestDeletion(app);
  await expect(app.getText(/Account deletion is pending/)).toBeVisible();
  expect(await listUids(server)).toHaveLength(1);
  expect(await readBrowserKeys(page, 'urigeiko-keychain')).toEqual(['token']);

  await app.setOffline(false);
  await app.load({ server });
  await expect(app.getControl('Get started')).toBeVisible();
  expect(await listUids(server)).toEqual([]);
  await expect.poll(() => readBrowserKeys(page, 'urigeiko')).toEqual(['manifest']);
  await expect.poll(() => readBrowserKeys(page, 'urigeiko-keychain')).toEqual([]);
});

test('a number has one account however it is typed', async ({ app, server }) => {
  // Each sample has a store of its own, like another phone.
  await app.open({ server });
  await verifyNumber(app, server, '090-2345-6789');
  await app.open({ server, sample: 'demo' });
  await verifyNumber(app, server, '+81 90 2345 6789');
  await app.open({ server, sample: 'longest' });
  await verifyNumber(app, server, '０９０２３４５６７８９');

  expect(await listUids(server)).toHaveLength(1);
});

test('a number gets a new uid after a deletion', async ({ app, server }) => {
  await app.open({ server });
  await verifyNumber(app, server, '090-3456-7890');
  const [firstUid] = await listUids(server);
  await requestDeletion(app);
  await app.tap('Get started');
  await verifyNumber(app, server, '090-3456-7890');

  expect(await listUids(server)).toEqual([expect.not.stringContaining(firstUid)]);
});

test('a code typed in full-width digits is accepted after a wrong one', async ({ app, server }) => {
  await app.open({ server });
  await openSetting(app, 'verification');
  await sendCode(app, '090-4567-8901');
  await app.getField('Code').waitFor();
  const { code } = server.sentMessages.at(-1);
  await enterCode(app, code === '000000' ? '111111' : '000000');
  await expect(app.getText(/^Wrong code/)).toBeVisible();

  await enterCode(
    app,
    code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
  );
  await expect(app.getText('Your number is verified')).toBeVisible();
});
