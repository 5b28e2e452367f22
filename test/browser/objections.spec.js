import { expect, test } from '../support/browserTest';

async function addObjection(app, objection, reply = '') {
  await app.tap('Add objection');
  await app.fill('Objection', objection);
  await app.fill('Your reply', reply);
  await app.tap('Save');
}

test.describe('offline, from an empty app', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.setOffline(true);
  });

  test('answered objections join Quick comeback', async ({ app }) => {
    await addObjection(app, 'No budget', 'When is the budget set?');
    await app.tap('Learn');
    await addObjection(app, 'No time', 'When is a better time?');
    await app.tap('Quick comeback');
    await app.tap('Start');

    await expect(app.getText(/^When is (the budget set|a better time)\?$/)).toBeVisible();
  });

  test('an objection can be answered later from a starting point, and then read aloud', async ({
    app,
  }) => {
    await app.openFromLearn('screen.objections');
    await addObjection(app, 'Head office decides');
    await expect(app.getControl('Head office decides')).toContainText('Needs a reply');

    await app.tap('Head office decides');
    await app.tap('Specific concern');
    await app.tap(app.getByTestId('reply-choice').first());
    const reply = await app.getField('Your reply').inputValue();
    await app.tap('Save');
    await app.tap('Read aloud');
    await expect(app.getText(reply)).toBeVisible();
  });

  test('an objection is deleted after a confirmation', async ({ app }) => {
    await app.openFromLearn('screen.objections');
    await addObjection(app, 'No budget');
    await app.tap('No budget');
    await app.tap('Delete');
    await expect(app.getText('Delete this objection?')).toBeVisible();
    await app.tap('Delete');

    await expect(app.getText('What stopped you today?')).toBeVisible();
  });
});

test('a list of 2,000 renders only the visible rows and finds a full-width query', async ({
  app,
}) => {
  await app.open({ sample: 'decade' });
  await app.openFromLearn('screen.objections');
  await expect(app.getControl('All 2,000')).toBeVisible();
  expect(await app.getByTestId('objection-card').count()).toBeLessThan(30);

  await app.fill('Search', 'ＬＯＣＫＥＤ\u3000（１２０１）');
  await expect(app.getByTestId('objection-card')).toHaveText([
    /locked in until next spring. \(1201\)/,
  ]);
});
