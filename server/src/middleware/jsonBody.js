import express from 'express';

import { RequestError } from '../lib/RequestError.js';

const MAX_BODY_BYTES = 4096;

const parseJson = express.json({ limit: MAX_BODY_BYTES, inflate: false });

// The parser's own messages quote the body.
function convertParserError(error) {
  return error.status === 413
    ? new RequestError('request_too_large', `JSON body exceeds ${MAX_BODY_BYTES} bytes`)
    : new RequestError('invalid_request', 'Body must be an uncompressed JSON object in UTF-8');
}

export function parseJsonBody(request, response, next) {
  parseJson(request, response, error => next(error && convertParserError(error)));
}
