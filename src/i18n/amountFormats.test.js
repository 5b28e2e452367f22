import { formatCompact } from './amountFormats';

test.each([
  ['en', 0, '0'],
  ['en', 252_500, '252.5K'],
  ['en', 1_250_000, '1.25M'],
  ['en', 1_002_000, '1,002K'],
  ['en', 250_001, '250,001'],
  ['ja', 5000, '5,000'],
  ['ja', 255_000, '25.5万'],
  ['ja', 450_000_000, '4.5億'],
])('in %s the axis value %i is %s', (language, amount, expected) => {
  expect(formatCompact(language, amount)).toBe(expected);
});
