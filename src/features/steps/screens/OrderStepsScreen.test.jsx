import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  press,
  readStoredLog,
  readStoredState,
  renderApp,
} from '../../../../test/support/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) }));

// Like the native pager, it mounts every page and hides none.
const Pager = ({ children }) => children;

async function openSteps() {
  const services = await renderApp({ views: { Pager } });
  await press('Learn');
  await press('Order steps');
  return services;
}

test('a page off screen is mounted but hidden from screen readers', async () => {
  await openSteps();

  expect(screen.getByText('Handling noise', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText('Handling noise')).toBeNull();
});

test('time is logged to the course that was showing', async () => {
  const services = await openSteps();
  await advanceTime(40_000);
  await press('Meeting');
  await advanceTime(25_000);
  await press('Back');

  expect(await readStoredLog(services, 'sessions', '2027-01')).toMatchObject([
    { skillId: 'steps', course: 'appointment', seconds: 40 },
    { skillId: 'steps', course: 'meeting', seconds: 25 },
  ]);
});

test('the drill is finished on reaching the last step', async () => {
  const services = await openSteps();
  for (let count = 0; count < 3; count += 1) await press('Next');
  expect((await readStoredState(services)).finishedDrillDates).toEqual({});

  await press('Next');
  expect((await readStoredState(services)).finishedDrillDates).toHaveProperty('2027-01-08');
});

test('switching from the sixth meeting step shows the first appointment step', async () => {
  await openSteps();
  await press('Meeting');
  for (let count = 0; count < 5; count += 1) await press('Next');
  await press('Appointment');

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});
