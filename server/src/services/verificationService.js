import { randomInt, timingSafeEqual } from 'node:crypto';

import { describeError } from '../lib/logger.js';
import { RequestError } from '../lib/RequestError.js';
import { RESEND_INTERVAL_SECONDS } from './smsQuota.js';
import { formatSmsText } from './smsText.js';

export const CODE_LENGTH = 6;
const CODE_LIFETIME_SECONDS = 300;
const MAX_ATTEMPTS = 5;

function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

function isCodeActive(storedCode) {
  return (
    storedCode !== null &&
    storedCode.expiresAt > new Date() &&
    storedCode.attemptCount < MAX_ATTEMPTS
  );
}

/**
 * Sends and checks one-time codes. `phone` is always in E.164 format. Every transaction is locked
 * on the phone hash, so concurrent requests for one number run in sequence across all servers.
 * `smsSender` is null when no gateway is configured.
 */
export function createVerificationService({ database, hasher, smsQuota, smsSender, logger }) {
  const { Account, VerificationCode } = database.models;

  async function sendWithinQuota(message, requester) {
    await database.runLockedTransaction(requester.phoneHash, transaction =>
      smsQuota.consumeMessage(requester, transaction),
    );
    try {
      await smsSender.sendMessage(message);
    } catch (error) {
      logger.error('SMS delivery failed', describeError(error));
      await database.runLockedTransaction(requester.phoneHash, transaction =>
        smsQuota.refundMessage(requester, transaction),
      );
      throw new RequestError('sms_unavailable', 'The SMS gateway did not accept the message');
    }
  }

  async function sendCode({ phone, address, language }) {
    if (!smsSender) {
      throw new RequestError('sms_unavailable', 'No SMS gateway is configured');
    }
    const phoneHash = hasher.hashPhone(phone);
    const code = generateCode();
    const text = formatSmsText({ language, code, lifetimeSeconds: CODE_LIFETIME_SECONDS });
    await sendWithinQuota(
      { to: phone, text },
      { phoneHash, addressHash: hasher.hashAddress(address) },
    );

    // Stored only after the send: a failed send is refunded, so it must neither replace the
    // previous code nor grant new attempts.
    const storedCode = {
      phoneHash,
      codeHash: hasher.hashCode(phone, code),
      attemptCount: 0,
      expiresAt: new Date(Date.now() + CODE_LIFETIME_SECONDS * 1000),
    };
    await database.runLockedTransaction(phoneHash, transaction =>
      VerificationCode.upsert(storedCode, { transaction }),
    );
    return { expiresInSeconds: CODE_LIFETIME_SECONDS, resendAfterSeconds: RESEND_INTERVAL_SECONDS };
  }

  /** Returns the account, or null for a wrong code: throwing would roll back the attempt count. */
  async function redeemCode({ phoneHash, codeHash }, transaction) {
    const storedCode = await VerificationCode.findByPk(phoneHash, { transaction });
    if (!isCodeActive(storedCode)) {
      throw new RequestError('code_expired', 'phone has no active code; request a new one');
    }
    if (!timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) {
      await storedCode.increment('attemptCount', { transaction });
      return null;
    }
    await storedCode.destroy({ transaction });
    const account = await Account.findOne({ where: { phoneHash }, transaction });
    return account ?? Account.create({ phoneHash }, { transaction });
  }

  /** Returns the uid of the number's account, which the first verification creates. */
  async function verifyCode({ phone, code }) {
    const attempt = { phoneHash: hasher.hashPhone(phone), codeHash: hasher.hashCode(phone, code) };
    const account = await database.runLockedTransaction(attempt.phoneHash, transaction =>
      redeemCode(attempt, transaction),
    );
    if (!account) {
      throw new RequestError('wrong_code', 'code does not match');
    }
    return account.uid;
  }

  return { sendCode, verifyCode };
}
