import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildFlow } from '../../../../test/support/practiceActions';
import {
  advanceTime,
  changeAppState,
  press,
  readStoredLog,
  readStoredState,
  renderApp,
} from '../../../../test/support/renderApp';
import { saveObjection } from '../../../stores/objections';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) }));

const createObjection = (customerLine, reply) => saveObjection({ phase: 1, customerLine, reply });
const readRounds = services => readStoredLog(services, 'rounds', '2027-01');

async function openComeback(actions) {
  const services = await renderApp({ actions });
  await press('Learn');
  await press('Quick comeback');
  return services;
}

async function startSession() {
  const services = await openComeback([buildFlow()]);
  await press('Start');
  return services;
}

test('a round that times out is recorded once, at 3,000 ms, as missed', async () => {
  const services = await startSession();
  await advanceTime(2999);
  expect(await readRounds(services)).toEqual([]);

  await advanceTime(1);
  expect(await readRounds(services)).toMatchObject([{ recalled: false, responseMs: 3000 }]);
});

test('the next round does not start without a tap', async () => {
  const services = await startSession();
  await advanceTime(20_000);

  expect(await readRounds(services)).toHaveLength(1);
});

test('a round is void when the app goes to the background', async () => {
  const services = await startSession();
  await changeAppState('background');
  await advanceTime(10_000);
  await changeAppState('active');
  await advanceTime(10_000);

  expect(screen.getByText('Round cancelled')).toBeVisible();
  expect(await readRounds(services)).toEqual([]);
});

test('a corrected round is stored as a single miss', async () => {
  const services = await startSession();
  await press('Recalled');
  await press('Missed');

  expect(await readRounds(services)).toMatchObject([{ recalled: false }]);
});

test('the verdict is announced', async () => {
  await startSession();
  await advanceTime(1200);
  await press('Recalled');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Recalled in 1.2 s');
});

test('a flow of the other course is not drilled', async () => {
  await openComeback([buildFlow({ course: 'meeting' })]);

  expect(screen.getByText('No complete flows yet')).toBeVisible();
  expect(screen.queryByLabelText('Start')).toBeNull();
});

test('one answered objection is not enough to start', async () => {
  await openComeback([createObjection('No budget', 'When is it set?'), createObjection('No', '')]);

  expect(screen.queryByLabelText('Start')).toBeNull();
});

test('two answered objections add Start to the empty state', async () => {
  await openComeback([
    createObjection('No budget', 'When is it set?'),
    createObjection('No', 'Why?'),
  ]);

  expect(screen.getByText('No complete flows yet')).toBeVisible();
  expect(screen.getByLabelText('Start')).toBeVisible();
});

test('time in the background is not logged as study', async () => {
  const services = await startSession();
  await advanceTime(40_000);
  await changeAppState('background');
  await advanceTime(600_000);
  await changeAppState('active');
  await advanceTime(25_000);
  await press('Back');

  const { dailyTotals } = await readStoredState(services);
  expect(dailyTotals['2027-01-08'].secondsBySkill).toEqual({ comeback: 65 });
});

test("a session opened from Home times its first round from the objection's appearance", async () => {
  const services = await renderApp({ actions: [buildFlow()] });
  await press(/Start 10 rounds/);
  await advanceTime(900);
  await advanceTime(500);
  await press('Recalled');

  expect(await readRounds(services)).toMatchObject([{ responseMs: 500 }]);
});

test('a clock that jumps forward is not logged as study', async () => {
  const services = await startSession();
  jest.setSystemTime(new Date(2027, 0, 8, 15));
  await press('Back');

  expect(await readStoredLog(services, 'sessions', '2027-01')).toEqual([]);
});
