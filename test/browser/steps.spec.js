import { expect, test } from '../support/browserTest';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.setOffline(true);
  await app.openFromLearn('skill.steps');
});

test('the appointment course has 5 cards and the meeting course 6', async ({ app, page }) => {
  await expect(page.getByTestId('step-card')).toHaveCount(5);
  await expect(app.getText('1 of 5')).toBeVisible();

  await app.tap('Meeting');
  await expect(page.getByTestId('step-card')).toHaveCount(6);
  await expect(app.getText('1 of 6')).toBeVisible();
});

test('a swipe shows the next step, and Previous returns', async ({ app, page }) => {
  await page.mouse.move(320, 260);
  await page.mouse.down();
  await page.mouse.move(60, 260, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'Handling noise' })).toBeInViewport();

  await app.tap('Previous');
  await expect(page.getByRole('heading', { name: 'Front' })).toBeInViewport();
});

test('Deeper expands its panel', async ({ app }) => {
  const paragraph = app.getText(/^The person who picks up/);
  await expect(paragraph).toHaveCount(0);

  await app.tap('Deeper');
  await expect(paragraph).toBeInViewport();
});
