import { FAKE_SESSION } from '../../dev/fakeBackend';
import { createTestServices } from '../../test/support/createTestServices';
import { buildFlow } from '../../test/support/practiceActions';
import { API_ERROR_CODES, ApiError } from '../api';
import { selectPendingDeletion } from './account';
import { attemptDeletion, deleteAccount, eraseDevice } from './accountDeletion';
import { startBookTimer } from './bookTimer';
import { selectFlows } from './flows';
import { openStore } from './openStore';
import { flushWrites } from './persistence/actions';
import { logDrillTime } from './sessions';
import { settingsChanged } from './settings';
import { saveVerification } from './verification';

let services;
let store;
let serverDeletion;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) });
  services = createTestServices();
  serverDeletion = jest.spyOn(services.backend, 'deleteAccount');
  store = await openStore(services);
  store.dispatch(buildFlow());
  await store.dispatch(saveVerification(FAKE_SESSION));
});

const logOneMinute = () => logDrillTime({ skillId: 'steps' }, Date.now() - 60_000, Date.now());
const failNextWrite = () =>
  jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

test('the deletion is in storage before the server is called', async () => {
  let storedDeletion = null;
  serverDeletion.mockImplementation(async () => {
    storedDeletion = selectPendingDeletion((await openStore(services)).getState());
  });
  await store.dispatch(deleteAccount());

  expect(storedDeletion).not.toBeNull();
});

test('the server is not called if the deletion cannot be stored', async () => {
  failNextWrite();

  expect(await store.dispatch(deleteAccount())).toBe('storageFailed');
  expect(serverDeletion).not.toHaveBeenCalled();
});

test('a retry succeeds after the reply was lost', async () => {
  serverDeletion.mockRejectedValueOnce(new ApiError(API_ERROR_CODES.timeout));
  await store.dispatch(deleteAccount());

  expect(await store.dispatch(attemptDeletion())).toBe('erased');
});

test('a token whose verification was never stored still deletes its account', async () => {
  store.dispatch(settingsChanged({ verifiedPhone: false, authUid: null }));
  await store.dispatch(deleteAccount());

  expect(serverDeletion).toHaveBeenCalledWith(FAKE_SESSION.token);
});

test.each([
  ['lost', getToken => getToken.mockResolvedValue(null)],
  ['refused', getToken => getToken.mockResolvedValue('forged')],
  ['unreadable', getToken => getToken.mockRejectedValue(new Error('keychain locked'))],
])('a token that is %s erases nothing', async (description, breakKeychain) => {
  breakKeychain(services.keychain.getToken);

  expect(await store.dispatch(deleteAccount())).toBe('unauthorized');
  expect(selectFlows(store.getState())).toHaveLength(1);
});

test.each([
  ['a new flow', 'needsConfirmation', () => buildFlow({ phase: 2 })],
  ['study time', 'needsConfirmation', logOneMinute],
  ['a started timer', 'needsConfirmation', () => startBookTimer('saas-primer')],
  ['a changed theme', 'erased', () => settingsChanged({ theme: 'dark' })],
])(
  'after %s, a retry in the next launch ends as %s',
  async (description, expected, createAction) => {
    serverDeletion.mockRejectedValueOnce(new ApiError(API_ERROR_CODES.network));
    await store.dispatch(deleteAccount());
    store.dispatch(createAction());
    await store.dispatch(flushWrites());

    expect(await (await openStore(services)).dispatch(attemptDeletion())).toBe(expected);
  },
);

test('data added while the server is answering needs another confirmation', async () => {
  serverDeletion.mockImplementation(async () => store.dispatch(buildFlow({ phase: 2 })));

  expect(await store.dispatch(deleteAccount())).toBe('needsConfirmation');
});

describe('storage ends up with only its manifest', () => {
  async function readKeysAfterRetries() {
    await jest.runOnlyPendingTimersAsync();
    return services.storage.getAllKeys();
  }

  test('when a failed write was waiting for its retry', async () => {
    failNextWrite();
    store.dispatch(logOneMinute());
    await store.dispatch(flushWrites());
    await store.dispatch(eraseDevice());

    expect(await readKeysAfterRetries()).toEqual(['manifest']);
  });

  test('when a closing drill logs its time after the wipe', async () => {
    await store.dispatch(deleteAccount());
    store.dispatch(logOneMinute());

    expect(await readKeysAfterRetries()).toEqual(['manifest']);
  });

  test('when the first removal of the old values fails', async () => {
    jest.spyOn(services.storage, 'removeMany').mockRejectedValueOnce(new Error('I/O error'));
    await store.dispatch(deleteAccount());

    expect(await readKeysAfterRetries()).toEqual(['manifest']);
  });
});
