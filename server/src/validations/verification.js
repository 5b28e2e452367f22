import Joi from 'joi';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { RequestError } from '../lib/RequestError.js';
import { CODE_LENGTH } from '../services/verificationService.js';

// Spaces, dashes, the long vowel marks that a Japanese keyboard types for a hyphen, and the
// invisible direction marks in a number pasted from a contacts app.
const SEPARATOR_PATTERN = /[\s\p{Dash}ー\p{Cf}]/gu;
const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);

const typedText = Joi.string().allow('').required();
const codeRequestSchema = Joi.object({ phone: typedText })
  .required()
  .label('JSON body')
  .prefs({ stripUnknown: true, errors: { wrap: { label: false } } });
const codeAttemptSchema = codeRequestSchema.keys({ code: typedText });

function validateBody(schema, body) {
  const { error, value } = schema.validate(body);
  if (error) {
    throw new RequestError('invalid_request', error.message);
  }
  return value;
}

function normalizeDigits(text) {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '');
}

/** Returns `text` in E.164 format. A number without a country code belongs to `countries[0]`. */
function parsePhone(text, countries) {
  const phone = parsePhoneNumberFromString(normalizeDigits(text), {
    defaultCountry: countries[0],
    extract: false,
  });
  if (!phone?.isValid() || phone.ext) {
    throw new RequestError('invalid_phone', 'phone is not a valid mobile number');
  }
  if (!countries.includes(phone.country)) {
    throw new RequestError('unsupported_country', `phone must be in: ${countries.join(', ')}`);
  }
  return phone.number;
}

function parseCode(text) {
  const code = normalizeDigits(text);
  if (!CODE_PATTERN.test(code)) {
    throw new RequestError('malformed_code', `code must have ${CODE_LENGTH} digits`);
  }
  return code;
}

export function parseCodeRequest(body, countries) {
  const { phone } = validateBody(codeRequestSchema, body);
  return { phone: parsePhone(phone, countries) };
}

export function parseCodeAttempt(body, countries) {
  const { phone, code } = validateBody(codeAttemptSchema, body);
  return { phone: parsePhone(phone, countries), code: parseCode(code) };
}
