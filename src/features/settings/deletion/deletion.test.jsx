import { screen } from '@testing-library/react-native';
import { FAKE_SESSION, TEST_LOGIN } from '../../../../dev/fakeBackend';
import { createTestServices } from '../../../../test/support/createTestServices';
import { buildFlow } from '../../../../test/support/practiceActions';
import { press, readStoredState, renderApp, typeText } from '../../../../test/support/renderApp';
import { deletionStatusChanged } from '../../../stores/account';
import { settingsChanged } from '../../../stores/settings';

const VERIFIED = settingsChanged({ verifiedPhone: true, authUid: FAKE_SESSION.uid });
const PENDING = deletionStatusChanged('serverFailed');

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  jest.spyOn(services.backend, 'deleteAccount');
});

const launchApp = (...actions) => renderApp({ services, actions: [buildFlow(), ...actions] });
const countStoredFlows = async () => Object.keys((await readStoredState(services)).flows).length;

async function answerDeletionQuestions(...answers) {
  for (const name of ['Settings', 'Delete account', ...answers]) await press(name);
}

async function expectErasedDevice() {
  expect(screen.getByLabelText('Get started')).toBeVisible();
  expect(await services.storage.getAllKeys()).toEqual(['manifest']);
  expect(await services.keychain.getToken()).toBeNull();
  expect(services.reminders.cancelAll).toHaveBeenCalled();
  expect(services.files.clearCache).toHaveBeenCalled();
}

describe('never verified', () => {
  beforeEach(() => launchApp());

  test('two confirmations erase the device without the network', async () => {
    await answerDeletionQuestions('Continue', 'Delete everything');

    await expectErasedDevice();
    expect(services.backend.deleteAccount).not.toHaveBeenCalled();
  });

  test('one confirmation erases nothing', async () => {
    await answerDeletionQuestions('Continue', 'Cancel');

    expect(await countStoredFlows()).toBe(1);
  });

  test('a failed wipe says so', async () => {
    jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('I/O error'));
    await answerDeletionQuestions('Continue', 'Delete everything');

    expect(screen.getByText("Couldn't erase this device. Try again.")).toBeOnTheScreen();
  });
});

describe('verified', () => {
  beforeEach(() => services.keychain.setToken(FAKE_SESSION.token));

  test('two confirmations delete the server account and erase the device', async () => {
    await launchApp(VERIFIED);
    await answerDeletionQuestions('Continue', 'Delete everything');

    expect(services.backend.deleteAccount).toHaveBeenCalledWith(FAKE_SESSION.token);
    await expectErasedDevice();
  });

  test('a pending deletion is finished at launch', async () => {
    await launchApp(VERIFIED, PENDING);

    await expectErasedDevice();
  });

  test("the banner's Retry finishes a pending deletion", async () => {
    services.backend.setMode('offline');
    await launchApp(VERIFIED, PENDING);
    services.backend.setMode('ok');
    await press('Retry');

    await expectErasedDevice();
  });

  test("the banner's Cancel withdraws a pending deletion", async () => {
    services.backend.setMode('offline');
    await launchApp(VERIFIED, PENDING);
    await press('Cancel');

    expect(screen.queryByText(/deletion is pending/)).toBeNull();
    expect((await readStoredState(services)).account.pendingDeletion).toBeNull();
  });

  test('a request in progress cannot be cancelled', async () => {
    services.backend.setMode('slow');
    await launchApp(VERIFIED, PENDING);

    expect(screen.getByLabelText('Cancel')).toBeDisabled();
  });

  test('data added since the request is erased only after another confirmation', async () => {
    await launchApp(VERIFIED, PENDING, buildFlow({ phase: 2 }));
    expect(await countStoredFlows()).toBe(2);

    await press('Erase everything');
    await expectErasedDevice();
  });

  test('keeping the newer data leaves an unverified device', async () => {
    await launchApp(VERIFIED, PENDING, buildFlow({ phase: 2 }));
    await press('Keep my data');

    expect(await countStoredFlows()).toBe(2);
    expect(await services.keychain.getToken()).toBeNull();
    expect(await readStoredState(services)).toMatchObject({
      settings: { verifiedPhone: false, authUid: null },
      account: { pendingDeletion: null },
    });
  });

  test('a first launch clears the token of an earlier installation', async () => {
    await renderApp({ services, actions: null });

    expect(await services.keychain.getToken()).toBeNull();
  });
});

describe('with the token lost', () => {
  beforeEach(() => launchApp(VERIFIED, PENDING));

  async function verifyAgain() {
    await press('Verify again');
    await typeText('Phone number', TEST_LOGIN.phone);
    await press('Send code');
    await typeText('Code', TEST_LOGIN.code);
    await press('Verify');
  }

  test('verifying again finishes the deletion', async () => {
    await verifyAgain();

    expect(services.backend.deleteAccount).toHaveBeenCalledWith(FAKE_SESSION.token);
    await expectErasedDevice();
  });

  test("another account's number deletes nothing without a question", async () => {
    jest.spyOn(services.backend, 'verifyCode').mockResolvedValue({ uid: 'other', token: 'other' });
    await verifyAgain();

    expect(screen.getByText('This is a different account')).toBeOnTheScreen();
    expect(services.backend.deleteAccount).not.toHaveBeenCalled();
  });

  test('the device alone can be erased', async () => {
    await press('Erase this device only');

    await expectErasedDevice();
    expect(services.backend.deleteAccount).not.toHaveBeenCalled();
  });
});
