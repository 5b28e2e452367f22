import { millisecondsInDay } from 'date-fns/constants';
import { expect, test } from '../support/browserTest';
import { pickRepliesToEnd } from '../tours/practice';

const GOAL_TITLE = 'Open calls without a script';

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: new Date('2027-01-08T09:00+09:00') });
  await app.open();
  await app.setOffline(true);
});

async function addGoalDueTomorrow(app) {
  await app.tap('Set your first goal');
  await app.fill('Title', GOAL_TITLE);
  await app.tap('Short-term');
  await app.page.getByLabel('Due date').fill('2027-01-09');
  await app.tap('Situation practice');
  await app.tap('Save');
}

async function buildFirstFlow(app) {
  await app.tap('Start building');
  await pickRepliesToEnd(app);
  await app.tap('Save');
  await app.goBack();
}

test('a short goal due tomorrow shows "1 day left" and a chip that opens its drill', async ({
  app,
  page,
}) => {
  await addGoalDueTomorrow(app);
  await expect(app.getText(GOAL_TITLE)).toBeVisible();
  await expect(app.getText('1 day left')).toBeVisible();

  await app.tap('Situation practice');
  await expect(page.getByRole('heading', { name: 'Situation practice' })).toBeVisible();
});

test('a goal marked as done is folded away and can be reopened', async ({ app }) => {
  await addGoalDueTomorrow(app);
  await app.tap('Mark as done');
  await expect(app.getText(GOAL_TITLE)).toBeHidden();

  await app.tap('Done and dropped');
  await app.tap('Mark as done');
  await expect(app.getText('1 day left')).toBeVisible();
});

test('a goal is deleted after a confirmation', async ({ app }) => {
  await addGoalDueTomorrow(app);
  await app.tap(app.getText(GOAL_TITLE));
  await app.tap('Delete');
  await expect(app.getText('Delete this goal?')).toBeVisible();

  await app.tap('Delete');
  await expect(app.getControl('Set your first goal')).toBeVisible();
});

test('the Today card leads from the first flow through the due replies to being done', async ({
  app,
  page,
}) => {
  await buildFirstFlow(app);
  await expect(app.getText(/^\d replies are due$/)).toBeVisible();

  await app.tap('Start 10 rounds');
  for (let position = 1; position <= 10; position += 1) {
    await expect(app.getText(`Round ${position} of 10`)).toBeVisible();
    await page.clock.fastForward(3000);
    await app.tap('Next');
  }
  await app.goBack();
  await expect(app.getText("You're all caught up")).toBeVisible();
});

test("Friday's streak survives the weekend and ends after an idle Monday", async ({
  app,
  page,
}) => {
  await buildFirstFlow(app);
  await page.clock.fastForward(3 * millisecondsInDay);
  await expect(app.getText('Monday 11 January')).toBeVisible();
  await expect(app.getText('1-day streak')).toBeVisible();

  await page.clock.fastForward(millisecondsInDay);
  await expect(app.getText('1-day streak')).toBeHidden();
});

test('a saved review can be read in the next week', async ({ app, page }) => {
  await app.tap('Weekly review');
  await app.fill('Reflection', 'Ask one question before giving proof.');
  await app.tap('Save');
  await expect(app.getText('Saved')).toBeVisible();
  await page.clock.fastForward(7 * millisecondsInDay);
  await app.tap('Weekly review');
  await app.tap('Past reviews');

  await expect(app.getByTestId('past-review')).toHaveText(
    /Week of 4 Jan 2027.*Ask one question before giving proof\./,
  );
});
