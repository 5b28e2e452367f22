import { Platform } from 'react-native';

const DEFAULT_PLATFORM = Platform.OS;

/** Sets Platform.OS until the end of the current test. */
export function setPlatform(platform) {
  Platform.OS = platform;
}

afterEach(() => setPlatform(DEFAULT_PLATFORM));
