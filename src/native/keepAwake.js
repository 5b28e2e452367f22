import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

export function createKeepAwake() {
  return { activate: activateKeepAwake, deactivate: deactivateKeepAwake };
}
