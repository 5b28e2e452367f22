import assert from 'node:assert/strict';

import supertest from 'supertest';

export const PHONE = '090-1234-5678';
export const OTHER_PHONE = '080-2345-6789';

/** Returns the API's calls. Each returns a supertest request, which is sent when awaited. */
export function createApiClient(url) {
  const http = supertest(url);
  return {
    url,
    http,
    getHealth: () => http.get('/health'),
    requestCode: (phone = PHONE) => http.post('/auth/sms/request').send({ phone }),
    verifyCode: (code, phone = PHONE) => http.post('/auth/sms/verify').send({ phone, code }),
    deleteAccount: token => http.delete('/account').auth(token, { type: 'bearer' }),
    scanImage: image => http.post('/ocr/payslip').attach('image', image, 'payslip.jpg'),
  };
}

/** Returns a distinct Japanese mobile number for each `index`. */
export function createPhone(index) {
  return `090${20_000_000 + index}`;
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function sendConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

/** Counts `responses` by error code, with successes under `ok`. */
export function countOutcomes(responses) {
  const counts = {};
  for (const response of responses) {
    const outcome = response.ok ? 'ok' : response.body.error.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Asserts the status, the error code and the shape that every error response has. */
export function assertError(response, expectedStatus, expectedCode) {
  const message = response.body.error?.message;
  const requestId = response.headers['x-request-id'];
  assert.deepEqual(
    { status: response.status, body: response.body },
    { status: expectedStatus, body: { error: { code: expectedCode, message, requestId } } },
  );
  assert.match(message, /\S/);
}

/** Asserts a 429 whose Retry-After is the remainder of a window that began during the test. */
export function assertRateLimited(response, windowSeconds) {
  assertError(response, 429, 'rate_limited');
  const retryAfterSeconds = Number(response.headers['retry-after']);
  assert.ok(
    retryAfterSeconds > windowSeconds / 2 && retryAfterSeconds <= windowSeconds,
    `Retry-After is ${retryAfterSeconds}; expected nearly ${windowSeconds}`,
  );
}
