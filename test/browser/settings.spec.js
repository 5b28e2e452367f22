import { expect, test } from '../support/browserTest';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tap('Settings');
});

test('a chosen language replaces that of the device', async ({ app, page }) => {
  await app.tap('日本語');

  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
});

test('the system theme follows the device, and a chosen one does not', async ({ app, page }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(heading).toHaveCSS('color', 'rgb(244, 242, 249)');

  await app.tap('Light');
  await expect(heading).toHaveCSS('color', 'rgb(15, 17, 23)');
});

test('the birth year and peer comparison survive a relaunch', async ({ app }) => {
  await app.tap('Peer comparison');
  await app.tap('Birth year, Not set');
  await app.fill('Birth year', '平成７年');
  await app.tap('Save');
  await app.getText('Saved').waitFor();
  await app.load();
  await app.tap('Settings');

  await expect(app.getControl('Birth year, 1995')).toBeVisible();
  await expect(app.getControl('Peer comparison')).toBeChecked();
});
