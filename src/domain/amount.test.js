import fc from 'fast-check';
import { MAX_AMOUNT, parseAmount } from './amount';

const FUZZ_OPTIONS = { seed: 250_000, numRuns: 2000 };
const CAUSES = [
  'negative',
  'fraction',
  'exponent',
  'separator',
  'ambiguous',
  'tooLarge',
  'notNumber',
];

const amounts = fc.integer({ min: 0, max: MAX_AMOUNT });
const groupDigits = amount => amount.toLocaleString('en-US');
const toFullWidth = text =>
  text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

test.each([
  '250000',
  '250,000',
  '２５０，０００円',
  '¥250000',
  '￥ 250,000',
  '\\250,000',
  '¥250,000-',
  '25万',
  '25 万円',
  ' 250 000 ',
  '250、000',
  "250'000",
  '$250,000.00',
  '250000 JPY',
  '250,000 yen',
  '250K',
  '250千円',
])('%j is 250000', text => {
  expect(parseAmount(text)).toEqual({ value: 250_000 });
});

test.each([
  ['0', 0],
  ['25万5000', 255_000],
  ['25万5,000円', 255_000],
  ['25万5千', 255_000],
  ['25万500', 250_500],
  ['25.5万', 255_000],
  ['25.55万', 255_500],
  ['1億2千万', 120_000_000],
  ['1.250.000', 1_250_000],
  ['999,999,999', MAX_AMOUNT],
])('%j is %i', (text, expected) => {
  expect(parseAmount(text)).toEqual({ value: expected });
});

test.each(['', ' ', '\u3000'])('%j is blank', text => {
  expect(parseAmount(text)).toEqual({ value: null });
});

test.each([
  ['250.5', 'fraction'],
  ['25.55555万', 'fraction'],
  ['1e5', 'exponent'],
  ['-1', 'negative'],
  ['−¥3,000', 'negative'],
  ['¥-3000', 'negative'],
  ['▲3,000', 'negative'],
  ['(3,000)', 'negative'],
  ['3000-', 'negative'],
  ['1,000,000,000', 'tooLarge'],
  ['10億', 'tooLarge'],
  ['250,00', 'separator'],
  ['25 30', 'separator'],
  ['1.250,00', 'separator'],
  ['250.000', 'ambiguous'],
  ['25万5', 'ambiguous'],
  ['1億2000', 'ambiguous'],
  ['25万50000', 'ambiguous'],
  ['25.5万5000', 'ambiguous'],
  ['25万3万', 'notNumber'],
  ['10²', 'notNumber'],
  ['0x10', 'notNumber'],
  ['25O000', 'notNumber'],
  ['200000+50000', 'notNumber'],
  ['¥', 'notNumber'],
  ['万', 'notNumber'],
])('%j is refused as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});

test('every spelling of an amount parses to that amount', () => {
  const spellings = fc.constantFrom(
    String,
    groupDigits,
    amount => groupDigits(amount).replace(/,/g, ' '),
    amount => `${amount / 10_000}万`,
    amount => `${Math.floor(amount / 10_000)}万${String(amount % 10_000).padStart(4, '0')}`,
  );
  const decorations = fc.constantFrom(
    text => ` ${text} `,
    text => `¥${text}`,
    text => `${toFullWidth(text)}円`,
  );
  fc.assert(
    fc.property(amounts, spellings, decorations, (amount, spell, decorate) => {
      expect(parseAmount(decorate(spell(amount)))).toEqual({ value: amount });
    }),
    FUZZ_OPTIONS,
  );
});

test('a foreign character among the digits is never skipped', () => {
  const characters = fc.constantFrom(...'abekxO+-*/_%#²①円¥');
  fc.assert(
    fc.property(fc.nat(999), characters, fc.nat(999), (head, character, tail) => {
      expect(parseAmount(`${head}${character}${tail}`)).toHaveProperty('error');
    }),
    FUZZ_OPTIONS,
  );
});

test('any text gives an integer within the limits, a blank or a known cause', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'00123456789,. -万千億円¥ek'), maxLength: 14 }),
  );
  fc.assert(
    fc.property(texts, text => {
      const { value, error } = parseAmount(text);
      if (error) return CAUSES.includes(error) && value === undefined;
      if (value === null) return text.trim() === '';
      return Number.isInteger(value) && value >= 0 && value <= MAX_AMOUNT;
    }),
    FUZZ_OPTIONS,
  );
});
