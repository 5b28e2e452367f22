import { string } from 'yup';
import { parseYear } from './year';

const MIN_AGE = 10;
const MAX_AGE = 110;

export function createBirthYearRule(currentYear) {
  const minYear = currentYear - MAX_AGE;
  const maxYear = currentYear - MIN_AGE;
  const message = { key: 'common:validation.birthYear', values: { minYear, maxYear } };
  return string()
    .default('')
    .test('birth-year', message, text => {
      const year = parseYear(text);
      return year === null || (year >= minYear && year <= maxYear);
    });
}
