import { createHmac } from 'node:crypto';

/**
 * Returns HMAC-SHA-256 functions keyed by `appSecret`. Phone numbers, codes and addresses have so
 * few possible values that an unkeyed hash could be reversed by enumeration.
 */
export function createKeyedHasher(appSecret) {
  function hashValues(purpose, ...values) {
    return createHmac('sha256', appSecret)
      .update(JSON.stringify([purpose, ...values]))
      .digest('base64url');
  }

  return {
    hashPhone: phone => hashValues('phone', phone),
    hashCode: (phone, code) => hashValues('code', phone, code),
    hashAddress: address => hashValues('address', address),
  };
}
