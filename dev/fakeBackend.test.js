import { createBackend } from '../src/api';
import { codeRequestSchema, payslipSchema } from '../src/api/responseSchemas';
import { FAKE_SESSION, TEST_LOGIN, createFakeBackend } from './fakeBackend';

const CALL_NAMES = Object.keys(createBackend({ baseUrl: '' }));

afterEach(() => {
  jest.useRealTimers();
});

test('has the calls of the real backend', () => {
  expect(Object.keys(createFakeBackend())).toEqual(['setMode', ...CALL_NAMES]);
});

test('canned replies match the response schemas', async () => {
  const backend = createFakeBackend();
  expect(payslipSchema.isValidSync(await backend.scanPayslip({}))).toBe(true);
  expect(codeRequestSchema.isValidSync(await backend.requestCode(TEST_LOGIN))).toBe(true);
});

test('accepts the test login', async () => {
  await expect(createFakeBackend().verifyCode(TEST_LOGIN)).resolves.toEqual(FAKE_SESSION);
});

test('rejects any other code', async () => {
  const result = createFakeBackend().verifyCode({ ...TEST_LOGIN, code: '000000' });
  await expect(result).rejects.toMatchObject({ code: 'wrong_code' });
});

test.each([
  ['offline', 'network'],
  ['failing', 'internal_error'],
])('in %s mode every call rejects with %s', async (mode, code) => {
  const backend = createFakeBackend();
  backend.setMode(mode);
  for (const callName of CALL_NAMES) {
    await expect(backend[callName](TEST_LOGIN)).rejects.toMatchObject({ code });
  }
});

test('in slow mode a call resolves after slowDelayMs', async () => {
  jest.useFakeTimers();
  const handleResolved = jest.fn();
  createFakeBackend({ mode: 'slow', slowDelayMs: 1000 }).checkHealth().then(handleResolved);
  await jest.advanceTimersByTimeAsync(999);
  expect(handleResolved).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleResolved).toHaveBeenCalled();
});

test('aborting a slow scan rejects with cancelled', async () => {
  const controller = new AbortController();
  const result = createFakeBackend({ mode: 'slow' }).scanPayslip({}, { signal: controller.signal });
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

test('rejects an unknown mode', () => {
  expect(() => createFakeBackend({ mode: 'down' })).toThrow('mode must be one of');
});
