import { createFakeBackend } from '../../dev/fakeBackend';
import { createMemoryStorage } from './createMemoryStorage';

function createKeychain() {
  let token = null;
  return {
    getToken: jest.fn(async () => token),
    setToken: jest.fn(async newToken => {
      token = newToken;
    }),
    clearToken: jest.fn(async () => {
      token = null;
    }),
  };
}

/** Speech that keeps speaking until the test calls `finishUtterance`. */
function createSpeech() {
  let settle = null;
  return {
    speak: jest.fn(
      () =>
        new Promise(resolve => {
          settle = resolve;
        }),
    ),
    stop: jest.fn(() => settle?.('cancelled')),
    finishUtterance: () => settle('finished'),
  };
}

/** Returns device services made of Jest mocks that succeed. */
export function createTestServices(overrides = {}) {
  return {
    storage: createMemoryStorage(),
    keychain: createKeychain(),
    speech: createSpeech(),
    backend: createFakeBackend(),
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    haptics: { trigger: jest.fn() },
    locale: { getLanguageCodes: jest.fn(() => ['en']) },
    system: { openSettings: jest.fn(async () => {}) },
    camera: { requestPermission: jest.fn(async () => 'granted') },
    photos: {
      pickImage: jest.fn(async () => ({ status: 'cancelled' })),
      discardImage: jest.fn(async () => {}),
    },
    reminders: {
      requestPermission: jest.fn(async () => true),
      hasPermission: jest.fn(async () => true),
      replaceAll: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
      subscribeToPress: jest.fn(() => () => {}),
    },
    files: {
      shareTextFile: jest.fn(async () => 'shared'),
      pickTextFile: jest.fn(async () => null),
      clearCache: jest.fn(async () => {}),
    },
    ...overrides,
  };
}
