import {
  chooseRestoreFile,
  downloadExport,
  openSetting,
  requestDeletion,
} from '../support/accountDriver';
import { BACKUP_TEXT } from '../support/backupFixture';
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

test('a backup with extreme dates and unknown content ids breaks no screen', async ({ app }) => {
  const text = BACKUP_TEXT.replace(/"(bookId|itemId|nodeId|optionId|refId)":"/g, '$&removed-')
    .replace(/2026-12-(29|30)/g, '1000-01-01')
    .replace(/2027-01-(08|31)/g, '9999-12-31')
    .replace('"2026-11"', '"1900-01"');
  await app.load();
  await app.tap('Restore from a backup');
  await chooseRestoreFile(app, { name: 'backup.json', text });
  await app.tap('Restore');

  const paths = [
    ['Home', 'Progress'],
    ['Home', 'Study log'],
    ['Home', 'Weekly review'],
    ['Learn', 'Industry understanding', /^Review queue/],
    ['Learn', 'Situation practice', 'Refusal to talk'],
    ['Learn', 'Situation practice', 'Read aloud'],
    ['Learn', 'Product understanding', /^Shift planner/],
    ['Learn', 'Quick comeback'],
    ['Salary'],
  ];
  for (const [tabName, ...screenNames] of paths) {
    for (const name of [tabName, ...screenNames]) await app.tap(name);
    for (let depth = screenNames.length; depth > 0; depth -= 1) await app.goBack();
  }
  await expect(app.getText(/550,000/)).toBeVisible();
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
