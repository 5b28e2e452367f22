import { randomUUID } from 'node:crypto';

import morgan from 'morgan';

/** The id is never taken from a request header, because it is written to the log. */
export function assignRequestId(request, response, next) {
  response.locals.requestId = randomUUID();
  response.set('X-Request-Id', response.locals.requestId);
  next();
}

/** Logs the matched route in place of the URL, and no header, body or client address. */
export function createRequestLog(logger) {
  // morgan writes nothing itself when the format function returns undefined.
  return morgan((tokens, request, response) => {
    logger.info('Request finished', {
      requestId: response.locals.requestId,
      method: request.method,
      route: request.route?.path ?? null,
      status: response.headersSent ? response.statusCode : null,
      errorCode: response.locals.errorCode,
      durationMs: Number(tokens['response-time'](request, response, 0)),
    });
  });
}
