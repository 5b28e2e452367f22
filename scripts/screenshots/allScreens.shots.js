// Writes one contact sheet per tour and variant to build/screens/, for review by eye.
import { test } from '../../test/support/browserTest';
import { waitForStillPage } from '../../test/support/waitForStillPage';
import { runTour, TOURS } from '../../test/tours';
import { writeContactSheet } from './writeContactSheet';

const COLUMN_COUNT = 5;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = VIEWPORTS.flatMap(viewport =>
  ['en', 'ja'].flatMap(locale =>
    ['light', 'dark'].map(colorScheme => ({ viewport, locale, colorScheme })),
  ),
);
const RUNS = TOURS.flatMap(tour =>
  (tour.data === 'filled' ? ['demo', 'longest'] : ['empty']).map(sample => ({ tour, sample })),
);

for (const options of VARIANTS) {
  test.describe(() => {
    test.use(options);

    for (const { tour, sample } of RUNS) {
      const name = [
        tour.name,
        sample,
        options.viewport.width,
        options.locale,
        options.colorScheme,
      ].join('_');
      test(name, async ({ app, page }) => {
        const images = [];
        async function capture() {
          await waitForStillPage(page);
          images.push(await page.screenshot());
        }
        await runTour(app, tour, { sample, capture });
        await writeContactSheet(`build/screens/${name}.png`, images, COLUMN_COUNT);
      });
    }
  });
}
