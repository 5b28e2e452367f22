import { screen } from '@testing-library/react-native';
import { buildFlow } from '../../../../test/support/practiceActions';
import { advanceTime, press, renderApp } from '../../../../test/support/renderApp';
import { buildGoal, buildRound } from '../../../../test/support/studyRecords';
import { saveGoal } from '../../../stores/goals';
import { recordRead, saveProduct, saveSummary } from '../../../stores/products';
import { quizResultsSlice } from '../../../stores/quizResults';
import { selectCourseReplies } from '../../../stores/replies';
import { recordRound } from '../../../stores/rounds';

const WEEK_1 = [saveProduct({ id: 'product', name: 'Expense module', description: '' })];
const WEEK_2 = [
  ...WEEK_1,
  saveSummary('product', 'It reads receipts and files each claim within a minute.'),
];
const WEEK_3 = [...WEEK_2, recordRead('product'), recordRead('product'), recordRead('product')];
const QUEUED_ITEM = quizResultsSlice.actions.saved({
  id: 'result',
  bookId: 'saas-primer',
  answers: [{ itemId: 'saas-1', understood: false }],
  score: 0,
  takenAt: '2027-01-01T00:00:00.000Z',
});
const NEAR_GOAL = saveGoal(buildGoal({ dueDate: '2027-01-10', skillIds: ['steps'] }));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00') }));

function recallEveryReply(dispatch, getState) {
  for (const { stepId } of selectCourseReplies(getState())) {
    dispatch(recordRound(buildRound({ stepId, date: '2027-01-08' })));
  }
}

const renderWithNoReplyDue = actions =>
  renderApp({ actions: [buildFlow(), recallEveryReply, ...actions] });

test.each([
  ['Write the summary', 'Summarise', WEEK_1],
  ['Start reading', 'Read aloud', WEEK_2],
  ['Start reciting', 'Recite', WEEK_3],
  ['Start reviewing', 'Review queue', [QUEUED_ITEM]],
  ['Start practising', 'Order steps', [NEAR_GOAL]],
  ['Listen to your flows', 'Read aloud', []],
])('"%s" opens %s', async (buttonName, screenTitle, actions) => {
  await renderWithNoReplyDue(actions);
  await press(buttonName);

  expect(screen.getByRole('heading', { name: screenTitle })).toBeVisible();
});

test('a suggestion gives way after a minute in its drill', async () => {
  await renderWithNoReplyDue([NEAR_GOAL]);
  await press('Start practising');
  await advanceTime(60_000);
  await press('Back');

  expect(screen.getByText("You're all caught up")).toBeVisible();
});
