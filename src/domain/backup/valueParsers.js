// A parser returns a valid JSON value, without unknown fields, or throws a BackupError.
// These replace yup here because a backup holds over 100,000 records.
import { parseISO } from 'date-fns/parseISO';
import { BackupError } from './BackupError';
import { isObject } from '../collections';

const ID_PATTERN = /^[\w-]{1,64}$/;
const DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const UTC_TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const ZONED_INSTANT_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:?\d\d)$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const SHORTEST_MONTH_DAY_COUNT = 28;

export function throwInvalidValue(reason, path) {
  throw new BackupError('invalidValue', { reason, path });
}

function createParser(isValid, reason = 'invalid') {
  return value => {
    if (!isValid(value)) throwInvalidValue(value === undefined ? 'missing' : reason);
    return value;
  };
}

/** Parses `value`, and prepends `path` to the path of its refusal. */
export function parseAtPath(parser, value, ...path) {
  try {
    return parser(value);
  } catch (error) {
    if (error instanceof BackupError) error.path.unshift(...path);
    throw error;
  }
}

function isExistingDate(text) {
  if (!DATE_PATTERN.test(text)) return false;
  const day = Number(text.slice(-2));
  return day <= SHORTEST_MONTH_DAY_COUNT || new Date(text).getUTCDate() === day;
}

function isCanonicalInstant(text) {
  return (
    isExistingDate(text.slice(0, DATE_LENGTH)) && UTC_TIME_PATTERN.test(text.slice(DATE_LENGTH))
  );
}

export function createStringParser(isValid, reason) {
  return createParser(value => typeof value === 'string' && isValid(value), reason);
}

const parseString = createParser(value => typeof value === 'string');

export const parseBoolean = createParser(value => typeof value === 'boolean');
export const parseArray = createParser(Array.isArray);
const parseObject = createParser(isObject);
export const parseDate = createStringParser(isExistingDate, 'impossibleDate');

const parseCanonicalInstant = createStringParser(isCanonicalInstant, 'impossibleDate');

/** Returns the instant in UTC with milliseconds, since records are sorted by that text. */
export function parseInstant(value) {
  if (isCanonicalInstant(parseString(value))) return value;
  // Some JSON tools rewrite instants with an offset. toJSON returns null for an invalid date.
  return parseCanonicalInstant(
    ZONED_INSTANT_PATTERN.test(value) ? parseISO(value).toJSON() : value,
  );
}

// Ids are keys of plain objects, where a name such as "__proto__" or "constructor" is taken.
export const parseId = createStringParser(id => ID_PATTERN.test(id) && !(id in Object.prototype));

export function createEnumParser(values) {
  return createParser(value => values.includes(value));
}

export function createNumberParser(min, max) {
  return createParser(value => typeof value === 'number' && value >= min && value <= max);
}

export function createIntegerParser(min, max) {
  return createParser(value => Number.isInteger(value) && value >= min && value <= max);
}

/** `maxLength` counts untrimmed code points, so that padding cannot enlarge a stored chunk. */
export function createTextParser(maxLength, { isRequired = false } = {}) {
  return value => {
    const text = parseString(value);
    // A code point is at most two UTF-16 units, so the first test spares splitting a huge string.
    if (text.length > 2 * maxLength || Array.from(text).length > maxLength) {
      throwInvalidValue('tooLong');
    }
    if (isRequired && text.trim() === '') throwInvalidValue('missing');
    return text;
  };
}

export function allowNull(parser) {
  return value => (value === null ? null : parser(value));
}

export function createListParser(itemParser, maxLength) {
  return value => {
    if (parseArray(value).length > maxLength) throwInvalidValue('tooLong');
    return value.map((item, index) => parseAtPath(itemParser, item, index));
  };
}

export function createMapParser(keyParser, valueParser, maxSize) {
  return value => {
    const keys = Object.keys(parseObject(value));
    if (keys.length > maxSize) throwInvalidValue('tooLong');
    return Object.fromEntries(
      keys.map(key => [keyParser(key), parseAtPath(valueParser, value[key], key)]),
    );
  };
}

/** `constraints` maps a field name to a predicate on the whole parsed record. */
export function createRecordParser(fieldParsers, constraints = {}) {
  const fieldNames = Object.keys(fieldParsers);
  const constrainedNames = Object.keys(constraints);
  return value => {
    parseObject(value);
    const record = {};
    for (const name of fieldNames) {
      record[name] = parseAtPath(fieldParsers[name], value[name], name);
    }
    for (const name of constrainedNames) {
      if (!constraints[name](record)) throwInvalidValue('invalid', [name]);
    }
    return record;
  };
}
