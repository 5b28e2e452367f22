import { expect, test } from '../support/browserTest';
import { addBonus, addMonth } from '../support/salaryDriver';

/** An amount, an axis value, a percentage or a peer score, but not hours. */
const PAY_FIGURE = /\d,\d{3}|\d{5}|\d[K%]|\d\d\.\d(?! h)/;

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-01-08T09:00+09:00') }));

async function openWithTwoMonths(app) {
  await app.open();
  await app.tap('Salary');
  await addMonth(app, { month: '2026-05', takeHome: '250,000' });
  await addMonth(app, { month: '2026-06', takeHome: '300,000' });
}

async function openSample(app, sample) {
  await app.open({ sample });
  await app.tap('Salary');
  await app.getControl('See all').waitFor();
}

/** Returns the lines of text, field values and accessible names that hold a pay figure. */
async function findPayFigures(page) {
  const body = page.locator('body');
  const text = `${await body.innerText()}\n${await body.ariaSnapshot()}`;
  return text.split('\n').filter(line => PAY_FIGURE.test(line));
}

test('two months give the trophy to the higher and add up in the 3M total', async ({ app }) => {
  await openWithTwoMonths(app);
  await app.tap('3M');

  await expect(app.getByTestId('trophy')).toContainText('¥300,000June 2026');
  await expect(app.getByTestId('period-totals')).toContainText('Total take-home¥550,000');
});

test('the peer card needs at least 3 months before it gives a score', async ({ app }) => {
  await openWithTwoMonths(app);
  await app.tap('Peer comparison');
  await app.tap('Birth year, Not set');
  await app.fill('Birth year', '1999');
  await app.tap('Save');
  await expect(app.getByTestId('peer-result')).toContainText('at least 3 months are needed');

  await addMonth(app, { month: '2026-07', takeHome: '392,000' });
  await expect(app.getText('60.0')).toBeVisible();
});

test('a June bonus is listed beside June and stays out of its total', async ({ app }) => {
  await openWithTwoMonths(app);
  await addBonus(app, { month: '2026-06', takeHome: '48万' });

  await expect(app.getControl('June 2026, ¥300,000')).toBeVisible();
  await expect(app.getControl('June 2026 · Bonus, ¥480,000')).toBeVisible();
  await expect(app.getByTestId('period-totals')).toContainText(/¥550,000.*Bonuses¥480,000/);
});

test('Hide amounts masks every figure and is remembered', async ({ app, page }) => {
  await openSample(app, 'demo');
  expect(await findPayFigures(page)).not.toEqual([]);

  await app.tap('Hide amounts');
  await expect(app.getByTestId('score-marker')).toHaveCount(0);
  expect(await findPayFigures(page)).toEqual([]);

  await openSample(app, 'demo');
  expect(await findPayFigures(page)).toEqual([]);
});

test('the history and an opened month stay masked until the user asks', async ({ app, page }) => {
  await openSample(app, 'demo');
  await app.tap('Hide amounts');
  await app.tap('See all');
  await app.getText('2026').waitFor();
  expect(await findPayFigures(page)).toEqual([]);

  await app.tap('December 2026, amount hidden');
  await app.getText('Amounts are hidden').waitFor();
  expect(await findPayFigures(page)).toEqual([]);

  await app.tap('Show amounts');
  await expect(app.getField('Take-home')).toHaveValue(PAY_FIGURE);
});

test('logged study appears as hours beside that month, with no claim of cause', async ({ app }) => {
  await app.open();
  await app.tap('Study log');
  await app.tap('Add study');
  await app.fill('Minutes', '90');
  await app.tap('Save');
  await app.getField('Minutes').waitFor({ state: 'hidden' });
  await app.goBack();
  await app.tap('Salary');
  await addMonth(app, { month: '2027-01', takeHome: '250000' });

  await expect(app.getByTestId('study-hours-row')).toHaveText('1.5 hJan 2027¥250,000');
  await expect(app.getText(/does not show that one causes the other/)).toBeVisible();
});

test('touching the line reads out the nearest month', async ({ app, page }) => {
  await openWithTwoMonths(app);
  await app.getByTestId('line-chart-plot').click({ position: { x: 20, y: 40 } });

  await expect(page.getByRole('img', { name: /^Line chart/ })).toContainText('¥250,000May 2026');
});

test('ten years of history scroll to the first month with few rows mounted', async ({
  app,
  page,
}) => {
  await openSample(app, 'decade');
  await app.tap('See all');
  await app.getText('2026').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.getControl(/^January 2017,/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await app.getByTestId('month-entry').count()).toBeLessThan(40);
});
