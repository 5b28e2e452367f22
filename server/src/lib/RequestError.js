export const STATUS_BY_ERROR_CODE = Object.freeze({
  invalid_request: 400,
  invalid_phone: 400,
  unsupported_country: 400,
  malformed_code: 400,
  wrong_code: 400,
  code_expired: 400,
  missing_image: 400,
  invalid_token: 401,
  not_found: 404,
  request_too_large: 413,
  image_too_large: 413,
  unsupported_image: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  sms_unavailable: 503,
  ocr_busy: 503,
  ocr_unavailable: 503,
});

/** An error whose code and message are sent to the client. The message never quotes input. */
export class RequestError extends Error {
  name = 'RequestError';

  constructor(code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
