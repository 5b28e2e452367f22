import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  press,
  readStoredState,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../../test/support/renderApp';
import { recordRead, saveProduct, saveSummary } from '../../../stores/products';
import { settingsChanged } from '../../../stores/settings';

const SUMMARY = 'We cut the cost of hiring for small firms within one month.';
const WEEK_2_ACTIONS = [saveSummary('crm', SUMMARY)];
const WEEK_3_ACTIONS = [...WEEK_2_ACTIONS, ...new Array(3).fill(recordRead('crm'))];

let services;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 10) }));

async function openProduct(actions = []) {
  services = await renderApp({
    actions: [saveProduct({ id: 'crm', name: 'CRM', description: '' }), ...actions],
  });
  await press('Learn');
  await press('Product understanding');
  await press('CRM');
}

const readProduct = async () => (await readStoredState(services)).products.crm;
const finishPlayback = () => runAndSettle(services.speech.finishUtterance);

test.each([
  ['49 trimmed code points', ` ${'𠮷'.repeat(49)} `, 'Write at least 50 characters. This has 49.'],
  ['symbols only', '!'.repeat(50), 'Use words, not only symbols, so that you can recite it.'],
  ['2,001 characters', 'a'.repeat(2001), 'Use at most 2,000 characters. This has 2,001.'],
])('a summary of %s is refused', async (_, summary, message) => {
  await openProduct();
  await press('Write summary');
  await typeText('Summary', summary);
  await press('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a finished playback is one read, and "I read it" is not offered for it', async () => {
  await openProduct(WEEK_2_ACTIONS);
  await press('Read aloud');
  await finishPlayback();

  expect(await readProduct()).toMatchObject({ week2Reads: 1 });
  expect(screen.queryByLabelText('I read it')).toBeNull();
});

test('"I read it" during playback is one read', async () => {
  await openProduct(WEEK_2_ACTIONS);
  await press('Read aloud');
  await press('I read it');
  await finishPlayback();

  expect(await readProduct()).toMatchObject({ week2Reads: 1 });
});

test('a double tap on "I read it" is one read', async () => {
  await openProduct(WEEK_2_ACTIONS);
  await press('Read aloud');
  const button = screen.getByLabelText('I read it');
  await runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await readProduct()).toMatchObject({ week2Reads: 1 });
});

test('each pass of a loop is one read, and "I read it" is not offered for it', async () => {
  await openProduct([...WEEK_2_ACTIONS, settingsChanged({ playerLoop: true })]);
  await press('Read aloud');
  await finishPlayback();
  await finishPlayback();

  expect(await readProduct()).toMatchObject({ week2Reads: 2 });
  expect(screen.queryByLabelText('I read it')).toBeNull();
});

test('the summary is rendered nowhere during a recital', async () => {
  await openProduct(WEEK_3_ACTIONS);
  await press('Recite');

  expect(screen.queryByText(SUMMARY, { includeHiddenElements: true })).toBeNull();
});

test('leaving an unchecked recital asks first', async () => {
  await openProduct(WEEK_3_ACTIONS);
  await press('Recite');
  await typeText('Recite from memory', 'We cut');
  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('time on a product and on its task is logged once', async () => {
  await openProduct();
  await advanceTime(20_000);
  await press('Write summary');
  await advanceTime(40_000);
  await press('Back');

  const { dailyTotals } = await readStoredState(services);
  expect(dailyTotals['2027-01-08'].secondsBySkill).toEqual({ product: 60 });
});
