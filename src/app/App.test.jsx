import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../test/support/createMemoryStorage';
import { createTestServices } from '../../test/support/createTestServices';
import { buildFlow } from '../../test/support/practiceActions';
import {
  advanceTime,
  changeAppState,
  press,
  readStoredState,
  renderApp,
  typeText,
} from '../../test/support/renderApp';
import { parseBackup } from '../domain/backup/parseBackup';

beforeEach(() => jest.useFakeTimers());

describe('onboarding', () => {
  test('stores the birth year and the course', async () => {
    const services = await renderApp({ actions: null });
    await typeText('Birth year', '１９９５');
    await press('Meeting');
    await press('Get started');

    const { settings } = await readStoredState(services);
    expect(settings).toMatchObject({ onboarded: true, birthYear: 1995, course: 'meeting' });
  });

  test('follows a device language that changed in the background', async () => {
    const services = await renderApp({ actions: null });
    await changeAppState('background');
    services.locale.getLanguageCodes.mockReturnValue(['ja']);
    await changeAppState('active');

    expect(screen.getByLabelText('はじめる')).toBeVisible();
  });
});

describe('a failed launch', () => {
  const createServicesWith = values => createTestServices({ storage: createMemoryStorage(values) });

  test('can be retried after a read error', async () => {
    const services = createTestServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await renderApp({ services, actions: null });
    expect(screen.getByText("Couldn't read your data")).toBeVisible();

    await press('Retry');
    expect(screen.getByLabelText('Get started')).toBeVisible();
  });

  test('names a newer format', async () => {
    await renderApp({
      services: createServicesWith({ manifest: '{"formatVersion":2}' }),
      actions: null,
    });

    expect(screen.getByText('Update Urigeiko')).toBeVisible();
  });

  test('leaves the keychain alone', async () => {
    const services = await renderApp({
      services: createServicesWith({ manifest: '{' }),
      actions: null,
    });

    expect(services.keychain.clearToken).not.toHaveBeenCalled();
  });

  test('exports the stored values without the account uid', async () => {
    const services = createServicesWith({ manifest: '{', '1/settings': '{"authUid":"secret"}' });
    await renderApp({ services, actions: null });
    await press('Export stored data');

    const [{ content }] = services.files.shareTextFile.mock.lastCall;
    expect(JSON.parse(content).values).toEqual({ manifest: '{', '1/settings': '{"authUid":null}' });
  });
});

test('a failed write shows the banner instead of "Saved"', async () => {
  const services = await renderApp();
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('disk full'));
  await press('Add objection');
  await typeText('Objection', 'No budget');
  await press('Save');

  expect(screen.getByText(/Couldn't save to this device/)).toBeVisible();
  expect(screen.queryByText('Saved')).toBeNull();
});

async function causeRenderError() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp({ actions: [buildFlow()] });
  services.keepAwake.activate.mockImplementation(() => {
    throw new Error('native module missing');
  });
  await press('Learn');
  await press('Situation practice');
  await press('Read aloud');
  consoleError.mockRestore();
  return services;
}

test('the export after a render error is a backup that can be restored', async () => {
  const services = await causeRenderError();
  await press('Export stored data');
  await advanceTime(1000);

  const [{ content }] = services.files.shareTextFile.mock.lastCall;
  expect((await parseBackup(content)).tables.flows).toHaveLength(1);
});

test('a render error shows a recovery screen that leads back to the app', async () => {
  await causeRenderError();
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await press('Retry');
  expect(screen.getByLabelText('Learn')).toBeVisible();
});

test('a launch clears the files that an interrupted scan left, and keeps the token', async () => {
  const services = await renderApp();

  expect(services.files.clearCache).toHaveBeenCalledTimes(1);
  expect(services.keychain.clearToken).not.toHaveBeenCalled();
});
