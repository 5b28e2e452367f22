import { string } from 'yup';

const MIN_AGE = 10;
const MAX_AGE = 110;
const ERA_OFFSETS = { 昭和: 1925, s: 1925, 平成: 1988, h: 1988, 令和: 2018, r: 2018 };
const YEAR_PATTERN = /^(?:(\d{4})|(昭和|平成|令和|[shr])(\d{1,2}|元))年?$/;

/** Parses '1995', '１９９５年' or '平成7年'. Returns null for blank text and NaN for other text. */
export function parseBirthYear(text) {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/[\s,]/g, '');
  if (compactText === '') return null;
  const match = YEAR_PATTERN.exec(compactText);
  if (!match) return NaN;
  const [, gregorianYear, era, eraYear] = match;
  if (gregorianYear) return Number(gregorianYear);
  return ERA_OFFSETS[era] + (eraYear === '元' ? 1 : Number(eraYear));
}

export function createBirthYearRule(currentYear) {
  const minYear = currentYear - MAX_AGE;
  const maxYear = currentYear - MIN_AGE;
  const message = { key: 'common:validation.birthYear', values: { minYear, maxYear } };
  return string()
    .default('')
    .test('birth-year', message, text => {
      const year = parseBirthYear(text);
      return year === null || (year >= minYear && year <= maxYear);
    });
}
