import './mockDeviceLibraries';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { getLocales } from 'react-native-localize';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [[appName, getRootComponent]] = registerComponent.mock.calls;
const Root = getRootComponent();

const database = createAsyncStorage('urigeiko');

beforeEach(async () => {
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  await database.clear();
});

test('registers the root component under the name that the native projects start', () => {
  expect(appName).toBe('Urigeiko');
});

test('shows onboarding on the first launch', async () => {
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('skips onboarding on the launch after it was completed', async () => {
  render(<Root />);
  fireEvent.press(await screen.findByRole('button', { name: 'Get started' }));
  await screen.findAllByText('Learn');
  await waitFor(async () => expect(await database.getAllKeys()).not.toHaveLength(0));
  screen.unmount();

  render(<Root />);
  await screen.findAllByText('Learn');

  expect(screen.queryByText('Get started')).not.toBeOnTheScreen();
});
