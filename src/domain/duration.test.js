import fc from 'fast-check';
import { parseMinutes } from './duration';

test.each([
  '90',
  ' 90 ',
  '９０',
  '９０分',
  '90分間',
  '90 min',
  '90 Minutes',
  '1:30',
  '１：３０',
  '1h30',
  '1h 30m',
  '1 hour 30 mins',
  '1.5h',
  '1時間30分',
  '１時間半',
])('%j is 90 minutes', text => {
  expect(parseMinutes(text)).toBe(90);
});

test('a thousands separator is ignored', () => {
  expect(parseMinutes('1,200')).toBe(1200);
});

test.each([
  '',
  ' ',
  'min',
  '-5',
  '2.5',
  '1,5',
  '1e2',
  '1 30',
  '1:75',
  '30 seconds',
  'half an hour',
])('%j is refused', text => {
  expect(parseMinutes(text)).toBeNaN();
});

test('any text gives either NaN or a whole number of 0 or more', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159.,:- hm分半', '時間') });
  fc.assert(
    fc.property(textArbitrary, text => {
      const minutes = parseMinutes(text);
      return Number.isNaN(minutes) || (Number.isInteger(minutes) && minutes >= 0);
    }),
    { seed: 90, numRuns: 2000 },
  );
});
