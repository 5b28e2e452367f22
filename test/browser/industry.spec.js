import { expect, test } from '../support/browserTest';

test.beforeEach(async ({ app, page }) => {
  await setTime(page, '10:00');
  await app.open();
});

function setTime(page, time) {
  return page.clock.setFixedTime(`2027-01-08T${time}:00+09:00`);
}

async function openBook(app, title = 'Predictable Revenue') {
  await app.openFromLearn('skill.industry');
  await app.tap('SaaS');
  await app.tap(title);
}

async function takeQuizWithOneMiss(app) {
  await openBook(app);
  await app.tap('Quiz');
  for (const answer of ['Understand', "Don't understand", 'Understand', 'Understand']) {
    await app.tap(answer);
  }
}

async function returnToTabs(app) {
  while (await app.getControl('Back').count()) await app.goBack();
}

test('two minutes on the timer open the quiz and show on Home', async ({ app, page }) => {
  await app.setOffline(true);
  await openBook(app);
  await app.tap('Start');
  await setTime(page, '10:02');
  await app.tap('Finish');
  await expect(app.getControl('Understand')).toBeVisible();

  await returnToTabs(app);
  await app.tap('Home');
  await expect(app.getByTestId('minutes-today')).toContainText('Today2 min');
  await expect(app.getByTestId('minutes-this-week')).toContainText('This week2 min');
});

test('a timer started at 10:00 shows 25 minutes after a relaunch at 10:25', async ({
  app,
  page,
}) => {
  await openBook(app);
  await app.tap('Start');
  await returnToTabs(app);
  await setTime(page, '10:25');
  await page.reload();

  await expect(app.getControl('Open timer')).toContainText('25:00');
  await expect(app.getControl('Pause timer')).toBeVisible();
});

test('a pause on the primer does not count', async ({ app, page }) => {
  await openBook(app, 'Selling to software companies');
  await app.tap('Start');
  await app.getText('Five good first questions').scrollIntoViewIfNeeded();
  await setTime(page, '10:03');
  await app.tap('Pause');
  await setTime(page, '10:30');
  await app.tap('Start');
  await setTime(page, '10:31');

  await expect(page.getByRole('timer')).toHaveText('04:00');
});

test('starting a second book offers the timer of the first', async ({ app }) => {
  await openBook(app);
  await app.tap('Start');
  await returnToTabs(app);
  await openBook(app, 'Subscribed');
  await app.tap('Start');
  await app.tap('Open timer');

  await expect(app.getControl('Pause')).toBeVisible();
  await expect(app.getText('Predictable Revenue')).toBeVisible();
});

test('three of four understood shows 75% and queues one item', async ({ app }) => {
  await app.setOffline(true);
  await takeQuizWithOneMiss(app);

  await expect(app.getText('75%')).toBeVisible();
  await expect(app.getText('1 item queued for review')).toBeVisible();
});

test('Understand clears an item from the review queue', async ({ app }) => {
  await takeQuizWithOneMiss(app);
  await app.tap('Review queue');
  await expect(app.getByTestId('explanation-card')).toHaveCount(1);

  await app.tap('Understand');
  await expect(app.getText('Nothing to review')).toBeVisible();
});
