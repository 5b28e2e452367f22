import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  press,
  readStoredState,
  renderApp,
  runAndSettle,
  typeText,
} from '../../test/support/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openEditorWithText(text) {
  const services = await renderApp();
  await press('Add objection');
  await typeText('Objection', text);
  return services;
}

const countObjections = async services =>
  Object.keys((await readStoredState(services)).objections).length;

test('a double tap on Save stores one record', async () => {
  const services = await openEditorWithText('No budget');
  const saveButton = screen.getByLabelText('Save');
  await runAndSettle(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(await countObjections(services)).toBe(1);
});

test('text at the limit in code points is saved', async () => {
  const services = await openEditorWithText(` ${'𠮷'.repeat(500)} `);
  await press('Save');

  expect(await countObjections(services)).toBe(1);
});

test('text over the limit is refused with its length and stays in the field', async () => {
  await openEditorWithText('あ'.repeat(501));
  await press('Save');

  expect(screen.getByText('Use at most 500 characters. This has 501.')).toBeVisible();
  expect(screen.getByLabelText('Objection')).toHaveDisplayValue('あ'.repeat(501));
});

describe("Android's back button", () => {
  const handlers = new Set();
  let platform;

  // Android calls the newest handler first and stops at one that returns true.
  const pressHardwareBack = () =>
    runAndSettle(() => [...handlers].reverse().some(handler => handler()));

  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    await openEditorWithText('No budget');
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => platform.restore());

  test('asks before discarding typed text', async () => {
    await pressHardwareBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes an open sheet and not the screen under it', async () => {
    await pressHardwareBack();
    await pressHardwareBack();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('Objection')).toHaveDisplayValue('No budget');
  });
});
