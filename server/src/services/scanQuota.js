import { RateLimiterMemory } from 'rate-limiter-flexible';

import { applyTimeout } from '../lib/applyTimeout.js';
import {
  HOUR_SECONDS,
  countRequest,
  createRateLimitError,
  createSharedLimiter,
} from './rateLimits.js';

/**
 * Limits scans per client address. Each scan is counted both in memory and in the database, so
 * an outage neither stops scanning nor resets a client's count on this server. `timeoutMs` is the
 * longest that an unresponsive database can delay a scan or its refusal.
 */
export function createScanQuota({ database, hasher, scansPerHour, timeoutMs }) {
  const localLimiter = new RateLimiterMemory({ points: scansPerHour, duration: HOUR_SECONDS });
  const sharedLimiter = createSharedLimiter(database, {
    maxCount: scansPerHour,
    windowSeconds: HOUR_SECONDS,
  });

  async function countInDatabase(key) {
    try {
      const counting = database.runQueries(() => countRequest(sharedLimiter, key));
      return await applyTimeout(counting, timeoutMs);
    } catch {
      // The in-memory count decides. runQueries logs the outage.
      return 0;
    }
  }

  async function consumeScan(address) {
    const key = `scan-address-hour:${hasher.hashAddress(address)}`;
    const localWaitSeconds = await countRequest(localLimiter, key);
    if (localWaitSeconds > 0) {
      throw createRateLimitError(localWaitSeconds);
    }
    const sharedWaitSeconds = await countInDatabase(key);
    if (sharedWaitSeconds > 0) {
      // The local window may end later than the shared one; refused scans must not fill it.
      await localLimiter.reward(key);
      throw createRateLimitError(sharedWaitSeconds);
    }
  }

  return { consumeScan };
}
