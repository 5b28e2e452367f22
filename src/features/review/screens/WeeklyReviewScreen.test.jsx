import { screen } from '@testing-library/react-native';
import { buildFlow, buildSteps } from '../../../../test/support/practiceActions';
import {
  advanceTime,
  press,
  readStoredState,
  renderApp,
  typeText,
} from '../../../../test/support/renderApp';
import { buildGoal, buildRound } from '../../../../test/support/studyRecords';
import { saveGoal } from '../../../stores/goals';
import { recordRound } from '../../../stores/rounds';
import { saveWeeklyReview } from '../../../stores/weeklyReviews';

const LAST_SECOND_OF_SUNDAY = new Date('2027-01-10T23:59:59');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00') }));

const readReviews = async services =>
  Object.values((await readStoredState(services)).weeklyReviews);
const recordMiss = (step, date) =>
  recordRound(buildRound({ stepId: step.id, date, recalled: false }));

async function openReview(actions) {
  const services = await renderApp({ actions });
  await press('Weekly review');
  return services;
}

test('a second save in the same week updates its record', async () => {
  const services = await openReview([
    saveWeeklyReview({ reviewDate: '2027-01-05', note: 'First' }),
  ]);
  expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('First');

  await typeText('Reflection', 'Second');
  await press('Save');
  expect(await readReviews(services)).toMatchObject([{ weekStart: '2027-01-04', note: 'Second' }]);
});

test('a reflection over 2,000 characters is refused', async () => {
  await openReview();
  await typeText('Reflection', 'a'.repeat(2001));
  await press('Save');

  expect(screen.getByText('Use at most 2,000 characters. This has 2,001.')).toBeVisible();
});

test('a reflection started on Sunday and saved on Monday belongs to the week that ended', async () => {
  jest.setSystemTime(LAST_SECOND_OF_SUNDAY);
  const services = await openReview();
  await typeText('Reflection', 'Late thoughts');
  await advanceTime(1000);
  await press('Save');

  expect(await readReviews(services)).toMatchObject([
    { weekStart: '2027-01-04', note: 'Late thoughts' },
  ]);
});

test('an unedited review moves to the new week at midnight', async () => {
  jest.setSystemTime(LAST_SECOND_OF_SUNDAY);
  await openReview([saveWeeklyReview({ reviewDate: '2027-01-10', note: 'Last week' })]);
  await advanceTime(1000);

  expect(screen.getByText('5 Jan – 11 Jan')).toBeVisible();
  expect(screen.getByLabelText('Reflection')).toHaveDisplayValue('');
});

test('only active goals that are overdue or due within 14 days are listed', async () => {
  const goals = [
    { dueDate: '2027-01-07' },
    { dueDate: '2027-01-22' },
    { dueDate: '2027-01-23' },
    { dueDate: '2027-01-10', status: 'done' },
  ];
  await openReview(goals.map(fields => saveGoal(buildGoal(fields))));

  expect(screen.getAllByTestId('goal-card')).toHaveLength(2);
  expect(screen.getByText('1 day overdue')).toBeVisible();
  expect(screen.getByText('14 days left')).toBeVisible();
});

test('only replies missed in the last 7 days are listed', async () => {
  const steps = buildSteps();
  await openReview([
    buildFlow({ steps }),
    recordMiss(steps[0], '2027-01-01'),
    recordMiss(steps[1], '2027-01-02'),
  ]);

  expect(screen.getByTestId('most-missed-reply')).toHaveAccessibleName(steps[1].customerLine);
});

test("a missed reply of the other course opens that course's flow", async () => {
  const steps = buildSteps({ course: 'meeting' });
  await openReview([buildFlow({ course: 'meeting', steps }), recordMiss(steps[0], '2027-01-08')]);
  await press(steps[0].customerLine);

  expect(screen.getByText(steps[1].reply)).toBeVisible();
});
