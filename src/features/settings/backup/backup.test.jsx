import { screen } from '@testing-library/react-native';
import { BACKUP_TEXT, changeBackupValue } from '../../../../test/support/backupFixture';
import { press, readStoredState, renderApp } from '../../../../test/support/renderApp';
import { createPickedFile } from '../../../../test/support/userData';

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await renderApp();
  await press('Settings');
});

async function chooseFile(file) {
  services.files.pickTextFile.mockResolvedValue(file);
  await press('Restore');
  await press('Choose file');
}

const createChangedFile = (path, value) => createPickedFile(changeBackupValue(path, value));

test.each([
  [
    'Salary months, record 2: “month” duplicates an earlier record.',
    createChangedFile(['salaryMonths', 1, 'month'], '2026-11'),
  ],
  [
    'Response flows, record 1: “steps.2.reply” is missing.',
    createChangedFile(['flows', 0, 'steps', 1, 'reply'], ''),
  ],
  ['Goals, record 1 is invalid.', createChangedFile(['goals', 0], 7)],
  ['“settings.theme” is invalid.', createChangedFile(['settings', 'theme'], 'sepia')],
  [/at most 100 MB/, createPickedFile('', { size: 2e8 })],
  [/couldn't be read/, createPickedFile('', { readText: () => Promise.reject(new Error('I/O')) })],
])('a refused file shows %s', async (expected, file) => {
  await chooseFile(file);

  expect(screen.getByText(expected)).toBeVisible();
});

test('closing the picker shows no error', async () => {
  await chooseFile(null);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('nothing is restored without the confirmation', async () => {
  await chooseFile(createPickedFile(BACKUP_TEXT));
  await press('Restore');
  await press('Cancel');

  expect((await readStoredState(services)).goals).toEqual({});
});

test('the screen shows progress and stays open during a restore', async () => {
  await chooseFile(createPickedFile(BACKUP_TEXT));
  jest.spyOn(services.storage, 'setMany').mockReturnValue(new Promise(() => {}));
  await press('Restore');
  await press('Replace data');
  await press('Back');

  expect(screen.getByRole('progressbar', { name: 'Restoring your data' })).toBeVisible();
});

test('a failed export says so', async () => {
  services.files.shareTextFile.mockRejectedValue(new Error('disk full'));
  await press('Export');
  await press('Export all data');

  expect(screen.getByText(/Couldn't export the file/)).toBeVisible();
});
