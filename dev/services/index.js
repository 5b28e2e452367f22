import { createCamera } from './camera';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createKeychain } from './keychain';
import { createLocale } from './locale';
import { createPhotos } from './photos';
import { createReminders } from './reminders';
import { createSpeech } from './speech';
import { createStorage } from './storage';
import { createSystem } from './system';

/**
 * Browser implementations of the device services in src/native.
 * Each `storeName` has its own storage and its own token.
 */
export function createBrowserServices({ storeName }) {
  return {
    camera: createCamera(),
    files: createFiles(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    keychain: createKeychain(storeName),
    locale: createLocale(),
    photos: createPhotos(),
    reminders: createReminders(),
    speech: createSpeech(),
    storage: createStorage(storeName),
    system: createSystem(),
  };
}
