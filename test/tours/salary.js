import {
  addMonth,
  choosePayslipPhoto,
  denyCamera,
  fillPayFields,
  installFakeCamera,
} from '../support/salaryDriver';

function scrollTo(locator, block = 'start') {
  return locator.evaluate((element, options) => element.scrollIntoView(options), { block });
}

/** A capture waits for animations to end, and a spinner's never does. */
function pauseAnimations(page) {
  return page.evaluate(() => document.getAnimations().forEach(animation => animation.pause()));
}

export const salaryTours = [
  {
    name: 'salary-empty',
    data: 'empty',
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('tab.Salary'));
      await capture('empty');
      await app.tap(new RegExp(`^${t('salary:currency.label')}`));
      await capture('currency-sheet');
      await app.tap(t('action.cancel'));
      await app.tap(t('salary:addMonth'));
      await capture('editor');
      await fillPayFields(app, { month: '5/26', deductions: '-3000' });
      await app.tap(t('action.save'));
      await capture('editor-errors');
      await fillPayFields(app, {
        month: 'R8.5',
        takeHome: '25万',
        gross: '240000',
        deductions: '0',
      });
      await scrollTo(app.getField(t('salary:field.deductions')), 'center');
      await capture('editor-warning');
      await app.tap(t('action.save'));
      await capture('one-month');
      await addMonth(app, { month: '2026-07', takeHome: '300000' });
      await capture('two-months');
      await app.tap(t('salary:peer.title'));
      await scrollTo(app.getByTestId('peer-result'), 'center');
      await capture('peer-without-birth-year');
      await app.tap(t('salary:addMonth'));
      await fillPayFields(app, { month: '2026-07', takeHome: '1' });
      await app.tap(t('salary:copy.action'));
      await capture('copy-sheet');
      await app.tap(t('salary:copy.replace'));
      await app.tap(t('action.save'));
      await capture('overwrite-sheet');
    },
  },
  {
    name: 'salary',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('tab.Salary'));
      await capture('totals');
      await app.tap(t('salary:period.all'));
      await scrollTo(app.getText(t('salary:trend.title')));
      await capture('trend');
      await app.tap(t('salary:period.3M'));
      await scrollTo(app.getText(t('salary:composition.title')));
      await capture('composition');
      await scrollTo(app.getControl(t('salary:peer.title')));
      await capture('peer-score');
      await scrollTo(app.getByTestId('study-hours'));
      await capture('study-hours');
      await app.tap(t('salary:history.seeAll'));
      await capture('history');
      await app.tap(app.getByTestId('month-entry').first());
      await capture('month-editor');
      await app.tap(t('action.delete'));
      await capture('delete-sheet');
      await app.tap(t('action.cancel'));
      await app.goBack();
      await app.tap(app.getByTestId('bonus-entry').first());
      await capture('bonus-editor');
      await app.goBack();
      await app.goBack();
      await app.tap(t('salary:bonus.add'));
      await capture('new-bonus');
    },
  },
  {
    name: 'salary-hidden',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('tab.Salary'));
      await app.tap(t('salary:hidden.switch'));
      await capture('totals');
      await scrollTo(app.getByTestId('peer-result'), 'end');
      await capture('peer-score');
      await app.tap(app.getByTestId('month-entry').first());
      await capture('masked-editor');
      await app.tap(t('salary:hidden.show'));
      await capture('revealed-editor');
    },
  },
  {
    name: 'payslip-scan',
    data: 'empty',
    prepare: app => installFakeCamera(app.page),
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('tab.Salary'));
      await app.tap(t('salary:addMonth'));
      await app.tap(t('salary:scan.action'));
      await capture('source-sheet');
      await app.tap(t('salary:scan.useCamera'));
      await app.getControl(t('salary:scan.takePhoto')).waitFor();
      await capture('camera');
      await app.tap(t('salary:scan.closeCamera'));
      await denyCamera(app.page);
      await app.tap(t('salary:scan.action'));
      await app.tap(t('salary:scan.useCamera'));
      await app.getText(t('salary:scan.status.cameraDenied')).waitFor();
      await capture('camera-denied');
      await choosePayslipPhoto(app);
      await app.getText(t('salary:scan.unreadHint')).waitFor();
      await capture('result');
      await scrollTo(app.getField(t('salary:field.incentive')));
      await capture('unread-field');

      // The fake backend answers at once, so an HTTP request is held open to show the progress.
      await app.page.route('**/api/health', route => route.fulfill({ json: { status: 'ok' } }));
      const scanRoute = new Promise(resolve => app.page.route('**/api/ocr/payslip', resolve));
      await app.load();
      await app.tap(t('tab.Salary'));
      await app.tap(t('salary:addMonth'));
      await app.tap(t('salary:scan.action'));
      await choosePayslipPhoto(app);
      await app.getText(t('salary:scan.reading')).waitFor();
      await pauseAnimations(app.page);
      await capture('reading');
      await (await scanRoute).abort();
      await app.getText(t('salary:scan.status.failed')).waitFor();
      await capture('failed');
    },
  },
];
