import '../../test/native/mockDeviceLibraries';

import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { createKeepAwake } from './keepAwake';

test('activate disables the screen timeout', () => {
  createKeepAwake().activate();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('deactivate restores the screen timeout', () => {
  createKeepAwake().deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
