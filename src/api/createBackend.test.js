const BASE_URL = 'https://api.example.test';
const PHONE = '090-1234-5678';
const IMAGE_PART = { uri: 'file:///cache/payslip.jpg', name: 'payslip.jpg', type: 'image/jpeg' };
const PAYSLIP = {
  month: '2026-05',
  gross: 300000,
  base: 250000,
  allowances: 50000,
  incentive: 0,
  deductions: null,
  takeHome: 240000,
};

let handleSentRequest;

/** The part of React Native's XMLHttpRequest that axios uses. */
class FakeXMLHttpRequest {
  requestHeaders = {};
  onloadend = null;
  status = 0;

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.requestHeaders[name] = value;
  }

  send(body) {
    this.body = body;
    handleSentRequest(this);
  }

  abort() {
    this.isAborted = true;
  }

  getAllResponseHeaders() {
    return this.responseHeaders;
  }

  receiveResponse(status, body = '', responseHeaders = '') {
    const responseText = typeof body === 'string' ? body : JSON.stringify(body);
    Object.assign(this, { status, responseText, responseHeaders });
    this.onloadend();
  }
}

/** Like React Native's FormData, it keeps a file part as an object and has `getParts`. */
class FakeFormData {
  parts = [];

  append(fieldName, value) {
    this.parts.push({ fieldName, ...value });
  }

  getParts() {
    return this.parts;
  }
}

// axios selects its adapter from these globals when it loads.
Object.assign(global, { XMLHttpRequest: FakeXMLHttpRequest, FormData: FakeFormData });
const { ApiError, createBackend } = require('.');

const backend = createBackend({ baseUrl: BASE_URL });
const CALLS = {
  checkHealth: () => backend.checkHealth(),
  requestCode: () => backend.requestCode({ phone: PHONE, language: 'ja' }),
  verifyCode: () => backend.verifyCode({ phone: PHONE, code: '012345' }),
  scanPayslip: options => backend.scanPayslip(IMAGE_PART, options),
  deleteAccount: () => backend.deleteAccount('session-token'),
};
const CALL_NAMES = Object.keys(CALLS);

async function startCall(callName, options) {
  const sentRequest = new Promise(resolve => {
    handleSentRequest = resolve;
  });
  const result = CALLS[callName](options);
  return { request: await sentRequest, result };
}

describe('requests', () => {
  test.each([
    ['checkHealth', 'GET', '/health', 3000],
    ['requestCode', 'POST', '/auth/sms/request', 10000],
    ['verifyCode', 'POST', '/auth/sms/verify', 10000],
    ['scanPayslip', 'POST', '/ocr/payslip', 30000],
    ['deleteAccount', 'DELETE', '/account', 10000],
  ])('%s sends %s %s with a timeout of %i ms', async (callName, method, path, timeout) => {
    const { request } = await startCall(callName);
    expect(request).toMatchObject({ method, url: `${BASE_URL}${path}`, timeout });
  });

  test('requestCode sends the phone as JSON and the language as a header', async () => {
    const { request } = await startCall('requestCode');
    expect(JSON.parse(request.body)).toEqual({ phone: PHONE });
    expect(request.requestHeaders['Accept-Language']).toBe('ja');
  });

  test('verifyCode sends the phone and the code as JSON', async () => {
    const { request } = await startCall('verifyCode');
    expect(JSON.parse(request.body)).toEqual({ phone: PHONE, code: '012345' });
  });

  test('scanPayslip appends the image part unchanged', async () => {
    const { request } = await startCall('scanPayslip');
    expect(request.body.getParts()).toEqual([{ fieldName: 'image', ...IMAGE_PART }]);
  });

  test('scanPayslip leaves Content-Type to the platform, which adds the boundary', async () => {
    const { request } = await startCall('scanPayslip');
    expect(request.requestHeaders).not.toHaveProperty('Content-Type');
  });

  test('deleteAccount sends the token as a bearer header', async () => {
    const { request } = await startCall('deleteAccount');
    expect(request.requestHeaders.Authorization).toBe('Bearer session-token');
  });
});

describe('successful responses', () => {
  test.each([
    ['requestCode', { expiresInSeconds: 300, resendAfterSeconds: 60 }],
    ['verifyCode', { uid: 'account-uid', token: 'session-token' }],
    ['scanPayslip', PAYSLIP],
  ])('%s resolves the response body', async (callName, body) => {
    const { request, result } = await startCall(callName);
    request.receiveResponse(200, body);
    await expect(result).resolves.toEqual(body);
  });

  test.each([
    ['checkHealth', 200, { status: 'ok' }],
    ['deleteAccount', 204, ''],
  ])('%s resolves on status %i', async (callName, status, body) => {
    const { request, result } = await startCall(callName);
    request.receiveResponse(status, body);
    await expect(result).resolves.toBeUndefined();
  });
});

describe('failures', () => {
  test.each(CALL_NAMES)('%s rejects the 200 page of a captive portal', async callName => {
    const { request, result } = await startCall(callName);
    request.receiveResponse(200, '<html>Sign in to Wi-Fi</html>');
    await expect(result).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  test.each([
    ['an empty 200', 'deleteAccount', 200, ''],
    ["a proxy's 401", 'deleteAccount', 401, 'Unauthorized'],
    ['an unknown error code', 'requestCode', 403, { error: { code: 'blocked' } }],
    ['a session without a token', 'verifyCode', 200, { uid: 'account-uid' }],
    ['an amount as a string', 'scanPayslip', 200, { ...PAYSLIP, gross: '300000' }],
    ['an invalid month', 'scanPayslip', 200, { ...PAYSLIP, month: '2026-13' }],
    ['a missing field', 'scanPayslip', 200, { ...PAYSLIP, base: undefined }],
  ])('%s is an unexpected response to %s', async (description, callName, status, body) => {
    const { request, result } = await startCall(callName);
    request.receiveResponse(status, body);
    await expect(result).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  test("a refusal is an ApiError with the server's code", async () => {
    const { request, result } = await startCall('verifyCode');
    request.receiveResponse(400, { error: { code: 'wrong_code', message: 'code does not match' } });
    await expect(result).rejects.toBeInstanceOf(ApiError);
    await expect(result).rejects.toMatchObject({ code: 'wrong_code', retryAfterSeconds: null });
  });

  test('Retry-After becomes retryAfterSeconds', async () => {
    const { request, result } = await startCall('requestCode');
    request.receiveResponse(429, { error: { code: 'rate_limited' } }, 'Retry-After: 42');
    await expect(result).rejects.toMatchObject({ code: 'rate_limited', retryAfterSeconds: 42 });
  });

  test('a connection failure has the code network', async () => {
    const { request, result } = await startCall('checkHealth');
    request.onerror({});
    await expect(result).rejects.toMatchObject({ code: 'network' });
  });

  test('an expired timeout has the code timeout', async () => {
    const { request, result } = await startCall('requestCode');
    request.ontimeout();
    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });

  test('aborting the signal cancels the upload', async () => {
    const controller = new AbortController();
    const { request, result } = await startCall('scanPayslip', { signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(request.isAborted).toBe(true);
  });
});
