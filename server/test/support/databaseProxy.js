import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Starts a loopback TCP proxy to `databaseUrl`. Returns { url, setMode, close }.
 * Modes: 'up' forwards traffic, 'down' closes every connection, 'hung' discards all traffic.
 */
export async function startDatabaseProxy(databaseUrl, initialMode = 'up') {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let mode = initialMode;

  function forwardTraffic(source, destination) {
    sockets.add(source);
    source.on('data', chunk => mode === 'up' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer({ noDelay: true }, client => {
    if (mode === 'down') {
      client.destroy();
      return;
    }
    const upstream = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    forwardTraffic(client, upstream);
    forwardTraffic(upstream, client);
  });

  function setMode(nextMode) {
    mode = nextMode;
    if (mode === 'down') {
      sockets.forEach(socket => socket.destroy());
    }
  }

  function close() {
    setMode('down');
    server.close();
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  return { url: url.href, setMode, close };
}
