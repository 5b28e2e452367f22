import { number, object } from 'yup';

const TYPED_MINUTES = /^(\d+)\s*(?:分間?|min(?:ute)?s?)?$/i;

function parseMinutes(text) {
  const match = text
    .normalize('NFKC')
    .replace(/,(?=\d{3})/g, '')
    .trim()
    .match(TYPED_MINUTES);
  return match ? Number(match[1]) : NaN;
}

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
