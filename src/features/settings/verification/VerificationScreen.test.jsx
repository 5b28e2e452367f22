import { screen } from '@testing-library/react-native';
import { FAKE_SESSION, TEST_LOGIN } from '../../../../dev/fakeBackend';
import {
  advanceTime,
  changeAppState,
  press,
  readStoredState,
  renderApp,
  typeText,
} from '../../../../test/support/renderApp';
import { ApiError } from '../../../api';

const RETRY_MESSAGE = "Couldn't reach the server. Check your connection and try again.";

let services;
let requestCode;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderApp();
  requestCode = jest.spyOn(services.backend, 'requestCode');
  await press('Settings');
  await press('SMS verification');
  await typeText('Phone number', TEST_LOGIN.phone);
});

async function verifyWithCode(code) {
  await press('Send code');
  await typeText('Code', code);
  await press('Verify');
}

test('the right code stores the uid, and the token in the keychain only', async () => {
  await verifyWithCode(TEST_LOGIN.code);

  expect((await readStoredState(services)).settings).toMatchObject({
    verifiedPhone: true,
    authUid: FAKE_SESSION.uid,
  });
  expect(await services.keychain.getToken()).toBe(FAKE_SESSION.token);
  expect([...services.storage.values.values()].join()).not.toContain(FAKE_SESSION.token);
});

test('a wrong code has its own message', async () => {
  await verifyWithCode('000000');

  expect(screen.getByText('Wrong code. Check the latest message.')).toBeVisible();
  expect(screen.queryByText(RETRY_MESSAGE)).toBeNull();
});

test('a keychain failure leaves the device unverified and says so', async () => {
  services.keychain.setToken.mockRejectedValue(new Error('keychain locked'));
  await verifyWithCode(TEST_LOGIN.code);

  expect(screen.getByText(/couldn't store your verification/)).toBeVisible();
  expect((await readStoredState(services)).settings.verifiedPhone).toBe(false);
});

test.each(['network', 'timeout', 'internal_error'])(
  'the error %s shows the retry message and keeps the number',
  async code => {
    requestCode.mockRejectedValue(new ApiError(code));
    await press('Send code');

    expect(screen.getByText(RETRY_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(TEST_LOGIN.phone);
  },
);

test.each([
  [42, 'Wait 1 minute before'],
  [1500, 'Wait 25 minutes before'],
  [80_000, 'Wait 23 hours before'],
])('a limit that lasts %i seconds says "%s"', async (retryAfterSeconds, expected) => {
  requestCode.mockRejectedValue(new ApiError('rate_limited', { retryAfterSeconds }));
  await press('Send code');

  expect(screen.getByText(expected, { exact: false })).toBeVisible();
});

test('an earlier code can be entered while a limit lasts', async () => {
  requestCode.mockRejectedValue(new ApiError('rate_limited', { retryAfterSeconds: 30 }));
  await press('Send code');
  await press('I already have a code');
  await typeText('Code', TEST_LOGIN.code);
  await press('Verify');

  expect(screen.getByText('Your number is verified')).toBeVisible();
});

test('the code field accepts autofill from the message', async () => {
  await press('Send code');

  expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
});

test('a code can be sent again when the countdown ends', async () => {
  await press('Send code');
  await advanceTime(59_000);
  expect(screen.getByText('Resend in 1 s')).toBeVisible();

  await advanceTime(1000);
  await press('Resend code');
  expect(requestCode).toHaveBeenCalledTimes(2);
});

test('the countdown includes time in the background, where timers do not run', async () => {
  await press('Send code');
  await changeAppState('background');
  jest.setSystemTime(Date.now() + 45_000);
  await changeAppState('active');

  expect(screen.getByText('Resend in 15 s')).toBeVisible();
});
