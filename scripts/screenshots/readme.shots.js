// Retakes the README's pictures from the demo sample.
import { test } from '../../test/support/browserTest';
import { installFakeVoice } from '../../test/support/installFakeVoice';
import { waitForStillPage } from '../../test/support/waitForStillPage';
import { writeContactSheet } from './writeContactSheet';

const VARIANTS = [
  { locale: 'en', colorScheme: 'light' },
  { locale: 'ja', colorScheme: 'dark' },
];

for (const options of VARIANTS) {
  test.describe(() => {
    test.use(options);

    test(`main screens, ${options.locale}`, async ({ app, page }) => {
      const { t } = app;
      const images = [];
      async function captureAfter(...keys) {
        for (const key of keys) await app.tap(t(key));
        await waitForStillPage(page);
        images.push(await page.screenshot());
      }

      await installFakeVoice(page, { durationMs: 600_000 });
      await app.open({ sample: 'demo' });
      await captureAfter();
      await captureAfter('tab.Learn', 'skill.situation', 'phase.5');
      await captureAfter('action.back', 'situation:readAloud', 'action.next');
      await captureAfter('action.back', 'action.back', 'skill.comeback', 'action.start');
      await captureAfter('action.back', 'tab.Salary');
      await writeContactSheet(`docs/images/screens-${options.locale}.png`, images, images.length);
    });
  });
}
