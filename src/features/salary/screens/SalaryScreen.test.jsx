import { screen, within } from '@testing-library/react-native';
import { press, readStoredState } from '../../../../test/support/renderApp';
import { renderSalary } from '../../../../test/support/renderSalary';
import {
  createBonus,
  createSalaryMonth,
  createSalaryMonths,
} from '../../../../test/support/salaryRecords';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) }));

const PEER_SETTINGS = { peerCompare: true, birthYear: 1999 };
const THREE_MONTHS = createSalaryMonths([314_000, 314_000, 314_000]);

const getCardText = (testId, text) => within(screen.getByTestId(testId)).getByText(text);

test('the empty state offers the currency, which is yen at first', async () => {
  const services = await renderSalary();
  await press('Currency, Japanese yen');
  await press('Euro');

  expect((await readStoredState(services)).settings.currency).toBe('EUR');
});

test('another currency changes the symbol and not the amounts', async () => {
  await renderSalary({ salaryMonths: THREE_MONTHS, settings: { currency: 'USD' } });

  expect(getCardText('period-totals', '$942,000')).toBeVisible();
});

test('the totals show the range of the records that they cover', async () => {
  const months = ['2023-02', '2024-11', '2026-03', '2026-05'];
  await renderSalary({ salaryMonths: months.map(month => createSalaryMonth(month, 1)) });
  await press('3M');

  expect(screen.getByText('Nov 2024 – May 2026 · 3 months')).toBeVisible();
});

test('gross says how many months it covers when some have none', async () => {
  const salaryMonths = [
    createSalaryMonth('2026-04', 5, { gross: 6 }),
    createSalaryMonth('2026-05', 5),
  ];
  await renderSalary({ salaryMonths });

  expect(screen.getByText('Gross (1 of 2 months)')).toBeVisible();
});

test('the trophy covers all time, whatever the period', async () => {
  await renderSalary({ salaryMonths: createSalaryMonths([400_000, 1, 2, 3]) });
  await press('3M');

  expect(getCardText('trophy', 'January 2025')).toBeVisible();
});

test('one month draws no chart and says why', async () => {
  await renderSalary({ salaryMonths: [createSalaryMonth('2026-05', 5, { base: 6 })] });

  expect(screen.getByText(/^Charts need at least 2 months/)).toBeVisible();
  expect(screen.queryByLabelText(/chart/)).toBeNull();
});

test('months without parts show a placeholder for the donut', async () => {
  await renderSalary({ salaryMonths: THREE_MONTHS });

  expect(screen.getByText(/^Enter base, allowances or incentive/)).toBeVisible();
  expect(screen.queryByLabelText(/^Donut chart/)).toBeNull();
});

test('base alone fills the donut', async () => {
  await renderSalary({ salaryMonths: THREE_MONTHS.map(record => ({ ...record, base: 400_000 })) });

  expect(screen.getByText('100%')).toBeVisible();
});

test('the peer score is marked as an estimate and names its source', async () => {
  await renderSalary({ salaryMonths: THREE_MONTHS, settings: PEER_SETTINGS });

  expect(screen.getByTestId('peer-result')).toHaveTextContent(
    /Estimate60\.0.*Basic Survey on Wage Structure/s,
  );
});

test.each([
  [{ currency: 'GBP' }, /reference is for yen/],
  [{ birthYear: 1950 }, /no reference for your age/],
  [{ birthYear: null }, /Set your birth year/],
])('with %j the peer card says why there is no score', async (settings, expected) => {
  await renderSalary({ salaryMonths: THREE_MONTHS, settings: { ...PEER_SETTINGS, ...settings } });

  expect(getCardText('peer-result', expected)).toBeVisible();
});

test('there is no peer result while the comparison is off', async () => {
  await renderSalary({ salaryMonths: THREE_MONTHS, settings: { birthYear: 1999 } });

  expect(screen.getByLabelText('Peer comparison')).not.toBeChecked();
  expect(screen.queryByTestId('peer-result')).toBeNull();
});

test('a bonus stays out of the trophy, the trend and the peer score', async () => {
  const bonuses = [createBonus('2025-03', 900_000)];
  await renderSalary({ salaryMonths: THREE_MONTHS, bonuses, settings: PEER_SETTINGS });

  expect(getCardText('trophy', '¥314,000')).toBeVisible();
  expect(screen.getByLabelText(/^Line chart.*Mar 2025: ¥314,000/)).toBeVisible();
  expect(getCardText('peer-result', '60.0')).toBeVisible();
});

test('a bonus is listed even when there are no months', async () => {
  await renderSalary({ bonuses: [createBonus('2026-06', 500_000)] });

  expect(screen.getByLabelText('June 2026 · Bonus, ¥500,000')).toBeVisible();
});
