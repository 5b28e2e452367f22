import { format } from 'date-fns/format';
import fc from 'fast-check';
import { parseMonth } from './parseMonth';

const FUZZ_OPTIONS = { seed: 202_605, numRuns: 2000 };
const CAUSES = ['required', 'monthNumber', 'shortYear', 'missingYear', 'format'];

test.each([
  '2026-05',
  '2026-5',
  '2026/05',
  '2026.5',
  '2026 5',
  ' 2026 - 05 ',
  '2026年5月',
  '２０２６年５月分',
  '2026年 5月度',
  '２０２６ー０５',
  '2026・5',
  '202605',
  '5/2026',
  '05.2026',
  'May 2026',
  'may, 2026',
  'MAY2026',
  '2026 May',
  '令和8年5月',
  '令和 8 年 5 月',
  'R8.5',
  'r08/05',
  '2026-05-25',
  '2026年5月25日',
])('%j is 2026-05', text => {
  expect(parseMonth(text)).toEqual({ value: '2026-05' });
});

test.each([
  ['令和元年5月', '2019-05'],
  ['H31.4', '2019-04'],
  ['Sept. 2026', '2026-09'],
  ['2026-12', '2026-12'],
])('%j is %s', (text, expected) => {
  expect(parseMonth(text)).toEqual({ value: expected });
});

test.each([
  [' ', 'required'],
  ['2026-13', 'monthNumber'],
  ['202600', 'monthNumber'],
  ['5/26', 'shortYear'],
  ['8年5月', 'shortYear'],
  ["May '26", 'shortYear'],
  ['5月', 'missingYear'],
  ['May', 'missingYear'],
  ['2026', 'format'],
  ['20265', 'format'],
  ['052026', 'format'],
  ['05/06/2026', 'format'],
  ['Ma 2026', 'format'],
  ['Maybe 2026', 'format'],
  ['R0.5', 'format'],
  ['2026-1²', 'format'],
])('%j is refused as %s', (text, error) => {
  expect(parseMonth(text)).toEqual({ error });
});

test('every spelling of a month parses to that month', () => {
  const patterns = fc.constantFrom(
    'yyyy-M',
    'yyyy/MM',
    'yyyy年M月',
    'yyyyMM',
    'M/yyyy',
    'MMM yyyy',
    'MMMM yyyy',
    'yyyy-MM-dd',
  );
  const years = fc.integer({ min: 1960, max: 2100 });
  fc.assert(
    fc.property(years, fc.nat(11), patterns, (year, monthIndex, pattern) => {
      const date = new Date(year, monthIndex, 15);
      expect(parseMonth(format(date, pattern))).toEqual({ value: format(date, 'yyyy-MM') });
    }),
    FUZZ_OPTIONS,
  );
});

test('any text gives a real month or a known cause', () => {
  const tokens = fc.constantFrom('2026', 'may', '令和', ...'0123459-/. 年月日r元');
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: tokens, maxLength: 6 }));
  fc.assert(
    fc.property(texts, text => {
      const { value, error } = parseMonth(text);
      return error ? CAUSES.includes(error) : /^[12]\d{3}-(0[1-9]|1[0-2])$/.test(value);
    }),
    FUZZ_OPTIONS,
  );
});
