// Form rules. A validation message is `{ key, values }`, which the form fields translate.
import { string } from 'yup';
import { countCharacters } from './text';

export function createTextRule(maxLength) {
  return string()
    .trim()
    .default('')
    .test(
      'max-length',
      ({ value }) => ({
        key: 'common:validation.tooLong',
        values: { maxLength, length: countCharacters(value) },
      }),
      value => countCharacters(value) <= maxLength,
    );
}

export function createRequiredTextRule(maxLength, messageKey = 'common:validation.required') {
  return createTextRule(maxLength).required({ key: messageKey });
}
