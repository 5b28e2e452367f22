import '../../test/native/mockDeviceLibraries';

import { trigger } from 'react-native-haptic-feedback';

import { createHaptics } from './haptics';

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])("maps %s to the library's %s", (type, expectedType) => {
  createHaptics().trigger(type);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});
