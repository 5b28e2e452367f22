import { countCharacters, detectLanguage, normalizeForSearch } from './text';

test('length is counted in trimmed code points', () => {
  expect(countCharacters('\u3000 𠮷野家👍 \n')).toBe(4);
});

test.each([
  ['いま忙しいんですが。', 'ja'],
  ['SaaSのROIは？', 'ja'],
  ["I'm busy right now.", 'en'],
  ['We already buy all of that from 山田商事.', 'en'],
  ['100%', 'en'],
])('the speech language of "%s" is %s', (text, language) => {
  expect(detectLanguage(text)).toBe(language);
});

test.each([
  ['ＢＵＤＧＥＴ', 'budget'],
  ['ｺｽﾄ', 'こすと'],
  ['コスト', 'こすと'],
  ['We’re', "we're"],
])('a search treats "%s" as "%s"', (text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});
