import { expect, test } from '../support/browserTest';
import { installFakeVoice } from '../support/installFakeVoice';

const SUMMARY = 'We halve hiring costs for small manufacturers within a year.';

test.beforeEach(async ({ app, page }) => {
  await installFakeVoice(page, { hasVoice: false });
  await app.open();
  await app.setOffline(true);
  await app.openFromLearn('skill.product');
  await app.tap('Add product');
  await app.fill('Name', 'Hiring desk');
  await app.fill('Description', 'Our main plan');
  await app.tap('Save');
  await app.tap('Hiring desk');
});

async function writeSummary(app) {
  await app.tap('Write summary');
  await app.fill('Summary', SUMMARY);
  await expect(app.getText('60 characters (up to 2,000)')).toBeVisible();
  await app.tap('Save');
}

async function logThreeReads(app) {
  for (const startLabel of ['Read aloud', 'Read again', 'Read again']) {
    await app.tap(startLabel);
    await app.tap('I read it');
  }
  await app.tap('Done');
}

test('a 60-character summary opens week 2, and three reads open week 3', async ({ app }) => {
  await writeSummary(app);
  await expect(app.getByTestId('product-stage')).toHaveText('Week 2');

  await logThreeReads(app);
  await expect(app.getByTestId('product-stage')).toHaveText('Week 3');
});

test('a recital of 80% shows the missed words and completes the product', async ({ app }) => {
  await writeSummary(app);
  await logThreeReads(app);
  await app.tap('Recite');
  await app.fill('Recite from memory', 'we halve costs for manufacturers within a year');
  await app.tap('Check');
  await expect(app.page.getByRole('status')).toContainText('80%');
  await expect(app.getByTestId('missed-words')).toHaveText(['hiring', 'small']);

  await app.tap('Done');
  await expect(app.getByTestId('product-stage')).toContainText('Done');
});

test('renaming a product keeps its week', async ({ app }) => {
  await writeSummary(app);
  await app.tap('Edit product');
  await app.fill('Name', 'Hiring suite');
  await app.tap('Save');
  await app.goBack();

  await expect(app.getControl('Hiring suite')).toContainText('Week 2');
});

test('deleting a product returns to the empty list', async ({ app }) => {
  await app.tap('Edit product');
  await app.tap('Delete');
  await app.tap(app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }));

  await expect(app.getText('What do you sell?')).toBeVisible();
});
