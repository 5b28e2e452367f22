class SmsGatewayError extends Error {
  name = 'SmsGatewayError';

  constructor(status) {
    super(`SMS gateway responded with HTTP ${status}`);
    this.code = `HTTP_${status}`;
  }
}

/**
 * Returns an SMS sender: { sendMessage({ to, text }) }, which resolves once the message is accepted
 * for delivery and rejects otherwise. This one posts the message as JSON to `url`.
 */
export function createGatewaySmsSender({ url, authorization, timeoutMs }) {
  return {
    async sendMessage({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(authorization && { Authorization: authorization }),
        },
        body: JSON.stringify({ to, text }),
        // Following a redirect would either drop the body or send it to another host.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new SmsGatewayError(response.status);
      }
    },
  };
}
