import axios from 'axios';

import { API_ERROR_CODES, ApiError } from './ApiError';
import { convertAxiosError } from './convertAxiosError';
import { codeRequestSchema, healthSchema, payslipSchema, sessionSchema } from './responseSchemas';

const HEALTH_TIMEOUT_MS = 3000;
const DEFAULT_TIMEOUT_MS = 10000;
const SCAN_TIMEOUT_MS = 30000;

/** Returns the calls to the server at `baseUrl`. Each rejects with an ApiError and nothing else. */
export function createBackend({ baseUrl }) {
  // No default Content-Type: a JSON one would make axios serialize FormData as JSON.
  const client = axios.create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest(config, { expectedStatus = 200, bodySchema }) {
    let response;
    try {
      response = await client.request(config);
    } catch (error) {
      throw convertAxiosError(error);
    }
    // A captive portal answers 200 to everything, so a 2xx status alone proves nothing.
    const hasExpectedBody = !bodySchema || bodySchema.isValidSync(response.data, { strict: true });
    if (response.status !== expectedStatus || !hasExpectedBody) {
      throw new ApiError(API_ERROR_CODES.unexpectedResponse, {
        message: `HTTP ${response.status} response to ${config.url} does not match the API`,
      });
    }
    return response.data;
  }

  return {
    /** Resolves when the server can scan. */
    async checkHealth() {
      await sendRequest(
        { method: 'get', url: '/health', timeout: HEALTH_TIMEOUT_MS },
        { bodySchema: healthSchema },
      );
    },

    /** Sends a code in `language` ('ja' or 'en'). Resolves { expiresInSeconds, resendAfterSeconds }. */
    requestCode({ phone, language }) {
      return sendRequest(
        {
          method: 'post',
          url: '/auth/sms/request',
          headers: { 'Accept-Language': language },
          data: { phone },
        },
        { bodySchema: codeRequestSchema },
      );
    },

    /** Resolves { uid, token }. */
    verifyCode({ phone, code }) {
      return sendRequest(
        { method: 'post', url: '/auth/sms/verify', data: { phone, code } },
        { bodySchema: sessionSchema },
      );
    },

    /**
     * Resolves the seven payslip fields, null where unread. `imagePart` is a FormData file part:
     * { uri, name, type } on the phone. Aborting `signal` rejects with the code 'cancelled'.
     */
    scanPayslip(imagePart, { signal } = {}) {
      const form = new FormData();
      form.append('image', imagePart);
      return sendRequest(
        { method: 'post', url: '/ocr/payslip', data: form, timeout: SCAN_TIMEOUT_MS, signal },
        { bodySchema: payslipSchema },
      );
    },

    /** Resolves only when the server has confirmed the deletion. */
    async deleteAccount(token) {
      await sendRequest(
        { method: 'delete', url: '/account', headers: { Authorization: `Bearer ${token}` } },
        { expectedStatus: 204 },
      );
    },
  };
}
