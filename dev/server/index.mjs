import { parseConfig } from '../../server/src/config/env.js';
import { createLogger } from '../../server/src/lib/logger.js';
import { createPayslipRecognizer } from '../../server/src/ocr/index.js';
import { closeOnSignals, startServer } from '../../server/src/startServer.js';
import { LOCAL_POSTGRES_URL } from '../../server/test/support/database.js';
import { consoleSmsSender } from './consoleSmsSender.mjs';
import { createDatabaseIfMissing } from './createDatabaseIfMissing.mjs';

async function prepareDatabase(databaseUrl) {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.warn(
      `No database (${error.message || error.code}): scanning works, but for phone verification ` +
        'start PostgreSQL or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/urigeiko_dev, ' +
        'then restart.',
    );
  }
}

try {
  const config = parseConfig({
    LOG_LEVEL: 'error',
    OCR_SCANS_PER_HOUR: '100000',
    ...process.env,
    HOST: '127.0.0.1',
    APP_SECRET: 'development-only-secret-for-the-loopback-server',
    DATABASE_URL: process.env.DATABASE_URL || `${LOCAL_POSTGRES_URL}/urigeiko_dev`,
  });
  await prepareDatabase(config.databaseUrl);

  const logger = createLogger({ level: config.logLevel });
  const server = await startServer({
    config,
    logger,
    recognizer: createPayslipRecognizer({ ...config.recognizer, logger }),
    smsSender: consoleSmsSender,
  });
  closeOnSignals(server, logger);
  console.log(`Server ready at http://127.0.0.1:${server.port}; SMS codes are printed here.`);
} catch (error) {
  const hint = error.code === 'EADDRINUSE' ? '. Set PORT to a free port.' : '';
  console.error(`Server failed to start: ${error.message}${hint}`);
  process.exit(1);
}
