import { TEST_LOGIN } from '../../dev/fakeBackend';
import {
  chooseRestoreFile,
  downloadExport,
  enterCode,
  openSetting,
  sendCode,
} from '../support/accountDriver';

/** Makes the IDBObjectStore method named by `window.failingStorageMethod` throw. */
function installStorageFault(page, initialMethodName) {
  return page.addInitScript(methodName => {
    window.failingStorageMethod = methodName;
    for (const name of ['getAllKeys', 'put']) {
      const original = IDBObjectStore.prototype[name];
      IDBObjectStore.prototype[name] = function callOrFail(...args) {
        if (window.failingStorageMethod === name) throw new Error(`Injected failure of ${name}`);
        return original.apply(this, args);
      };
    }
  }, initialMethodName);
}

function setFailingStorageMethod(page, methodName) {
  return page.evaluate(name => {
    window.failingStorageMethod = name;
  }, methodName);
}

function deleteKeychain(page) {
  return page.evaluate(() => {
    indexedDB.deleteDatabase('urigeiko-keychain');
  });
}

export const accountTours = [
  {
    name: 'settings',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('tab.Settings'));
      await capture('settings');
      await app.tap(t('settings:peerComparison.title'));
      await app.tap(new RegExp(`^${t('birthYear.label')}`));
      await capture('birth-year');
      await app.goBack();
      await app.getControl(t('settings:deletion.title')).scrollIntoViewIfNeeded();
      await capture('settings-end');
      await app.tap(t('settings:privacy.title'));
      await capture('privacy');
      await app.getText(t('settings:privacy.deletion.detail')).scrollIntoViewIfNeeded();
      await capture('privacy-end');
    },
  },
  {
    name: 'verification',
    data: 'empty',
    async run(app, capture) {
      await openSetting(app, 'verification');
      await capture('phone');
      await sendCode(app, '123');
      await capture('phone-error');
      await sendCode(app, TEST_LOGIN.phone);
      await capture('code');
      await enterCode(app, '000000');
      await capture('code-error');
      await app.load({ backend: 'offline' });
      await openSetting(app, 'verification');
      await sendCode(app, TEST_LOGIN.phone);
      await capture('offline');
    },
  },
  {
    name: 'deletion',
    data: 'empty',
    async run(app, capture) {
      const { t } = app;
      await openSetting(app, 'verification');
      await sendCode(app, TEST_LOGIN.phone);
      await enterCode(app, TEST_LOGIN.code);
      await app.getText(t('settings:verification.doneTitle')).waitFor();
      await capture('verified');
      await app.tap(t('action.done'));

      await app.load({ backend: 'offline' });
      await openSetting(app, 'deletion');
      await capture('first-question');
      await app.tap(t('settings:deletion.first.confirm'));
      await capture('second-question');
      await app.tap(t('settings:deletion.second.confirm'));
      await app.getText(t('settings:deletion.status.serverFailed')).waitFor();
      await capture('pending');

      await app.openFromLearn('screen.objections');
      await app.tap(t('screen.addObjection'));
      await app.fill(t('objections:editor.objection'), t('phase.1'));
      await app.tap(t('action.save'));
      await app.getText(t('toast.saved')).waitFor();
      await deleteKeychain(app.page);
      await app.load({ backend: 'ok' });
      await app.getText(t('settings:deletion.unauthorized.title')).waitFor();
      await capture('token-lost');
      await app.tap(t('settings:deletion.unauthorized.verify'));
      await capture('verify-again');
      await sendCode(app, TEST_LOGIN.phone);
      await enterCode(app, TEST_LOGIN.code);
      await app.getText(t('settings:deletion.newData.title')).waitFor();
      await capture('new-data');
    },
  },
  {
    name: 'backup',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await openSetting(app, 'export');
      await capture('export');
      const file = await downloadExport(app, 'backup');
      await app.goBack();
      await app.tap(t('settings:restore.title'));
      await capture('restore');
      const invalidText = file.text.replace(/"dueDate":"[\d-]+"/, '"dueDate":"2027-02-30"');
      await chooseRestoreFile(app, { ...file, text: invalidText });
      await app.getText(t('settings:restore.refusedTitle')).waitFor();
      await capture('refused');
      await chooseRestoreFile(app, file);
      await app.getText(t('settings:restore.contents')).waitFor();
      await capture('contents');
      await app.tap(t('settings:restore.action'));
      await capture('question');
      await app.tap(t('settings:restore.confirm.action'));
      await app.getText(t('settings:restore.doneTitle')).waitFor();
      await capture('restored');
    },
  },
  {
    name: 'storage-failure',
    data: 'none',
    prepare: app => installStorageFault(app.page, 'getAllKeys'),
    async run(app, capture) {
      const { t, page } = app;
      await capture('recovery');
      await setFailingStorageMethod(page, 'put');
      await app.tap(t('action.retry'));
      await app.tap(t('onboarding:getStarted'));
      await app.getText(t('writeFailed')).waitFor();
      await capture('write-failed');

      await openSetting(app, 'export');
      await capture('export-empty');
      const file = await downloadExport(app, 'backup');
      await app.goBack();

      await app.tap(t('settings:restore.title'));
      await chooseRestoreFile(app, file);
      await app.tap(t('settings:restore.action'));
      await app.tap(t('settings:restore.confirm.action'));
      await app.getText(t('settings:restore.failed')).waitFor();
      await capture('restore-failed');
    },
  },
];
