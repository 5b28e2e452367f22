import '@shopify/flash-list/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, TextInput, View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import App from '../../src/app/App';
import { openStore } from '../../src/stores/openStore';
import { flushWrites, readLogMonth } from '../../src/stores/persistence/actions';
import { settingsChanged } from '../../src/stores/settings';
import { createTestServices } from './createTestServices';

setUpTests();

const TEST_VIEWS = {
  Pager: ({ pageIndex, children }) => children[pageIndex],
  DatePicker: ({ accessibilityLabel, value, onChange }) => (
    <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />
  ),
  Camera: () => <View />,
};

const appStateListeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs `callback` and lets the promises and renders that it starts settle. */
export function runAndSettle(callback = () => {}) {
  return act(async () => {
    await callback();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/**
 * Renders the whole app, after onboarding and `actions` have been stored. Pass `actions: null` to
 * launch on the storage as it is. Tests that use it need `jest.useFakeTimers()`.
 */
export async function renderApp({ services = createTestServices(), views, actions = [] } = {}) {
  if (actions) {
    const store = await openStore(services);
    [settingsChanged({ onboarded: true }), ...actions].forEach(action => store.dispatch(action));
    await store.dispatch(flushWrites());
  }
  render(<App services={services} views={{ ...TEST_VIEWS, ...views }} />);
  await runAndSettle();
  return services;
}

/** Presses the last visible control whose accessible label is `name`. */
export function press(name) {
  return runAndSettle(() => {
    fireEvent.press(screen.getAllByLabelText(name).at(-1));
  });
}

export function typeText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Moves the app to 'background' or 'active'. */
export function changeAppState(state) {
  return runAndSettle(() => {
    AppState.currentState = state;
    [...appStateListeners].forEach(listener => listener(state));
  });
}

/** Returns the state that a relaunch would read from the storage of `services`. */
export async function readStoredState(services) {
  return (await openStore(services)).getState();
}

export async function readStoredLog(services, table, month) {
  return (await openStore(services)).dispatch(readLogMonth(table, month));
}
