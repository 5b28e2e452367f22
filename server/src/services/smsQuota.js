import {
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  countRequest,
  createRateLimitError,
  createSharedLimiter,
} from './rateLimits.js';

export const RESEND_INTERVAL_SECONDS = MINUTE_SECONDS;

/** Limits SMS messages per number, per client address and in total, in the caller's transaction. */
export function createSmsQuota({ database, limits }) {
  function listPhoneCounters(phoneHash) {
    return [
      {
        key: `sms-number-minute:${phoneHash}`,
        maxCount: limits.perNumberPerMinute,
        windowSeconds: RESEND_INTERVAL_SECONDS,
      },
      {
        key: `sms-number-day:${phoneHash}`,
        maxCount: limits.perNumberPerDay,
        windowSeconds: DAY_SECONDS,
      },
    ];
  }

  // Every transaction locks counter rows in this order, which rules out deadlocks.
  function listCounters({ phoneHash, addressHash }) {
    return [
      ...listPhoneCounters(phoneHash),
      {
        key: `sms-address-hour:${addressHash}`,
        maxCount: limits.perAddressPerHour,
        windowSeconds: HOUR_SECONDS,
      },
      { key: 'sms-total-day', maxCount: limits.totalPerDay, windowSeconds: DAY_SECONDS },
    ];
  }

  /** Throws with the longest wait if any limit is exceeded; the rollback then undoes every count. */
  async function consumeMessage(requester, transaction) {
    let longestWaitSeconds = 0;
    for (const { key, ...limit } of listCounters(requester)) {
      const limiter = createSharedLimiter(database, { ...limit, transaction });
      longestWaitSeconds = Math.max(longestWaitSeconds, await countRequest(limiter, key));
    }
    if (longestWaitSeconds > 0) {
      throw createRateLimitError(longestWaitSeconds);
    }
  }

  async function refundMessage(requester, transaction) {
    for (const { key, ...limit } of listCounters(requester)) {
      const limiter = createSharedLimiter(database, { ...limit, transaction });
      const { consumedPoints } = await limiter.reward(key);
      // Without the row, the next message starts a full window instead of finishing this one.
      if (consumedPoints <= 0) {
        await limiter.delete(key);
      }
    }
  }

  async function deletePhoneCounters(phoneHash, transaction) {
    const keys = listPhoneCounters(phoneHash).map(counter => counter.key);
    await database.models.RateLimitCounter.destroy({ where: { key: keys }, transaction });
  }

  return { consumeMessage, refundMessage, deletePhoneCounters };
}
