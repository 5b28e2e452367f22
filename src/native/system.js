import { Linking } from 'react-native';

export function createSystem() {
  return { openSettings: () => Linking.openSettings() };
}
