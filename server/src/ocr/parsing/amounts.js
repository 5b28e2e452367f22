// A lone S, E, f, L, Y or R before grouped digits is a misread currency sign.
const CURRENCY = String.raw`(?:[A-Z]{0,2}\$|[¥£€₹\\]|(?<![A-Za-z])(?:Rs\.?|INR|JPY|USD|GBP|[SEfLYR](?=\d+[.,]\d)))`;
const MINUS = '[-−▲△]';
const QUANTITY_UNIT = String.raw`(?: ?(?:%|時間(?!外)|[日回件人名分](?!\p{L})|(?:[Hh](?:ou)?rs?|[hHx]|[Dd]ays?)\b|/ ?[a-z]+))`;

/** Matches a number with its sign, currency and unit, but not the digits of a code like 1257L. */
export const NUMBER_PATTERN = new RegExp(
  String.raw`\(?(?:${MINUS} ?)?(?:${CURRENCY} ?${MINUS}?|(?<![A-Za-z\d])|(?<!\d)(?=\d+[.,]\d\d))` +
    String.raw`\d+(?:[.,:]+\d+)*(?:${QUANTITY_UNIT}|(?:(?<=[.,]\d{2,3})|(?![A-Za-z]))(?![.,:]?\d| ?\([a-zA-Z]\)) ?円?(?:-(?!\d))?\)?)`,
  'gu',
);

// Recognition confuses commas and points, so the length of a group decides what it is.
const GROUPED_DIGITS =
  /^(0|[1-9]\d{0,7}|[1-9]\d{0,2}(?:,\d{3}){1,2}|[1-9]\d?(?:,\d\d)+,\d{3})(?:,(\d\d))?$/;

/**
 * Parses a match of `NUMBER_PATTERN` into `{ value, isNegative }`, where `value` is the magnitude
 * in hundredths. Returns null for a count, a time, a rate or an identifier.
 */
export function parseAmount(text) {
  const [, prefix, digits, suffix] = text.match(/^(\D*)(.*\d)(\D*)$/);
  const groups = digits.replace(/[.,]+/g, ',').match(GROUPED_DIGITS);
  if (!groups || /[^ 円)-]/.test(suffix)) return null;

  const [, whole, fraction] = groups;
  // A dash after whole yen closes the figure (¥1,000-); after decimals it is a minus sign.
  const isNegative =
    new RegExp(MINUS).test(prefix) ||
    (prefix.includes('(') && suffix.includes(')')) ||
    (fraction !== undefined && suffix.includes('-'));
  return { value: 100 * Number(whole.replaceAll(',', '')) + Number(fraction ?? 0), isNegative };
}
