import { screen } from '@testing-library/react-native';
import {
  press,
  readStoredLog,
  readStoredState,
  renderApp,
  typeText,
} from '../../../../test/support/renderApp';
import { buildSession } from '../../../../test/support/studyRecords';
import { sessionsChanged } from '../../../stores/sessions';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00') }));

const logSession = fields =>
  sessionsChanged({ added: [buildSession({ date: '2027-01-08', ...fields })] });

async function openLog(actions) {
  const services = await renderApp({ actions });
  await press('Study log');
  return services;
}

test.each([
  ['Minutes', 'a while', 'Enter whole minutes, such as 45.'],
  ['Minutes', '0', 'Enter from 1 to 1,440 minutes.'],
  ['Minutes', '1441', 'Enter from 1 to 1,440 minutes.'],
  ['Date', '2027-01-09', 'Choose a date from the year 2000 up to today.'],
])('%s "%s" is refused', async (label, text, expectedMessage) => {
  await openLog();
  await press('Add study');
  await typeText('Minutes', '30');
  await typeText(label, text);
  await press('Save');

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('a session under a minute can change its skill and keep its seconds', async () => {
  const services = await openLog([logSession({ seconds: 40 })]);
  await press('Order steps, 40 s');
  await press('Quick comeback');
  await press('Save');

  expect(await readStoredLog(services, 'sessions', '2027-01')).toMatchObject([
    { skillId: 'comeback', seconds: 40 },
  ]);
});

describe('after a session moves to another month', () => {
  async function moveSession() {
    const services = await openLog([logSession()]);
    await press('Order steps, 1 min');
    await typeText('Date', '2026-12-31');
    await press('Save');
    return services;
  }

  test('nothing of it stays on the old date', async () => {
    const services = await moveSession();

    expect(await readStoredLog(services, 'sessions', '2027-01')).toEqual([]);
    expect(Object.keys((await readStoredState(services)).dailyTotals)).toEqual(['2026-12-31']);
  });

  test('the log shows that month', async () => {
    await moveSession();

    expect(screen.getByText('December 2026')).toBeVisible();
    expect(screen.getByText('1 min in 1 session')).toBeVisible();
  });
});

test('the previous month skips months without study', async () => {
  await openLog([logSession({ date: '2026-09-15' })]);
  await press('Previous month');

  expect(screen.getByText('September 2026')).toBeVisible();
});

test('a month that cannot be read offers a retry', async () => {
  const { storage } = await renderApp({ actions: [logSession()] });
  jest.spyOn(storage, 'getMany').mockRejectedValueOnce(new Error('read failed'));
  await press('Study log');
  expect(screen.getByText("Couldn't read this month")).toBeVisible();

  await press('Retry');
  expect(screen.getByText('1 min in 1 session')).toBeVisible();
});
