import '../../test/native/mockDeviceLibraries';

import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createKeychain } from './keychain';

const keychain = createKeychain();

test('reads the stored token', async () => {
  getGenericPassword.mockResolvedValue({ username: 'token', password: 'abc' });

  expect(await keychain.getToken()).toBe('abc');
});

test('reads null from an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keychain.getToken()).toBeNull();
});

test('rejects when the read fails', async () => {
  getGenericPassword.mockRejectedValue(new Error('locked'));

  await expect(keychain.getToken()).rejects.toThrow('locked');
});

test('stores the token for this device only', async () => {
  setGenericPassword.mockResolvedValue({ service: 'app.urigeiko.session' });

  await keychain.setToken('abc');

  expect(setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service: 'app.urigeiko.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the write resolves with false', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keychain.setToken('abc')).rejects.toThrow('did not store');
});

test('clears the service that holds the token', async () => {
  await keychain.clearToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.urigeiko.session' });
});
