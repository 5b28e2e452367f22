import {
  applyRead,
  applyReciteScore,
  applySummary,
  createProduct,
  toSummaryLines,
} from './product';

const WEEK_1 = createProduct({ id: 'a', name: 'CRM', description: '', startedAt: '2027-01-08' });
const WEEK_2 = applySummary(WEEK_1, 'The summary');
const WEEK_3 = { ...WEEK_2, week2Reads: 3, currentWeek: 3 };
const DONE = { ...WEEK_3, week3BestScore: 0.9, currentWeek: 'done' };

test('saving the summary moves a product to week 2', () => {
  expect(WEEK_2).toMatchObject({ currentWeek: 2, week1Summary: 'The summary' });
});

test.each([applyRead(WEEK_2), WEEK_3, DONE])(
  'editing the summary in week $currentWeek keeps all progress',
  product => {
    expect(applySummary(product, 'Reworded')).toEqual({ ...product, week1Summary: 'Reworded' });
  },
);

test('the third read moves a product to week 3', () => {
  const afterTwoReads = applyRead(applyRead(WEEK_2));

  expect(afterTwoReads.currentWeek).toBe(2);
  expect(applyRead(afterTwoReads).currentWeek).toBe(3);
});

test('a further read leaves a product done', () => {
  expect(applyRead(DONE)).toMatchObject({ week2Reads: 4, currentWeek: 'done' });
});

test.each([
  [199 / 250, 3],
  [200 / 250, 'done'],
])('a recite score of %f leads to week %s', (score, currentWeek) => {
  expect(applyReciteScore(WEEK_3, score)).toMatchObject({ week3BestScore: score, currentWeek });
});

test('a lower recite score changes nothing', () => {
  expect(applyReciteScore(DONE, 0.1)).toEqual(DONE);
});

test('the task of a locked week is ignored', () => {
  expect(applyRead(WEEK_1)).toBe(WEEK_1);
  expect(applyReciteScore(WEEK_2, 1)).toBe(WEEK_2);
});

test.each([
  ['It is fast. Is it 3.5 times faster?  Yes!', ['It is fast.', 'Is it 3.5 times faster?', 'Yes!']],
  ['For teams, e.g. sales.\n\nNo set-up', ['For teams, e.g. sales.', 'No set-up']],
  ['「早い！」と評判です。本当！？はい', ['「早い！」と評判です。', '本当！？', 'はい']],
])('the summary %j is played by sentence', (summary, expected) => {
  expect(toSummaryLines(summary).map(line => line.text)).toEqual(expected);
});
