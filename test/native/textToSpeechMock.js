import { NativeModules } from 'react-native';

/** The native module under react-native-tts. As on Android, equal texts share an utterance id. */
export const textToSpeech = {};
NativeModules.TextToSpeech = textToSpeech;

export function resetTextToSpeech() {
  Object.assign(textToSpeech, {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitStatus: jest.fn(async () => 'success'),
    setDefaultLanguage: jest.fn(async () => 'success'),
    setDefaultPitch: jest.fn(async () => 'success'),
    setDefaultRate: jest.fn(async () => 'success'),
    setIgnoreSilentSwitch: jest.fn(async () => 'success'),
    speak: jest.fn(async text => `id:${text}`),
    stop: jest.fn(async () => true),
  });
}

resetTextToSpeech();
