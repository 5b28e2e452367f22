import { fireEvent, screen } from '@testing-library/react-native';
import { press, readStoredState, runAndSettle, typeText } from '../../../../test/support/renderApp';
import { readStoredMonths, renderSalary } from '../../../../test/support/renderSalary';
import { createSalaryMonth } from '../../../../test/support/salaryRecords';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9) }));

const MISMATCH_WARNING = /^Take-home differs from gross less deductions/;
const APRIL = createSalaryMonth('2026-04', 240_000);
const MAY = createSalaryMonth('2026-05', 250_000, {
  gross: 310_000,
  deductions: 60_000,
  base: 280_000,
  source: 'ocr',
});

const getField = label => screen.getByLabelText(label);

async function openNewMonth(textsByLabel = {}, options = {}) {
  const services = await renderSalary(options);
  await press('Add month');
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
  return services;
}

async function openRecord(name, settings) {
  const services = await renderSalary({ salaryMonths: [APRIL, MAY], settings });
  await press(name);
  return services;
}

describe('required fields', () => {
  test('a month and take-home are enough, and other blanks are 0', async () => {
    const services = await openNewMonth({ Month: '2026年5月', 'Take-home': '25万' });
    await press('Save');

    expect(await readStoredMonths(services)).toEqual([
      createSalaryMonth('2026-05', 250_000, { id: expect.any(String) }),
    ]);
  });

  test('gross alone is saved as take-home too', async () => {
    const services = await openNewMonth({ Gross: '300000' });
    await press('Save');

    expect(await readStoredMonths(services)).toMatchObject([
      { month: '2027-01', takeHome: 300_000 },
    ]);
  });

  test.each([
    [{}, /^Enter take-home or gross/],
    [{ Month: '', Gross: '1' }, /^Enter the month/],
    [{ Month: '2062-05', Gross: '1' }, /year must be from 1960 to 2028/],
    [{ 'Take-home': '250.5' }, /whole number, without decimals/],
    [{ 'Take-home': '1e5' }, /without an exponent/],
    [{ 'Take-home': '-1' }, /cannot be negative/],
    [{ Gross: '1000000000' }, /at most 999,999,999/],
    [{ Gross: '100', Deductions: '101' }, /take-home would be negative/],
    [{ Gross: '100', Deductions: '-5' }, /year-end refund, enter 0 and your true take-home/],
  ])('%j is refused with its cause', async (textsByLabel, expected) => {
    const services = await openNewMonth(textsByLabel);
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(await readStoredMonths(services)).toEqual([]);
  });

  test('entering gross clears the error on take-home', async () => {
    await openNewMonth();
    await press('Save');
    await typeText('Gross', '300000');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('take-home', () => {
  test('follows gross less deductions', async () => {
    await openNewMonth({ Gross: '300000', Deductions: '50000' });

    expect(getField('Take-home')).toHaveDisplayValue('250,000');
  });

  test('stops following once it is edited', async () => {
    await openNewMonth({ Gross: '300000', 'Take-home': '240000', Deductions: '50000' });

    expect(getField('Take-home')).toHaveDisplayValue('240000');
  });

  test('stays empty while it is being retyped', async () => {
    await openNewMonth({ Gross: '300000', 'Take-home': '' });

    expect(getField('Take-home')).toHaveDisplayValue('');
  });

  test('follows again after it is left empty', async () => {
    await openNewMonth({ Gross: '300000', 'Take-home': '' });
    await runAndSettle(() => fireEvent(getField('Take-home'), 'blur'));

    expect(getField('Take-home')).toHaveDisplayValue('300,000');
  });

  test('keeps a typed 0', async () => {
    const services = await openNewMonth({ 'Take-home': '0', Gross: '300000' });
    await press('Save');

    expect(await readStoredMonths(services)).toMatchObject([{ takeHome: 0 }]);
  });

  test.each([
    ['250001', 0],
    ['249999', 0],
    ['250002', 1],
    ['249998', 1],
  ])('of %s against 250000 shows %i warnings', async (text, expected) => {
    await openNewMonth({ Gross: '300000', Deductions: '50000', 'Take-home': text });

    expect(screen.queryAllByText(MISMATCH_WARNING)).toHaveLength(expected);
  });

  test('does not warn while gross is blank', async () => {
    await openNewMonth({ Deductions: '50000', 'Take-home': '250000' });

    expect(screen.queryByText(MISMATCH_WARNING)).toBeNull();
  });

  test('does not warn in a record that was saved without gross', async () => {
    await openRecord(/^April 2026/);

    expect(getField('Gross')).toHaveDisplayValue('');
    expect(screen.queryByText(MISMATCH_WARNING)).toBeNull();
  });

  test('above gross explains how to enter a year-end refund', async () => {
    await openNewMonth({ Gross: '300000', Deductions: '0', 'Take-home': '312000' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      /year-end refund.*enter 0 and your true take-home/,
    );
  });
});

describe('the month', () => {
  test.each([
    ['Previous month', '2027-01', '2026-12'],
    ['Next month', 'R8.12', '2027-01'],
    ['Next month', 'soon', '2027-01'],
  ])('%s steps %j to %s', async (buttonName, text, expected) => {
    await openNewMonth({ Month: text });
    await press(buttonName);

    expect(getField('Month')).toHaveDisplayValue(expected);
  });

  test('a record saves onto itself without a question', async () => {
    const services = await openRecord(/^May 2026/);
    await typeText('Deductions', '70000');
    await press('Save');

    expect(await readStoredMonths(services)).toEqual([
      APRIL,
      { ...MAY, deductions: 70_000, takeHome: 240_000 },
    ]);
  });

  test('a record moved onto an occupied month replaces it once confirmed', async () => {
    const services = await openRecord(/^May 2026/);
    await typeText('Month', '2026-04');
    await press('Save');
    await press('Overwrite');

    expect(await readStoredMonths(services)).toEqual([{ ...MAY, month: '2026-04' }]);
  });

  test('declining to overwrite keeps both the record and the form', async () => {
    const services = await openNewMonth(
      { Month: '2026/4', 'Take-home': '1' },
      { salaryMonths: [APRIL] },
    );
    await press('Save');
    await press('Cancel');

    expect(await readStoredMonths(services)).toEqual([APRIL]);
    expect(getField('Take-home')).toHaveDisplayValue('1');
  });
});

test('a confirmed deletion removes only that month', async () => {
  const services = await openRecord(/^May 2026/);
  await press('Delete');
  await press('Delete');

  expect(await readStoredMonths(services)).toEqual([APRIL]);
});

describe('Copy last month', () => {
  test('copies the amounts into the new month', async () => {
    const services = await openNewMonth({}, { salaryMonths: [APRIL, MAY] });
    await press('Copy last month');
    await press('Save');

    expect((await readStoredMonths(services))[2]).toEqual({
      ...MAY,
      id: expect.any(String),
      month: '2027-01',
      source: 'manual',
    });
  });

  test('asks before it replaces typed amounts', async () => {
    await openNewMonth({ Base: '123' }, { salaryMonths: [MAY] });
    await press('Copy last month');
    await press('Cancel');

    expect(getField('Base')).toHaveDisplayValue('123');
  });
});

describe('with amounts hidden', () => {
  const settings = { hideAmounts: true };

  test('copied amounts are masked', async () => {
    await openNewMonth({}, { salaryMonths: [MAY], settings });
    await press('Copy last month');

    expect(screen.getByText('Amounts are hidden')).toBeVisible();
    expect(screen.queryByDisplayValue(/,000/)).toBeNull();
  });

  test('a masked record keeps its amounts when it is saved', async () => {
    const services = await openRecord(/^May 2026/, settings);
    await press('Next month');
    await press('Save');

    expect(await readStoredMonths(services)).toEqual([APRIL, { ...MAY, month: '2026-06' }]);
  });

  test('showing one record leaves the setting on', async () => {
    const services = await openRecord(/^May 2026/, settings);
    await press('Show amounts');

    expect(getField('Gross')).toHaveDisplayValue('310,000');
    expect((await readStoredState(services)).settings.hideAmounts).toBe(true);
  });
});
