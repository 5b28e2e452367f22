import { CURRENCIES } from './currency';
import { normalizeNumericText } from './numericText';

export const MAX_AMOUNT = 999_999_999;

const CURRENCY_CODES = CURRENCIES.join('|').toLowerCase();
// A Japanese keyboard's yen key types a backslash.
const CURRENCY_PREFIX = new RegExp(`^(?:[¥€£\\\\]|(?:us|au?|ca?)?\\$|${CURRENCY_CODES}) ?`);
const CURRENCY_SUFFIX = new RegExp(` ?(?:[¥€£$]|円也?|えん|yen|${CURRENCY_CODES})$`);
/** In "¥250,000-" the dash closes the amount and is not a minus sign. */
const CLOSED_YEN_AMOUNT = /^(¥.*\d)\.?[-ー]$/;
const NEGATIVE_AMOUNT = /^[-−–ー▲△].*\d|\d ?-$|^\(.*\d.*\)$/;
const EXPONENT_NOTATION = /^[\d.]+e[+-]?\d+$/;
const DECIMAL_NUMBER = /^(\d+|[1-9]\d{0,2}(?:(?:[,、] ?|[ '’])\d{3})+)(?:\.(\d+))?$/;
const DOT_GROUPED_NUMBER = /^[1-9]\d{0,2}(?:\.\d{3}){2,}$/;

// In speech the last unit is dropped: 25万5 can mean 25万5千, and 1億2000 can mean 1億2000万.
const UNITS = [
  { symbol: '億', exponent: 8, ambiguousRemainder: /^[^万]+$/ },
  { symbol: '万', exponent: 4, ambiguousRemainder: /^\d{1,2}$/ },
  { symbol: '千', exponent: 3, ambiguousRemainder: /^\d{1,2}$/ },
];

/** Parses digits with separators, multiplied by ten to the power `exponent`. */
function parseDecimal(text, exponent) {
  const match = DECIMAL_NUMBER.exec(DOT_GROUPED_NUMBER.test(text) ? text.replace(/\./g, '') : text);
  if (!match) return { error: /^\d[\d,、.'’ ]*$/.test(text) ? 'separator' : 'notNumber' };

  const [, integerPart, fractionPart = ''] = match;
  // "250.000" is 250 in English and 250,000 in German.
  if (exponent === 0 && fractionPart.length === 3) return { error: 'ambiguous' };
  if (/[1-9]/.test(fractionPart.slice(exponent))) return { error: 'fraction' };
  const shiftedDigits = fractionPart.slice(0, exponent).padEnd(exponent, '0');
  return { value: Number(integerPart.replace(/\D/g, '') + shiftedDigits) };
}

/** Parses `text` as "<count><unit><remainder>", where both parts may use smaller units. */
function parseWithUnits(text, [unit, ...smallerUnits], exponent) {
  if (!unit) return parseDecimal(text, exponent);
  const unitIndex = text.indexOf(unit.symbol);
  if (unitIndex === -1) return parseWithUnits(text, smallerUnits, exponent);

  const countText = text.slice(0, unitIndex).trim();
  const remainderText = text.slice(unitIndex + 1).trim();
  const count = parseWithUnits(countText, smallerUnits, exponent + unit.exponent);
  if (count.error || remainderText === '') return count;
  const remainder = parseWithUnits(remainderText, smallerUnits, exponent);
  if (remainder.error) return remainder;

  const isAmbiguous =
    countText.includes('.') ||
    unit.ambiguousRemainder.test(remainderText) ||
    remainder.value >= 10 ** (exponent + unit.exponent);
  return isAmbiguous ? { error: 'ambiguous' } : { value: count.value + remainder.value };
}

/**
 * Parses an amount as people type it: '250,000', '２５０，０００円', '¥250000', '25万5000', '250k'.
 * Returns `{ value }`, which is null for blank text, or `{ error }` with the cause: 'negative',
 * 'fraction', 'exponent', 'separator', 'ambiguous', 'tooLarge' or 'notNumber'.
 */
export function parseAmount(text) {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { value: null };

  const numberText = normalizedText
    .replace(CLOSED_YEN_AMOUNT, '$1')
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '')
    .replace(/k$/, '千');
  if (NEGATIVE_AMOUNT.test(numberText)) return { error: 'negative' };
  if (EXPONENT_NOTATION.test(numberText)) return { error: 'exponent' };

  const result = parseWithUnits(numberText, UNITS, 0);
  return result.value > MAX_AMOUNT ? { error: 'tooLarge' } : result;
}
