import { normalizeNumericText } from './numericText';

const ERA_OFFSETS = { 昭和: 1925, s: 1925, 平成: 1988, h: 1988, 令和: 2018, r: 2018 };
const YEAR_PATTERN = /^(?:(\d{4})|(昭和|平成|令和|[shr])(\d{1,2}|元))年?$/;

/** Parses '1995', '１９９５年' or '平成7年'. Returns null for blank text and NaN for other text. */
export function parseYear(text) {
  const compactText = normalizeNumericText(text).replace(/[ ,]/g, '');
  if (compactText === '') return null;
  const match = YEAR_PATTERN.exec(compactText);
  if (!match) return NaN;
  const [, gregorianYear, era, eraYear] = match;
  if (gregorianYear) return Number(gregorianYear);
  return ERA_OFFSETS[era] + (eraYear === '元' ? 1 : Number(eraYear));
}
