import { after, beforeEach } from 'node:test';

import { runMigrations } from '../../src/database/runMigrations.js';
import { createLogger } from '../../src/lib/logger.js';
import { startServer } from '../../src/startServer.js';
import { PHONE, createApiClient } from './apiClient.js';
import { createTestDatabase } from './database.js';
import { createRecordingSmsSender } from './recordingSmsSender.js';
import { createTestConfig } from './testConfig.js';

export const STUB_PAYSLIP = {
  month: '2026-05',
  gross: 387654,
  base: 276543,
  allowances: 111111,
  incentive: 0,
  deductions: null,
  takeHome: 309876,
};

function createStubRecognizer() {
  const receivedImages = [];
  return {
    receivedImages,
    start: async () => {},
    close: async () => {},
    isReady: () => true,
    async recognize(imageBuffer) {
      receivedImages.push(imageBuffer);
      return STUB_PAYSLIP;
    },
  };
}

/** Creates a migrated database for the calling test file, emptied before each test. */
export async function setUpFileDatabase() {
  const database = await createTestDatabase();
  after(database.drop);
  await runMigrations({ url: database.url, connectTimeoutMs: 20_000 });
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'",
  );
  const tableNames = tables.map(table => table.tablename);
  beforeEach(() => database.query(tableNames.map(name => `DELETE FROM ${name}`).join(';')));

  return {
    ...database,

    /** Returns every row of every table as text. */
    async dumpRows() {
      const selects = tableNames.map(name => `SELECT '${name} ' || ${name} AS text FROM ${name}`);
      const rows = await database.query(`${selects.join(' UNION ALL ')} ORDER BY text`);
      return rows.map(row => row.text);
    },

    /** Has the effect of `seconds` passing, by moving every stored expiry back. */
    async advanceTime(seconds) {
      await database.query(`
        UPDATE rate_limit_counters SET expire = expire - ${seconds * 1000};
        UPDATE verification_codes SET expires_at = expires_at - interval '${seconds} seconds'`);
    },
  };
}

/**
 * Starts the server for the duration of test `t`, with the release limits, a stub recognizer and a
 * recording SMS sender. Returns an API client extended with the stand-ins and the log lines.
 */
export async function startStubbedServer(t, databaseUrl, options = {}) {
  const { environment, config, smsSender = createRecordingSmsSender() } = options;
  const recognizer = createStubRecognizer();
  const logLines = [];
  const { port, close } = await startServer({
    config: { ...createTestConfig(databaseUrl, environment), ...config },
    logger: createLogger({ stream: { write: line => logLines.push(line) } }),
    recognizer,
    smsSender,
  });
  t.after(close);
  const client = createApiClient(`http://127.0.0.1:${port}`);

  async function receiveCode(phone = PHONE) {
    await client.requestCode(phone).expect(200);
    return smsSender.sentMessages.at(-1).code;
  }

  async function verifyPhone(phone = PHONE) {
    const response = await client.verifyCode(await receiveCode(phone), phone).expect(200);
    return response.body;
  }

  return { ...client, port, recognizer, smsSender, logLines, receiveCode, verifyPhone };
}
