import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/browserTest';
import { findLayoutFaults } from '../support/findLayoutFaults';
import { waitForStillPage } from '../support/waitForStillPage';
import { runTour, TOURS } from '../tours';

// Between them the variants cover both languages, themes, sizes and text lengths.
const VARIANTS = [
  {
    sample: 'longest',
    locale: 'en-GB',
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
  },
  { sample: 'demo', locale: 'ja-JP', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
];

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const { sample, ...options } of VARIANTS) {
  test.describe(`${options.locale}, ${options.colorScheme}, ${options.viewport.width} wide`, () => {
    test.use(options);

    for (const tour of TOURS) {
      test(`the ${tour.name} screens are accessible, translated and unclipped`, async ({
        app,
        page,
      }) => {
        async function capture(screenName) {
          await waitForStillPage(page);
          expect.soft(await findLayoutFaults(page), screenName).toEqual([]);
          expect.soft(await findSeriousViolations(page), screenName).toEqual([]);
        }
        await runTour(app, tour, { sample, capture });
      });
    }
  });
}
