import { number, object } from 'yup';
import { parseMinutes } from '../../domain/duration';

export function createShortenSchema(maxMinutes) {
  const message = { key: 'industry:shorten.invalid', values: { maxMinutes } };
  return object({
    minutes: number()
      .transform((value, text) => parseMinutes(text))
      .typeError(message)
      .min(1, message)
      .max(maxMinutes, message),
  });
}
