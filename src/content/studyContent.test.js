import { getBook, listIndustries, listQuizItems } from './industries';
import { listMindsetPillars } from './mindset';
import { listStepCards } from './steps';
import { getTheoryPages } from './theory';

const listAllStepCards = language => [
  ...listStepCards(language, 'appointment'),
  ...listStepCards(language, 'meeting'),
];

const LOADERS = [
  ['industries', listIndustries],
  ['steps', listAllStepCards],
  ['mindset', listMindsetPillars],
  ['theory', getTheoryPages],
];

/** Returns every `[key, value]` whose value is a string. An array's items take the array's key. */
function listStrings(value, key) {
  if (typeof value === 'string') return [[key, value]];
  if (Array.isArray(value)) return value.flatMap(item => listStrings(item, key));
  return Object.entries(value ?? {}).flatMap(([name, child]) => listStrings(child, name));
}

const listIds = content =>
  listStrings(content)
    .filter(([key]) => key === 'id')
    .map(([, id]) => id);

describe.each(LOADERS)('%s', (_, loadContent) => {
  test('both languages have the same ids, apart from the language in a book id', () => {
    const japaneseIds = listIds(loadContent('ja')).map(id => id.replace('-ja-', '-en-'));

    expect(japaneseIds).toEqual(listIds(loadContent('en')));
  });

  test('ids are unique', () => {
    const ids = listIds(loadContent('en'));

    expect(ids).toEqual([...new Set(ids)]);
  });

  test.each(['en', 'ja'])('no %s text is blank', language => {
    expect(listStrings(loadContent(language)).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe.each(['en', 'ja'])('in %s', language => {
  const industries = listIndustries(language);
  const anyText = expect.any(String);

  test('there are 11 industries', () => {
    expect(industries).toHaveLength(11);
  });

  test.each(industries)('$id lists its primer and then two books', ({ books }) => {
    expect(books).toMatchObject([
      { kind: 'primer', title: anyText, authors: null },
      { kind: 'book', title: anyText, authors: anyText },
      { kind: 'book', title: anyText, authors: anyText },
    ]);
  });

  test.each(industries)('$id has 4 explained quiz items for each reading', industry => {
    expect(industry.books.map(book => book.quizItems.length)).toEqual([4, 4, 4]);
    expect(listQuizItems(industry)).toEqual(
      new Array(12).fill({ id: anyText, prompt: anyText, explanation: anyText }),
    );
  });

  test.each(industries)('the $id primer has all six sections', ({ primer }) => {
    expect(primer).toEqual({
      buyers: anyText,
      moneyFlow: anyText,
      pains: anyText,
      calendar: anyText,
      terms: expect.arrayContaining([{ term: anyText, meaning: anyText }]),
      firstQuestions: new Array(5).fill(anyText),
    });
  });

  test.each([
    ['appointment', [1, 2, 3, 4, 5]],
    ['meeting', [1, 2, 3, 4, 5, 6]],
  ])('the %s course has the steps %j', (course, expected) => {
    expect(listStepCards(language, course).map(card => card.order)).toEqual(expected);
  });

  test.each(listAllStepCards(language))(
    '$id has a purpose, 3 examples, 2 pitfalls and a deeper panel',
    card => {
      expect(card.body).toEqual(anyText);
      expect(card.examples.length).toBeGreaterThanOrEqual(3);
      expect(card.pitfalls.length).toBeGreaterThanOrEqual(2);
      expect(card.deepDive.length).toBeGreaterThanOrEqual(1);
    },
  );

  test('mindset has two pillars of at least 6 complete cards', () => {
    const cardCounts = listMindsetPillars(language).map(
      ({ cards }) => cards.filter(card => card.title && card.idea && card.tryToday).length,
    );

    expect(cardCounts).toHaveLength(2);
    expect(Math.min(...cardCounts)).toBeGreaterThanOrEqual(6);
  });

  test('the Sales OS has its four layers, from the lowest', () => {
    expect(listIds(getTheoryPages(language).salesOs)).toEqual([
      'mindset',
      'knowledge',
      'structure',
      'response',
    ]);
  });
});

test("a book from the other language's list keeps its title and takes the local quiz", () => {
  expect(getBook('ja', 'saas-en-1')).toMatchObject({
    id: 'saas-en-1',
    title: 'Predictable Revenue',
    quizItems: getBook('ja', 'saas-ja-1').quizItems,
  });
});

test('a primer takes its title from the interface language', () => {
  expect(getBook('ja', 'saas-primer').title).toBe('SaaS企業に売るための基礎知識');
});
