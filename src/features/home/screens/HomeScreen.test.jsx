/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import { advanceTime, changeAppState, press, renderApp } from '../../../../test/support/renderApp';
import { buildGoal, buildRound, buildSession } from '../../../../test/support/studyRecords';
import { setTimeZone } from '../../../../test/support/timeZones';
import { saveGoal } from '../../../stores/goals';
import { recordRound } from '../../../stores/rounds';
import { logDrillTime, sessionsChanged } from '../../../stores/sessions';

beforeEach(() => {
  setTimeZone('Asia/Tokyo');
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00') });
});

const addGoal = fields => saveGoal(buildGoal(fields));
const logMinutes = (date, minutes) =>
  sessionsChanged({ added: [buildSession({ date, seconds: minutes * 60 })] });

function expectMinutes({ today, thisWeek }) {
  expect(screen.getByTestId('minutes-today')).toHaveTextContent(new RegExp(`Today${today} min$`));
  expect(screen.getByTestId('minutes-this-week')).toHaveTextContent(
    new RegExp(`This week${thisWeek} min$`),
  );
}

test.each([
  ['2027-01-10', '2 days left'],
  ['2027-01-09', '1 day left'],
  ['2027-01-08', 'Due today'],
  ['2027-01-07', '1 day overdue'],
  ['2027-01-06', '2 days overdue'],
])('on 2027-01-08 a goal due %s shows "%s"', async (dueDate, expectedText) => {
  await renderApp({ actions: [addGoal({ dueDate })] });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('a goal due after a 23-hour day has 1 day left', async () => {
  setTimeZone('America/New_York');
  jest.setSystemTime(new Date('2027-03-14T00:30'));
  await renderApp({ actions: [addGoal({ dueDate: '2027-03-15' })] });

  expect(screen.getByText('1 day left')).toBeVisible();
});

test('due dates and past study keep their dates after a move from Tokyo to New York', async () => {
  await renderApp({ actions: [addGoal({ dueDate: '2027-01-08' }), logMinutes('2027-01-05', 20)] });
  await changeAppState('background');
  setTimeZone('America/New_York');
  await changeAppState('active');

  expect(screen.getByText('Thursday 7 January')).toBeVisible();
  expect(screen.getByText('8 Jan 2027')).toBeVisible();
  expect(screen.getByLabelText(/Mon 0 min, Tue 20 min/)).toBeVisible();
});

test("Tuesday's minutes leave Today when the app resumes on Wednesday", async () => {
  jest.setSystemTime(new Date('2027-01-05T09:00'));
  await renderApp({ actions: [logMinutes('2027-01-05', 20)] });
  expectMinutes({ today: 20, thisWeek: 20 });

  await changeAppState('background');
  jest.setSystemTime(new Date('2027-01-06T09:00'));
  await changeAppState('active');
  expectMinutes({ today: 0, thisWeek: 20 });
});

test('the week restarts at midnight on Monday while the app is open', async () => {
  jest.setSystemTime(new Date('2027-01-10T23:59:58'));
  await renderApp({ actions: [logMinutes('2027-01-04', 5), logMinutes('2027-01-10', 20)] });
  expectMinutes({ today: 20, thisWeek: 25 });

  await advanceTime(2000);
  expectMinutes({ today: 0, thisWeek: 0 });
});

test('study from Sunday 23:50 to Monday 00:20 counts 20 minutes on Monday', async () => {
  jest.setSystemTime(new Date('2027-01-11T00:20'));
  await renderApp({
    actions: [logDrillTime({ skillId: 'steps' }, Date.parse('2027-01-10T23:50'), Date.now())],
  });

  expectMinutes({ today: 20, thisWeek: 20 });
});

test('the greeting follows the time of day on resume', async () => {
  await renderApp();
  await changeAppState('background');
  jest.setSystemTime(new Date('2027-01-08T19:00'));
  await changeAppState('active');

  expect(screen.getByText('Good evening')).toBeVisible();
});

test('Home, Progress and the weekly review read no log', async () => {
  const { storage } = await renderApp({
    actions: [logMinutes('2027-01-08', 20), recordRound(buildRound({ date: '2027-01-08' }))],
  });
  await press('Progress');
  await press('Back');
  await press('Weekly review');

  const isLogKey = key => /\/(sessions|rounds)\//.test(key);
  expect([...storage.values.keys()].filter(isLogKey)).toHaveLength(2);
  expect(storage.reads.filter(isLogKey)).toEqual([]);
});

describe('with 500 goals', () => {
  const addGoals = status =>
    Array.from({ length: 500 }, () => addGoal({ status, dueDate: '2027-03-01' }));

  test('only the five active ones that are due first are rendered', async () => {
    await renderApp({ actions: [...addGoals('active'), addGoal({ dueDate: '2027-01-09' })] });

    expect(screen.getAllByTestId('goal-card')).toHaveLength(5);
    expect(screen.getByText('1 day left')).toBeVisible();
    expect(screen.getByLabelText('See 496 more')).toBeVisible();
  });

  test('done ones are rendered only when unfolded, and then only three', async () => {
    await renderApp({ actions: addGoals('done') });
    expect(screen.queryByTestId('goal-card')).toBeNull();

    await press('Done and dropped');
    expect(screen.getAllByTestId('goal-card')).toHaveLength(3);
  });
});
