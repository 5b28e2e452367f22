import { applyTimeout } from '../lib/applyTimeout.js';
import { describeError } from '../lib/logger.js';
import { RequestError } from '../lib/RequestError.js';
import { defineModels } from '../models/index.js';
import { acquireAdvisoryLock, createSequelize, isOutageError } from './connection.js';
import { runMigrations } from './runMigrations.js';

const OUTAGE_RETRY_AFTER_SECONDS = 5;

/**
 * Returns the services' access to PostgreSQL. It connects and migrates on first use, and again on
 * each later use until that succeeds, so the server can start while the database is down.
 */
export function createDatabase({ url, timeoutMs, logger }) {
  const sequelize = createSequelize({
    url,
    connectTimeoutMs: timeoutMs,
    statementTimeoutMs: timeoutMs,
  });
  let migrationPromise = null;
  let isAvailable = true;

  async function migrateSchema() {
    try {
      const migrations = await runMigrations({ url, connectTimeoutMs: timeoutMs });
      logger.info('Database schema is up to date', { appliedMigrations: migrations });
    } catch (error) {
      migrationPromise = null;
      if (!isOutageError(error)) {
        // This message is safe to log, because a migration receives no request data.
        logger.error('Migration failed', { reason: error.message });
      }
      throw error;
    }
  }

  function recordRecovery() {
    if (!isAvailable) {
      logger.info('Database is available again');
    }
    isAvailable = true;
  }

  function recordOutage(error) {
    if (isAvailable) {
      logger.warn('Database is unavailable', describeError(error));
    }
    isAvailable = false;
  }

  /** Runs `operation` against the migrated schema. An outage rejects as `database_unavailable`. */
  async function runQueries(operation) {
    try {
      migrationPromise ??= migrateSchema();
      await applyTimeout(migrationPromise, timeoutMs);
      const result = await operation();
      recordRecovery();
      return result;
    } catch (error) {
      if (!isOutageError(error)) {
        throw error;
      }
      recordOutage(error);
      throw new RequestError('database_unavailable', 'The database is unavailable', {
        retryAfterSeconds: OUTAGE_RETRY_AFTER_SECONDS,
      });
    }
  }

  /** Runs `operation(transaction)`, serialized with all transactions of the same `lockName`. */
  function runLockedTransaction(lockName, operation) {
    return runQueries(() =>
      sequelize.transaction(async transaction => {
        await acquireAdvisoryLock(sequelize, lockName, transaction);
        return operation(transaction);
      }),
    );
  }

  async function closeConnections() {
    await Promise.allSettled([migrationPromise]);
    await sequelize.close();
  }

  async function close() {
    try {
      await applyTimeout(closeConnections(), timeoutMs);
    } catch (error) {
      logger.warn('Database connections did not close', describeError(error));
    }
  }

  return { sequelize, models: defineModels(sequelize), runQueries, runLockedTransaction, close };
}
