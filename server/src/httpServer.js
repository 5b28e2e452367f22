import { once } from 'node:events';
import { createServer } from 'node:http';

// The app abandons a scan after 30 s, so neither an upload nor a shutdown needs longer.
const REQUEST_TIMEOUT_MS = 30_000;
// Longer than the 60 s for which common load balancers reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Serves `app` and returns { port, close }. `close` waits for the requests in progress. */
export async function startHttpServer(app, { host, port }) {
  const server = createServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      connectionsCheckingInterval: 5000,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    app,
  );

  // server.close() closes only the keep-alive connections that are idle when it is called.
  server.on('request', (request, response) => {
    response.on('close', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
  });

  async function close() {
    const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearTimeout(deadline);
  }

  await once(server.listen(port, host), 'listening');
  return { port: server.address().port, close };
}
