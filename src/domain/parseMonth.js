import { createMonth } from './month';
import { normalizeNumericText } from './numericText';
import { parseYear } from './year';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const YEAR = '([12]\\d{3}|(?:昭和|平成|令和|[shr]) ?(?:0?[1-9]|[1-9]\\d|元))';
const MONTH = '(\\d{1,2}|[a-z]{3,9})';
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const SEPARATOR = '(?: ?[-/.,年] ?| )';
const MONTH_SUFFIX = '(?: ?月[分度]?)?';
const YEAR_FIRST = new RegExp(
  `^${YEAR}${SEPARATOR}${MONTH}(?:${MONTH_SUFFIX}|[-/.月] ?${DAY}日?)$`,
);
const DIGITS_ONLY = /^([12]\d{3})(\d{2})$/;
const YEAR_LAST = new RegExp(`^(?:(\\d{1,2})${SEPARATOR}|([a-z]{3,9})${SEPARATOR}?)([12]\\d{3})$`);
const SHORT_YEAR = new RegExp(`^${MONTH}${SEPARATOR}['’]?\\d{1,2}${MONTH_SUFFIX}$`);
const MONTH_ONLY = new RegExp(`^${MONTH}${MONTH_SUFFIX}$`);

/** Returns the number in `text`, or that of the month it names, or NaN. */
function parseMonthNumber(text) {
  const nameIndex = MONTH_NAMES.findIndex(name => name.startsWith(text));
  return nameIndex === -1 ? parseInt(text, 10) : nameIndex + 1;
}

function combineParts(yearText, monthText) {
  const monthNumber = parseMonthNumber(monthText);
  if (Number.isNaN(monthNumber)) return { error: 'format' };
  if (monthNumber < 1 || monthNumber > 12) return { error: 'monthNumber' };
  return { value: createMonth(parseYear(yearText), monthNumber) };
}

function startsWithMonth(pattern, text) {
  const match = pattern.exec(text);
  return match !== null && !Number.isNaN(parseMonthNumber(match[1]));
}

/**
 * Parses a month as people type it: '2026-5', '2026年5月', '令和8年5月', 'R8.5', 'May 2026',
 * '202605', '5/2026'. Returns `{ value }` as 'YYYY-MM', or `{ error }` with the cause: 'required',
 * 'monthNumber', 'shortYear', 'missingYear' or 'format'.
 */
export function parseMonth(text) {
  // A Japanese keyboard types ー for a hyphen, ・ for a slash and 。 for a full stop.
  const monthText = normalizeNumericText(text).replace(/[ー−–‐・。]/g, '-');
  if (monthText === '') return { error: 'required' };

  const yearFirstMatch = YEAR_FIRST.exec(monthText) ?? DIGITS_ONLY.exec(monthText);
  if (yearFirstMatch) return combineParts(yearFirstMatch[1], yearFirstMatch[2]);
  const yearLastMatch = YEAR_LAST.exec(monthText);
  if (yearLastMatch) return combineParts(yearLastMatch[3], yearLastMatch[1] ?? yearLastMatch[2]);

  if (startsWithMonth(SHORT_YEAR, monthText)) return { error: 'shortYear' };
  return { error: startsWithMonth(MONTH_ONLY, monthText) ? 'missingYear' : 'format' };
}
