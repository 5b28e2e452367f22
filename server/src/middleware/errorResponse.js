import { finished } from 'node:stream';

import { describeError, getStackFrames } from '../lib/logger.js';
import { RequestError } from '../lib/RequestError.js';

/**
 * Sends `body` at once, but ends the response only when the rest of the request has been discarded.
 * Closing a socket during an upload resets it, and the client then never reads the error.
 */
function sendJsonAndDrainRequest(request, response, body) {
  const json = JSON.stringify(body);
  response.type('json').set('Content-Length', Buffer.byteLength(json));
  response.write(json);
  finished(request.resume(), () => response.end());
}

export function rejectUnknownRoute() {
  throw new RequestError('not_found', 'No such route');
}

/** Returns the middleware that answers every error as { error: { code, message, requestId } }. */
export function createErrorResponder(logger) {
  return function sendErrorResponse(error, request, response, next) {
    const { requestId } = response.locals;
    let requestError = error;
    if (!(error instanceof RequestError)) {
      logger.error('Unhandled error', {
        requestId,
        ...describeError(error),
        stack: getStackFrames(error),
      });
      requestError = new RequestError('internal_error', 'Internal server error');
    }
    if (response.headersSent) {
      next(requestError);
      return;
    }

    const { status, code, message, retryAfterSeconds } = requestError;
    response.locals.errorCode = code;
    response.status(status);
    if (retryAfterSeconds) {
      response.set('Retry-After', retryAfterSeconds);
    }
    if (status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    sendJsonAndDrainRequest(request, response, { error: { code, message, requestId } });
  };
}
