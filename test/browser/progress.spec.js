import { expect, test } from '../support/browserTest';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-01-08T09:00+09:00') });
  await app.open();
  await app.setOffline(true);
});

test.describe('Progress', () => {
  /** Recalls one reply after 1.5 seconds and misses the other. */
  async function playTwoRounds(app) {
    for (const customerLine of ['We have no budget.', 'Call me next year.']) {
      await app.tap('Add objection');
      await app.fill('Objection', customerLine);
      await app.fill('Your reply', 'When do you plan for it?');
      await app.tap('Save');
    }
    await app.tap('Progress');
    await app.tap('Quick comeback');
    await app.page.clock.pauseAt(new Date('2027-01-08T10:00+09:00'));
    await app.tap('Start');
    await app.page.clock.runFor(1500);
    await app.tap('Recalled');
    await app.page.clock.resume();
    await app.tap('Next');
    await expect(app.getText('Missed: time ran out')).toBeVisible();
    await app.goBack();
  }

  test('shows the recall rate and response time, overall and by phase', async ({ app }) => {
    await playTwoRounds(app);

    await expect(app.getByTestId('recallRate')).toContainText('50%');
    await expect(app.getByTestId('responseSeconds')).toContainText('1.5 s');
    await expect(app.getByTestId('phase-breakdown')).toContainText('Refusal to talk50% · 1.5 s');
  });

  test('leads from a missed reply to its objection', async ({ app }) => {
    await playTwoRounds(app);
    const missedReply = app.getByTestId('most-missed-reply');
    const customerLine = await missedReply.getAttribute('aria-label');
    await app.tap(missedReply);

    await expect(app.getField('Objection')).toHaveValue(customerLine);
  });
});

test.describe('Study log', () => {
  test.beforeEach(async ({ app }) => {
    await app.tap('Study log');
    await app.tap('Add study');
    await app.fill('Minutes', '１時間半');
    await app.tap('Save');
  });

  test('added study counts on Home', async ({ app }) => {
    await expect(app.getByTestId('session-row')).toContainText('Away from the app');
    await app.goBack();

    await expect(app.getByTestId('minutes-today')).toContainText('Today90 min');
  });

  test('a corrected session moves its minutes to the new date', async ({ app, page }) => {
    await app.tap('Industry understanding, 90 min');
    await app.fill('Minutes', '25');
    await page.getByLabel('Date', { exact: true }).fill('2027-01-07');
    await app.tap('Save');
    await expect(app.getText('Thursday 7 January')).toBeVisible();
    await app.goBack();

    await expect(app.getByTestId('minutes-today')).toContainText('Today0 min');
    await expect(app.getByTestId('minutes-this-week')).toContainText('This week25 min');
  });

  test('a deleted session leaves the totals', async ({ app }) => {
    await app.tap('Industry understanding, 90 min');
    await app.tap('Delete');
    await expect(app.getText('Delete this session?')).toBeVisible();
    await app.tap('Delete');
    await expect(app.getText('Nothing logged this month')).toBeVisible();
    await app.goBack();

    await expect(app.getByTestId('minutes-today')).toContainText('Today0 min');
  });
});
