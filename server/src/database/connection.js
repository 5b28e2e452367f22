import { ConnectionError, Sequelize } from 'sequelize';

import { TimeoutError } from '../lib/applyTimeout.js';

// SQLSTATE: connection exception, insufficient resources, operator intervention (which includes
// statement_timeout), a read-only standby and an idle transaction timeout; then socket errors.
const OUTAGE_CODE_PATTERN = /^(08|53|57|25006|25P03|ECONNRESET|EPIPE|ETIMEDOUT)/;
// The pg driver's own connection errors have no code.
const OUTAGE_MESSAGE_PATTERN = /^Connection terminated|^Query read timeout|is not queryable$/;

/** Returns a connection pool in which connecting, queuing and each statement time out. */
export function createSequelize({ url, connectTimeoutMs, statementTimeoutMs }) {
  return new Sequelize(url, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: 10, acquire: connectTimeoutMs },
    dialectOptions: {
      application_name: 'urigeiko',
      connectionTimeoutMillis: connectTimeoutMs,
      // Enforced by the client, for a database that has stopped responding.
      query_timeout: statementTimeoutMs,
      // Enforced by the database, so that a server that has stopped responding holds no lock.
      statement_timeout: statementTimeoutMs,
      idle_in_transaction_session_timeout: 2 * statementTimeoutMs,
    },
  });
}

/** Distinguishes an unreachable or overloaded database from an error in a query. */
export function isOutageError(error) {
  // Sequelize wraps the driver's error as `parent`, and Umzug wraps Sequelize's as `cause`.
  const driverError = error.parent ?? error.cause?.parent ?? error;
  return (
    error instanceof TimeoutError ||
    error instanceof ConnectionError ||
    OUTAGE_CODE_PATTERN.test(driverError.code) ||
    OUTAGE_MESSAGE_PATTERN.test(driverError.message)
  );
}

/** Waits for the lock named `lockName`, shared by all servers, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(sequelize, lockName, transaction) {
  await sequelize.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', {
    bind: [lockName],
    transaction,
  });
}
