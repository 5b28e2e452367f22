import { listMindsetPillars } from '../../src/content/mindset';
import { expect, test } from '../support/browserTest';
import { buildFirstFlow } from '../tours/practice';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.setOffline(true);
});

test('an unverified user can use all five drills offline', async ({ app }) => {
  const tapInOrder = async (...names) => {
    for (const name of names) await app.tap(name);
  };

  await buildFirstFlow(app);
  await expect(app.getControl('Refusal to talk')).toContainText('Complete');

  await tapInOrder('Back', 'Quick comeback', 'Start');
  await expect(app.getText('Your reply')).toBeVisible();

  await tapInOrder('Back', 'Order steps', 'Next');
  await expect(app.getText('2 of 5')).toBeVisible();

  await tapInOrder('Back', 'Product understanding', 'Add product');
  await app.fill('Name', 'Hiring desk');
  await app.tap('Save');
  await expect(app.getControl('Hiring desk')).toContainText('Week 1');

  await tapInOrder('Back', 'Industry understanding', 'SaaS', 'Subscribed', 'Start', 'Finish');
  await expect(app.getControl('Understand')).toBeVisible();
});

test('Mindset switches between its two pillars', async ({ app }) => {
  await app.openFromLearn('screen.mindset');

  for (const { title, cards } of listMindsetPillars('en')) {
    await app.tap(title);
    await expect(app.getByTestId('mindset-card')).toContainText(cards.map(card => card.tryToday));
  }
});

test('each layer of the Sales OS diagram opens its drill', async ({ app, page }) => {
  const paths = [
    { taps: ['Mindset'], title: 'Mindset' },
    { taps: ['Knowledge', 'Product understanding'], title: 'Product understanding' },
    { taps: ['Structure'], title: 'Order steps' },
    { taps: ['Response', 'Quick comeback'], title: 'Quick comeback' },
  ];
  await app.openFromLearn('screen.salesOs');

  for (const { taps, title } of paths) {
    for (const name of taps) await app.tap(name);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
    await app.goBack();
  }
});
