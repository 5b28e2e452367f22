import { AxiosError } from 'axios';

import { API_ERROR_CODES, ApiError, SERVER_ERROR_CODES } from './ApiError';

function parseRetryAfter(headerValue) {
  return /^\d+$/.test(headerValue) ? Number(headerValue) : null;
}

function convertErrorResponse({ status, headers, data }) {
  const serverError = data?.error;
  // A proxy or a captive portal answers in its own format, and its 401 is not about our token.
  if (!Object.values(SERVER_ERROR_CODES).includes(serverError?.code)) {
    return new ApiError(API_ERROR_CODES.unexpectedResponse, {
      message: `HTTP ${status} response has no known error code`,
    });
  }
  return new ApiError(serverError.code, {
    message: serverError.message,
    retryAfterSeconds: parseRetryAfter(headers['retry-after']),
  });
}

/** The axios error is not kept as a cause, because its config holds the phone number and token. */
export function convertAxiosError(error) {
  if (error.code === AxiosError.ERR_CANCELED) {
    return new ApiError(API_ERROR_CODES.cancelled);
  }
  if (error.code === AxiosError.ETIMEDOUT) {
    return new ApiError(API_ERROR_CODES.timeout);
  }
  // XMLHttpRequest reports status 0 when no response arrived.
  if (!error.response?.status) {
    return new ApiError(API_ERROR_CODES.network, { message: error.message });
  }
  return convertErrorResponse(error.response);
}
