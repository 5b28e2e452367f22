/** Playwright's global setup: builds the browser entry once for all workers. */
module.exports = async function buildBrowserApp({ metadata }) {
  process.env.NODE_ENV = metadata.buildMode;
  const { build } = await import('vite');
  await build({ mode: metadata.buildMode, logLevel: 'warn' });
};
