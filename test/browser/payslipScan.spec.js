import { expect, test } from '../support/browserTest';
import { choosePayslipPhoto, denyCamera, installFakeCamera } from '../support/salaryDriver';

test.beforeEach(({ page }) => page.clock.install({ time: new Date('2027-03-01T09:00+09:00') }));

async function openEditor(app, options) {
  await app.open(options);
  await app.tap('Salary');
  await app.tap('Add month');
}

test('a photographed payslip goes through the server into a saved month', async ({
  app,
  server,
}) => {
  await openEditor(app, { server });
  await app.tap('Scan payslip');
  await choosePayslipPhoto(app);
  await app.getText('Payslip read. Check the figures, then save.').waitFor({ timeout: 40_000 });
  await app.tap('Save');
  await app.getText('Saved').waitFor();

  await app.load({ server });
  await app.tap('Salary');
  await app.tap('February 2027, ¥425,055');
  const expectedTexts = {
    Gross: '533,300',
    Deductions: '108,245',
    Base: '419,200',
    Allowances: '59,660',
    Incentive: '54,440',
  };
  for (const [label, text] of Object.entries(expectedTexts)) {
    await expect(app.getField(label)).toHaveValue(text);
  }
});

test('offline, a scan asks for manual entry and the form stays editable', async ({
  app,
  server,
}) => {
  await openEditor(app, { server });
  await app.setOffline(true);
  await app.tap('Scan payslip');
  await expect(app.getText("Couldn't read the payslip; please enter manually.")).toBeVisible();

  await app.fill('Take-home', '250000');
  await app.tap('Save');
  await expect(app.getControl('March 2027, ¥250,000')).toBeVisible();
});

test('a camera photo fills the form and keeps what was typed', async ({ app, page }) => {
  await installFakeCamera(page);
  await openEditor(app, { backend: 'ok' });
  await app.fill('Incentive', '5000');
  await app.tap('Scan payslip');
  await app.tap('Use camera');
  await page.waitForFunction(() => document.querySelector('video')?.videoWidth > 0);
  await app.tap('Take photo');

  await expect(app.getField('Take-home')).toHaveValue('270,500');
  await expect(app.getField('Incentive')).toHaveValue('5000');
});

test('a denied camera offers the file chooser', async ({ app, page }) => {
  await installFakeCamera(page);
  await openEditor(app, { backend: 'ok' });
  await denyCamera(page);
  await app.tap('Scan payslip');
  await app.tap('Use camera');
  await app.getText(/^Camera access is off/).waitFor();
  await choosePayslipPhoto(app);

  await expect(app.getField('Take-home')).toHaveValue('270,500');
});
