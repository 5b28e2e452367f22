import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';

/** Serves the built app on a free port. `/api` is proxied to `serverUrl` if there is one. */
async function serveApp(workerInfo, serverUrl) {
  const { preview } = await import('vite');
  const proxy = serverUrl && {
    '/api/': { target: serverUrl, rewrite: path => path.replace(/^\/api/, '') },
  };
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: `build/web-${workerInfo.config.metadata.buildMode}` },
    preview: { host: '127.0.0.1', port: 0, proxy },
  });
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}

export const test = baseTest.extend({
  appUrl: [
    async ({}, provide, workerInfo) => {
      const site = await serveApp(workerInfo);
      await provide(site.url);
      await site.close();
    },
    { scope: 'worker' },
  ],

  /** The real server on a database of its own. Reach it with `app.open({ server })`. */
  server: [
    async ({}, provide, workerInfo) => {
      const { startTestServer } = await import('../../server/test/support/startTestServer.js');
      const server = await startTestServer();
      const site = await serveApp(workerInfo, server.url);
      await provide({ ...server, appUrl: site.url });
      await site.close();
      await server.close();
    },
    { scope: 'worker' },
  ],

  /** Drives the app, and fails the test on a console error or an uncaught exception. */
  app: async ({ page, appUrl, locale }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      // Chromium itself logs each refused or failed API request.
      const isRequestFailure = message.location().url.includes('/api/');
      if (message.type() === 'error' && !isRequestFailure) errors.push(message.text());
    });
    await provide(new AppDriver(page, appUrl, locale.slice(0, 2)));
    expect(errors).toEqual([]);
  },
});

export { expect };
