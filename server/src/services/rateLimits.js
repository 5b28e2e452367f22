import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { RequestError } from '../lib/RequestError.js';

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Returns a fixed-window limiter whose counters all servers share. `transaction` is optional. */
export function createSharedLimiter(database, { maxCount, windowSeconds, transaction }) {
  // The library's own Sequelize adapter takes a new connection for each query, outside any
  // transaction, so it is given the `query` method of a pg client instead.
  const storeClient = {
    async query({ text, values }) {
      const [rows] = await database.sequelize.query(text, { bind: values, transaction });
      return { rows, rowCount: rows.length };
    },
  };
  return new RateLimiterPostgres({
    storeClient,
    storeType: 'client',
    tableName: database.models.RateLimitCounter.tableName,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: maxCount,
    duration: windowSeconds,
  });
}

/** Counts one request for `key`. Returns the seconds until it would be allowed: 0 if it is. */
export async function countRequest(limiter, key) {
  try {
    await limiter.consume(key);
    return 0;
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      return Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    }
    throw rejection;
  }
}

export function createRateLimitError(retryAfterSeconds) {
  const message = `Rate limit exceeded; retry after ${retryAfterSeconds} s`;
  return new RequestError('rate_limited', message, { retryAfterSeconds });
}
