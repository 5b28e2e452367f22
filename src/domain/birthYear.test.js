import { createBirthYearRule } from './birthYear';
import { parseYear } from './year';

test.each(['1995', '１９９５', ' 1995年 ', '平成7年', 'H7'])('"%s" is 1995', text => {
  expect(parseYear(text)).toBe(1995);
});

test('a blank birth year is allowed', () => {
  expect(createBirthYearRule(2027).isValidSync(' ')).toBe(true);
});

test.each(['95', '2027', '1800', '1e3', '1995.5', 'soon'])('"%s" is refused', text => {
  expect(createBirthYearRule(2027).isValidSync(text)).toBe(false);
});
