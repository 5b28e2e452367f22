import { runMigrations } from '../../src/database/runMigrations.js';
import { createLogger } from '../../src/lib/logger.js';
import { createPayslipRecognizer } from '../../src/ocr/index.js';
import { startServer } from '../../src/startServer.js';
import { createTestDatabase } from './database.js';
import { createRecordingSmsSender } from './recordingSmsSender.js';
import { HIGH_LIMITS, createTestConfig } from './testConfig.js';

/**
 * Starts the server on loopback with the real OCR engine, a migrated database of its own, high
 * limits and a recording SMS sender. `port` 0 selects a free port. Returns
 * { url, sentMessages, query(sql, values), close() }; `close` also drops the database.
 */
export async function startTestServer({ port = 0 } = {}) {
  const database = await createTestDatabase();
  const smsSender = createRecordingSmsSender();
  const logger = createLogger({ level: 'warn' });

  let server;
  try {
    const config = { ...createTestConfig(database.url), ...HIGH_LIMITS, port };
    await runMigrations({ url: database.url, connectTimeoutMs: config.databaseTimeoutMs });
    const recognizer = createPayslipRecognizer({ ...config.recognizer, logger });
    server = await startServer({ config, logger, recognizer, smsSender });
  } catch (error) {
    await database.drop();
    throw error;
  }

  return {
    url: `http://127.0.0.1:${server.port}`,
    sentMessages: smsSender.sentMessages,
    query: database.query,
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
