import { normalizeNumericText } from './numericText';

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const CLOCK_PATTERN = /^(\d{1,2}):([0-5]\d)$/;
const UNIT_PATTERN = new RegExp(
  `^(?:${NUMBER} ?(?:hours?|hrs?|h|時間) ?)?(?:(\\d+) ?(?:minutes?|mins?\\.?|m|分間?)?)?$`,
);
const THOUSANDS_SEPARATOR = /,(?=\d{3})/g;

/**
 * Parses a duration such as '90', '９０分', '1h 30m', '1.5 hours', '1:30' or '1時間半' into whole
 * minutes. Returns NaN for blank or other text.
 */
export function parseMinutes(text) {
  const normalizedText = normalizeNumericText(text)
    .replace(THOUSANDS_SEPARATOR, '')
    .replace('時間半', '時間30分');
  const match = CLOCK_PATTERN.exec(normalizedText) ?? UNIT_PATTERN.exec(normalizedText);
  if (!match || normalizedText === '') return NaN;
  const [, hours = 0, minutes = 0] = match;
  return Math.round(Number(hours) * 60) + Number(minutes);
}
