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
import { Camera } from './views/Camera';
import { DatePicker } from './views/DatePicker';
import { Pager } from './views/Pager';

export function createDeviceServices() {
  return {
    camera: createCamera(),
    files: createFiles(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    keychain: createKeychain(),
    locale: createLocale(),
    photos: createPhotos(),
    reminders: createReminders(),
    speech: createSpeech(),
    storage: createStorage(),
    system: createSystem(),
  };
}

export const deviceViews = { Camera, DatePicker, Pager };
