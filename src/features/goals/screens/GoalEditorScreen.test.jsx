import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  press,
  readStoredState,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../../test/support/renderApp';
import { buildGoal } from '../../../../test/support/studyRecords';
import { saveGoal } from '../../../stores/goals';

const DUE_DATE_ERROR = 'The due date must be today or later.';
const OVERDUE_GOAL = buildGoal({ id: 'goal', dueDate: '2027-01-01' });

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00') }));

const readGoals = async services => Object.values((await readStoredState(services)).goals);

async function submitNewGoal({ title = 'Ask before pitching', dueDate = '2027-01-08' }) {
  const services = await renderApp();
  await press('Add goal');
  await typeText('Title', title);
  await typeText('Due date', dueDate);
  await press('Save');
  return services;
}

async function openOverdueGoal() {
  const services = await renderApp({ actions: [saveGoal(OVERDUE_GOAL)] });
  await runAndSettle(() => fireEvent.press(screen.getByText(OVERDUE_GOAL.title)));
  return services;
}

test('a goal due today is stored with its title trimmed', async () => {
  const services = await submitNewGoal({ title: ' Ask before pitching ' });

  expect(await readGoals(services)).toEqual([
    {
      id: expect.any(String),
      title: 'Ask before pitching',
      horizon: 'short',
      dueDate: '2027-01-08',
      status: 'active',
      skillIds: [],
      createdAt: new Date().toISOString(),
    },
  ]);
});

test('a title of 120 code points is accepted', async () => {
  expect(await readGoals(await submitNewGoal({ title: '𠮷'.repeat(120) }))).toHaveLength(1);
});

test.each([
  ['a blank title', { title: '\u3000 ' }, 'Enter a title.'],
  [
    'a title of 121 characters',
    { title: 'a'.repeat(121) },
    'Use at most 120 characters. This has 121.',
  ],
  ['a past due date', { dueDate: '2027-01-07' }, DUE_DATE_ERROR],
  ['a cleared due date', { dueDate: '' }, DUE_DATE_ERROR],
])('%s is refused', async (description, values, expectedMessage) => {
  const services = await submitNewGoal(values);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(await readGoals(services)).toEqual([]);
});

test('a due date that passes while the editor is open is refused', async () => {
  jest.setSystemTime(new Date('2027-01-08T23:59:59'));
  await renderApp();
  await press('Add goal');
  await typeText('Due date', '2027-01-08');
  await advanceTime(1000);
  await press('Save');

  expect(screen.getByText(DUE_DATE_ERROR)).toBeVisible();
});

test('the title of an overdue goal can be edited', async () => {
  const services = await openOverdueGoal();
  await typeText('Title', 'Listen first');
  await press('Save');

  expect(await readGoals(services)).toMatchObject([{ ...OVERDUE_GOAL, title: 'Listen first' }]);
});

test('an overdue goal cannot move to another past date', async () => {
  await openOverdueGoal();
  await typeText('Due date', '2027-01-02');
  await press('Save');

  expect(screen.getByText(DUE_DATE_ERROR)).toBeVisible();
});

test('the horizon, skills and status are stored', async () => {
  const services = await openOverdueGoal();
  for (const name of ['Long-term', 'Quick comeback', 'Order steps', 'Dropped', 'Save']) {
    await press(name);
  }

  expect(await readGoals(services)).toMatchObject([
    { horizon: 'long', skillIds: ['steps', 'comeback'], status: 'dropped' },
  ]);
});
