import { describeError, getStackFrames } from '../lib/logger.js';

// SKIP LOCKED keeps the cleanup from deadlocking with a request that is renewing several counters.
const DELETE_EXPIRED_COUNTERS_SQL = `
  DELETE FROM rate_limit_counters WHERE key IN (
    SELECT key FROM rate_limit_counters WHERE expire <= $1 FOR UPDATE SKIP LOCKED
  )`;
const DELETE_EXPIRED_CODES_SQL = 'DELETE FROM verification_codes WHERE expires_at <= $1';

/**
 * Deletes expired codes and counters now and every `intervalMs`. As with any use of the database,
 * this first applies pending migrations. Returns a function that stops the timer.
 */
export function startExpiredRowCleanup({ database, intervalMs, logger }) {
  let isStopped = false;

  async function deleteExpiredRows() {
    try {
      await database.runQueries(async () => {
        const now = new Date();
        await database.sequelize.query(DELETE_EXPIRED_COUNTERS_SQL, { bind: [now.getTime()] });
        await database.sequelize.query(DELETE_EXPIRED_CODES_SQL, { bind: [now] });
      });
    } catch (error) {
      // runQueries logs an outage, and shutdown may close the pool during a run.
      if (error.code !== 'database_unavailable' && !isStopped) {
        logger.error('Cleanup failed', { ...describeError(error), stack: getStackFrames(error) });
      }
    }
  }

  const timer = setInterval(deleteExpiredRows, intervalMs);
  deleteExpiredRows();

  return function stopCleanup() {
    isStopped = true;
    clearInterval(timer);
  };
}
