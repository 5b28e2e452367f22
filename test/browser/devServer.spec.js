import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/browserTest';
import { buildFirstFlow } from '../tours/practice';

// The other tests use a build. Vite's development server transforms dependencies differently.
test('the development server runs the app', async ({ app, page }) => {
  const { createServer } = await import('vite');
  const server = await createServer({ logLevel: 'error', server: { strictPort: false } });
  try {
    await server.listen();
    const devApp = new AppDriver(page, server.resolvedUrls.local[0], app.language);
    await devApp.open();
    await buildFirstFlow(devApp);

    await expect(devApp.getControl('Refusal to talk')).toContainText('Complete');
  } finally {
    await page.goto('about:blank');
    await server.close();
  }
});
