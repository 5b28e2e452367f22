import { createSecretKey, hkdfSync } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { RequestError } from '../lib/RequestError.js';

const ALGORITHM = 'HS256';

/**
 * Tokens are signed rather than stored, so a deleted account's token can still be distinguished
 * from a forged one. They have no expiry: a token lasts as long as its account.
 */
export function createSessionTokens(appSecret) {
  const key = createSecretKey(Buffer.from(hkdfSync('sha256', appSecret, '', 'session-token', 32)));

  return {
    signToken: uid => jwt.sign({}, key, { algorithm: ALGORITHM, subject: uid }),

    /** Returns the uid that `token` was signed for. */
    verifyToken(token) {
      try {
        return jwt.verify(token, key, { algorithms: [ALGORITHM] }).sub;
      } catch {
        throw new RequestError('invalid_token', 'The bearer token is missing or invalid');
      }
    },
  };
}
