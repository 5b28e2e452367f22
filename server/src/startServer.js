import { createApp } from './app.js';
import { createDatabase } from './database/createDatabase.js';
import { startHttpServer } from './httpServer.js';
import { startExpiredRowCleanup } from './services/expiredRowCleanup.js';

/**
 * Starts `recognizer`, then listens. It does not wait for the database. Returns { port, close };
 * `close` finishes the requests in progress and then releases the recognizer and the database.
 */
export async function startServer({ config, logger, recognizer, smsSender }) {
  const database = createDatabase({
    url: config.databaseUrl,
    timeoutMs: config.databaseTimeoutMs,
    logger,
  });
  const stopCleanup = startExpiredRowCleanup({
    database,
    intervalMs: config.cleanupIntervalMs,
    logger,
  });
  let httpServer;

  async function close() {
    stopCleanup();
    await httpServer?.close();
    await Promise.all([recognizer.close(), database.close()]);
  }

  try {
    const app = createApp({ config, database, logger, recognizer, smsSender });
    await recognizer.start();
    httpServer = await startHttpServer(app, config);
  } catch (error) {
    await close();
    throw error;
  }

  if (!smsSender) {
    logger.warn('SMS_GATEWAY_URL is not set; POST /auth/sms/request responds with 503');
  }
  logger.info('Server is listening', { port: httpServer.port });
  return { port: httpServer.port, close };
}

/** Closes `server` and exits on SIGTERM or SIGINT. */
export function closeOnSignals(server, logger) {
  let isClosing = false;

  async function handleSignal(signal) {
    // npm forwards a signal that the process group has already received.
    if (isClosing) {
      return;
    }
    isClosing = true;
    logger.info('Server is shutting down', { signal });
    await server.close();
    // Sockets to an unresponsive database would keep the event loop alive.
    process.exit(0);
  }

  process.on('SIGTERM', handleSignal);
  process.on('SIGINT', handleSignal);
}
