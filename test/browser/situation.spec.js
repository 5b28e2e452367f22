import { expect, test } from '../support/browserTest';
import { installFakeVoice } from '../support/installFakeVoice';
import { buildSteps } from '../support/practiceActions';
import { buildFirstFlow, pickRepliesToEnd } from '../tours/practice';

const LINES = buildSteps().flatMap(step => [step.customerLine, step.reply]);

const readSpokenLines = page => page.evaluate(() => window.spokenLines);

async function openBuilder(app) {
  await app.openFromLearn('skill.situation');
  await app.tap('Refusal to talk');
}

test('a saved flow is complete, is read aloud in two voices, and ends on the review notes', async ({
  app,
  page,
}) => {
  await installFakeVoice(page);
  await app.open();
  await app.setOffline(true);
  await buildFirstFlow(app);
  await expect(app.getControl('Refusal to talk')).toContainText('Complete');

  await app.tap('Read aloud');
  await expect(app.getText('Review notes')).toBeVisible();
  const spokenLines = await readSpokenLines(page);
  expect(spokenLines.map(line => line.text)).toEqual(LINES);
  expect(spokenLines[0].pitch).not.toBe(spokenLines[1].pitch);
});

test('without a voice the player says so, steps by hand and still shows the notes', async ({
  app,
}) => {
  await installFakeVoice(app.page, { hasVoice: false });
  await app.open();
  await buildFirstFlow(app);
  await app.tap('Read aloud');
  await expect(app.getText(/has no voice/)).toBeVisible();

  for (const line of LINES) {
    await expect(app.page.locator('[aria-current=true]:visible')).toContainText(line);
    await app.tap('Next');
  }
  await expect(app.getText('Review notes')).toBeVisible();
});

test('a flow survives a reload right after "Saved"', async ({ app, page }) => {
  await app.open();
  await buildFirstFlow(app);
  await app.getText('Saved').waitFor();
  await page.reload();
  await app.openFromLearn('skill.situation');

  await expect(app.getControl('Refusal to talk')).toContainText('Complete');
});

test('a half-built flow resumes as a draft with its own wording', async ({ app, page }) => {
  await app.open();
  await openBuilder(app);
  await app.tap(app.getByTestId('reply-choice').first());
  await app.tap('Edit wording');
  await app.fill('Your reply', 'Thirty seconds, then you decide.');
  await app.tap('Save');
  await app.getText('Saved').waitFor();
  await page.reload();
  await app.openFromLearn('skill.situation');
  await expect(app.getControl('Refusal to talk')).toContainText('Draft');

  await app.tap('Refusal to talk');
  await expect(app.getText('Thirty seconds, then you decide.')).toBeVisible();
});

test('a blank reply is refused', async ({ app }) => {
  await app.open();
  await openBuilder(app);
  await app.tap(app.getByTestId('reply-choice').first());
  await app.tap('Edit wording');
  await app.fill('Your reply', ' \u3000');
  await app.tap('Save');

  await expect(app.getText("A reply can't be blank.")).toBeVisible();
});

test('a complete flow is replaced only after a question', async ({ app }) => {
  await app.open();
  await buildFirstFlow(app);
  await app.tap('Refusal to talk');
  await app.tap('Step back');
  await app.tap('Step back');
  await app.tap(app.getByTestId('reply-choice').last());
  await pickRepliesToEnd(app);
  await app.tap('Save');
  await expect(app.getText('Replace your saved flow?')).toBeVisible();

  await app.tap('Cancel');
  await app.goBack();
  await app.tap('Read aloud');
  await expect(app.getText(LINES[3])).toBeVisible();
});

test('hands-free plays the whole course with gaps and no tap, and counts as study', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: '2027-01-08T09:00:00+09:00' });
  await installFakeVoice(page, { durationMs: 15_000 });
  await app.open();
  await buildFirstFlow(app);
  await app.tap('No latent need');
  await pickRepliesToEnd(app);
  await app.tap('Save');
  await app.tap('Play the whole course');
  await app.tap('Hands-free');

  const currentLine = page.locator('[aria-current=true]:visible');
  for (const step of [...buildSteps(), ...buildSteps({ phase: 2 })]) {
    for (const text of [step.customerLine, 'Your turn', step.reply]) {
      await expect(currentLine).toContainText(text);
      await page.clock.fastForward(15_000);
    }
  }
  await expect(app.getText('Review notes')).toBeVisible();

  await app.goBack();
  await app.goBack();
  await app.tap('Home');
  await expect(app.getText(/^[4-7] min$/).first()).toBeVisible();
});
