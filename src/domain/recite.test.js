import fc from 'fast-check';
import { hasTokens, scoreRecital } from './recite';

const PROPERTY_OPTIONS = { seed: 1 };
const textArbitrary = fc.string({
  unit: fc.constantFrom('we ', 'cut ', '30 ', 'か', 'が', 'ー', '採', '𠮷', '。', ', '),
  maxLength: 80,
  size: 'max',
});

const listMissedTexts = ({ spans }) => spans.filter(span => span.isMissed).map(span => span.text);

test.each([
  ['we cut hiring costs fast', 'We cut hiring costs.', 4, 5],
  ['we cut hiring costs fast', 'we we we we we', 1, 5],
  ['we cut hiring costs fast', 'fast costs hiring cut we', 1, 5],
  ['we cut hiring costs fast', '', 0, 5],
  ['採用コストを半分にします', '採用コストを半分にできます', 11, 12],
  ['か', 'が', 0, 1],
  ['サービス', 'サビス', 3, 4],
  ['人々', '人', 1, 2],
  ['𠮷野家', '吉野家', 2, 3],
  ['SaaSを30日で', 'SaaSを3日で', 4, 5],
  ['3.5 hours', '35 hours', 1, 2],
])('"%s" recited as "%s" matches %i of %i tokens', (summary, recital, matchedCount, tokenCount) => {
  expect(scoreRecital(summary, recital)).toMatchObject({
    matchedCount,
    tokenCount,
    score: matchedCount / tokenCount,
  });
});

test.each([
  ['full-width letters and digits', 'CRM 30', 'ｃｒｍ　３０'],
  ['half-width katakana', 'サービス', 'ｻｰﾋﾞｽ'],
  ['a combining voiced mark', 'が', 'か\u3099'],
  ['Japanese punctuation', '「早い・安い」、です。', '早い安いです'],
  ['a curly or omitted apostrophe', "it's what we don't do", 'it’s what we dont do'],
  ['a thousands separator', '1,200 firms', '1200 firms'],
  ['a hyphen', 'follow-up', 'follow up'],
  ['a space before a unit', '10GB', '10 GB'],
  ['the case of an accented letter', 'Café', 'CAFÉ'],
])('the score ignores %s', (_, summary, recital) => {
  expect(scoreRecital(summary, recital).score).toBe(1);
});

test('only the first 1.5 times the length of the summary, rounded up, is scored', () => {
  expect(scoreRecital('a b c', 'x x a b c').matchedCount).toBe(3);
  expect(scoreRecital('a b c', 'x x x a b c').matchedCount).toBe(2);
});

test('a summary without tokens scores 0', () => {
  expect(scoreRecital('!!!', '!!!').score).toBe(0);
});

test('consecutive missed words form one span, in their original case', () => {
  const result = scoreRecital('We cut Hiring Costs, very fast.', 'we cut very');

  expect(listMissedTexts(result)).toEqual(['Hiring Costs', 'fast']);
});

test.each([
  ['承認できます', '集計もできます'],
  ['集計もできます', '承認できます'],
])('with two sentences that end alike, reciting %s misses %s', (recital, expected) => {
  expect(listMissedTexts(scoreRecital('承認できます。集計もできます。', recital))).toEqual([
    expected,
  ]);
});

test('any summary recited exactly scores 1', () => {
  const summaryArbitrary = fc.string({ unit: 'grapheme' }).filter(hasTokens);
  fc.assert(
    fc.property(summaryArbitrary, summary => scoreRecital(summary, summary).score === 1),
    PROPERTY_OPTIONS,
  );
});

test('reciting more never lowers the score', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, textArbitrary, (summary, recital, addition) => {
      expect(scoreRecital(summary, recital + addition).score).toBeGreaterThanOrEqual(
        scoreRecital(summary, recital).score,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the spans join to the summary', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (summary, recital) => {
      const { spans } = scoreRecital(summary, recital);

      expect(spans.map(span => span.text).join('')).toBe(summary);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the missed spans hold exactly the unmatched tokens', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (summary, recital) => {
      const result = scoreRecital(summary, recital);
      const missedCount = scoreRecital(listMissedTexts(result).join(' '), '').tokenCount;

      expect(missedCount).toBe(result.tokenCount - result.matchedCount);
    }),
    PROPERTY_OPTIONS,
  );
});
