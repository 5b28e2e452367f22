import { Linking } from 'react-native';

import { createSystem } from './system';

test("opens the app's page in the system settings", async () => {
  await createSystem().openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
