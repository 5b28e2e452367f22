// Steps through Settings for browser tests and tours. `app` is an AppDriver.
import { readFile } from 'node:fs/promises';

/** Opens the Settings row whose title has the translation key `settings:<name>.title`. */
export async function openSetting(app, name) {
  await app.tap(app.t('tab.Settings'));
  await app.tap(app.t(`settings:${name}.title`));
}

export async function sendCode(app, phone) {
  await app.fill(app.t('settings:verification.phone'), phone);
  await app.tap(app.t('settings:verification.send'));
}

export async function enterCode(app, code) {
  await app.fill(app.t('settings:verification.code'), code);
  await app.tap(app.t('settings:verification.verify'));
}

export async function requestDeletion(app) {
  await openSetting(app, 'deletion');
  await app.tap(app.t('settings:deletion.first.confirm'));
  await app.tap(app.t('settings:deletion.second.confirm'));
}

/** On the Export screen, resolves to the `{ name, text }` of the 'backup' or 'salary' file. */
export async function downloadExport(app, fileType) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tap(app.t(`settings:export.${fileType}.action`)),
  ]);
  const path = await download.path();
  return { name: download.suggestedFilename(), text: await readFile(path, 'utf8') };
}

/** On the Restore screen, picks a file. */
export async function chooseRestoreFile(app, { name, text }) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap(app.t('settings:restore.chooseFile')),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}
