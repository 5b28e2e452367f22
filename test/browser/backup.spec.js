import {
  chooseRestoreFile,
  downloadExport,
  openSetting,
  requestDeletion,
} from '../support/accountDriver';
import { expect, test } from '../support/browserTest';

test('a backup restored from onboarding exports the same data again', async ({ app }) => {
  await app.open({ sample: 'demo' });
  await openSetting(app, 'export');
  const file = await downloadExport(app, 'backup');
  await app.goBack();
  await requestDeletion(app);

  await app.tap('Restore from a backup');
  await chooseRestoreFile(app, file);
  await expect(app.getText('450')).toBeVisible();
  await app.tap('Restore');
  await expect(app.getText('Data restored')).toBeVisible();

  await app.open({ sample: 'demo' });
  await openSetting(app, 'export');
  const { text } = await downloadExport(app, 'backup');
  expect(JSON.parse(text)).toEqual({ ...JSON.parse(file.text), exportedAt: expect.any(String) });
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('the salary CSV has Japanese headings after a byte order mark', async ({ app }) => {
    await app.open({ sample: 'demo' });
    await openSetting(app, 'export');
    const { name, text } = await downloadExport(app, 'salary');

    expect(name).toMatch(/^urigeiko-salary-[\d-]{10}\.csv$/);
    expect(text).toMatch(/^\uFEFF支給月,区分,名称,総支給額,.*\r\n\d{4}-\d\d,給与,,\d+,/);
  });
});
