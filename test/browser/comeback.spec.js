import { expect, test } from '../support/browserTest';
import { buildSteps } from '../support/practiceActions';
import { buildFirstFlow, suspendRoundTimeout } from '../tours/practice';

const STEPS = buildSteps();

async function startSession(app) {
  await app.open();
  await app.setOffline(true);
  await buildFirstFlow(app);
  await app.goBack();
  await app.tap('Quick comeback');
  await app.tap('Start');
}

/** Plays ten rounds, missing those whose objection is `missedLine`. Returns the objections. */
async function playSession(app, missedLine) {
  const objections = [];
  while (objections.length < 10) {
    const objection = await app.getByTestId('objection').textContent();
    objections.push(objection);
    await app.tap(objection === missedLine ? 'Missed' : 'Recalled');
    await app.tap('Next');
  }
  return objections;
}

test('the empty state links to Situation practice', async ({ app }) => {
  await app.open();
  await app.openFromLearn('skill.comeback');
  await app.tap('Situation practice');

  await expect(app.getControl('Refusal to talk')).toBeVisible();
});

test('a round left for 3 seconds is missed and reveals the reply', async ({ app, page }) => {
  await startSession(app);

  await expect(app.getText('Missed: time ran out')).toBeVisible();
  const pageText = await page.getByRole('main').innerText();
  const step = STEPS.find(({ customerLine }) => pageText.includes(customerLine));
  expect(pageText).toContain(step.reply);
});

test.describe('with the countdown suspended', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.setFixedTime('2027-01-08T09:00:00+09:00');
    await suspendRoundTimeout(app);
  });

  test('ten rounds end on a score that lists the misses', async ({ app }) => {
    await startSession(app);
    const missedLine = await app.getByTestId('objection').textContent();
    const objections = await playSession(app, missedLine);

    const recalledCount = objections.filter(objection => objection !== missedLine).length;
    await expect(app.getText(`${recalledCount} / 10`)).toBeVisible();
    await expect(app.getByTestId('missed-reply')).toContainText([missedLine]);
  });

  test('"Recalled" can be corrected to "Missed" after the reveal', async ({ app, page }) => {
    await startSession(app);
    await app.tap('Recalled');
    await app.tap('Missed');

    await expect(page.getByRole('alert').filter({ hasText: /^Missed$/ })).toBeVisible();
  });

  test('a missed reply is drawn ahead of recalled ones', async ({ app, page }) => {
    await startSession(app);
    const [{ customerLine: missedLine }] = STEPS;
    // Between equal weights a value of 0.55 to 0.65 never selects the first step.
    await page.evaluate(() => {
      const { random } = Math;
      Math.random = () => 0.55 + random() / 10;
    });
    await playSession(app, missedLine);
    await app.tap('Go again');
    const objections = await playSession(app, missedLine);

    expect(objections.filter(objection => objection === missedLine)).toHaveLength(5);
  });
});
