/** Failures that the client detects itself. */
const CLIENT_ERROR_CODES = Object.freeze({
  network: 'network',
  timeout: 'timeout',
  cancelled: 'cancelled',
  unexpectedResponse: 'unexpected_response',
});

/** Values of `error.code` in the server's responses. docs/server.md describes each one. */
export const SERVER_ERROR_CODES = Object.freeze({
  invalidRequest: 'invalid_request',
  requestTooLarge: 'request_too_large',
  notFound: 'not_found',
  rateLimited: 'rate_limited',
  databaseUnavailable: 'database_unavailable',
  internalError: 'internal_error',
  invalidPhone: 'invalid_phone',
  unsupportedCountry: 'unsupported_country',
  smsUnavailable: 'sms_unavailable',
  malformedCode: 'malformed_code',
  wrongCode: 'wrong_code',
  codeExpired: 'code_expired',
  invalidToken: 'invalid_token',
  missingImage: 'missing_image',
  imageTooLarge: 'image_too_large',
  unsupportedImage: 'unsupported_image',
  ocrBusy: 'ocr_busy',
  ocrUnavailable: 'ocr_unavailable',
});

export const API_ERROR_CODES = Object.freeze({ ...CLIENT_ERROR_CODES, ...SERVER_ERROR_CODES });

/**
 * The only error type that backend calls reject with. `code` is one of API_ERROR_CODES, and
 * `message` is for developers. `retryAfterSeconds` is null unless the server sent Retry-After.
 */
export class ApiError extends Error {
  constructor(code, { message = `Backend call failed: ${code}`, retryAfterSeconds = null } = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
