const PAYSLIP_PHOTO_PATH = 'server/test/payslips/fixtures/ja-photo.jpg';

/** Fills the open editor. The keys of `texts` are field names, such as `takeHome`. */
export async function fillPayFields(app, texts) {
  for (const [name, text] of Object.entries(texts)) {
    await app.fill(app.t(`salary:field.${name}`), text);
  }
}

async function addRecord(app, buttonKey, texts) {
  await app.tap(app.t(buttonKey));
  await fillPayFields(app, texts);
  await app.tap(app.t('action.save'));
  await app.getField(app.t('salary:field.month')).waitFor({ state: 'hidden' });
}

export const addMonth = (app, texts) => addRecord(app, 'salary:addMonth', texts);
export const addBonus = (app, texts) => addRecord(app, 'salary:bonus.add', texts);

/** Taps "Choose photo" and answers the file chooser with a photographed payslip. */
export async function choosePayslipPhoto(app) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(app.t('salary:scan.choosePhoto'));
  await (await fileChooser).setFiles(PAYSLIP_PHOTO_PATH);
}

/** Replaces the browser's camera with a blank picture. Setting `window.isCameraDenied` denies it. */
export function installFakeCamera(page) {
  return page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      if (window.isCameraDenied) throw new DOMException('Permission denied', 'NotAllowedError');
      const canvas = document.createElement('canvas');
      const context = canvas.getContext('2d');
      const stream = canvas.captureStream();
      context.fillStyle = 'dimgray';
      context.fillRect(0, 0, canvas.width, canvas.height);
      return stream;
    };
  });
}

export function denyCamera(page) {
  return page.evaluate(() => {
    window.isCameraDenied = true;
  });
}
