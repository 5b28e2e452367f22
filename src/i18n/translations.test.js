import { readAppSource } from '../../test/support/readAppSource';
import { createI18n, resolveLanguage } from './createI18n';
import en from './en';
import ja from './ja';

/** Returns `[path, text]` pairs, with the plural suffix removed from each path. */
function flattenEntries(value, path = []) {
  if (typeof value === 'string') return [[path.join('.').replace(/_(one|other)$/, ''), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...path, key]));
}

function mapPlaceholders(resources) {
  const listNames = text => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
  return Object.fromEntries(
    flattenEntries(resources).map(([path, text]) => [path, listNames(text)]),
  );
}

const source = readAppSource();
const keysWithoutNamespace = flattenEntries(en).map(([path]) => path.replace(/^\w+\./, ''));

test('both languages have the same keys and placeholders', () => {
  expect(mapPlaceholders(ja)).toEqual(mapPlaceholders(en));
});

test('every key that the source translates exists', () => {
  const usedKeys = [...source.matchAll(/\bt\(\s*'(?:\w+:)?([\w.]+)'/g)].map(match => match[1]);

  expect(usedKeys.filter(key => !keysWithoutNamespace.includes(key))).toEqual([]);
});

test('every key is used, literally or through a template prefix', () => {
  const literals = new Set(
    [...source.matchAll(/['"](?:\w+:)?([\w.]+)['"]/g)].map(match => match[1]),
  );
  const prefixes = [...source.matchAll(/`(?:\w+:)?([\w.]+\.)\$\{/g)].map(match => match[1]);
  const isUsed = key => literals.has(key) || prefixes.some(prefix => key.startsWith(prefix));

  expect(keysWithoutNamespace.filter(key => !isUsed(key))).toEqual([]);
});

test.each([
  ['system', ['ja', 'en'], 'ja'],
  ['system', ['fr', 'ja'], 'ja'],
  ['system', ['fr'], 'en'],
  ['en', ['ja'], 'en'],
])('the setting %s on a device with %j gives %s', (setting, deviceCodes, expected) => {
  expect(resolveLanguage(setting, deviceCodes)).toBe(expected);
});

test("a user's text is not interpreted as a placeholder or a nested key", () => {
  const customerLine = '{{count}} $t(appName)';

  expect(createI18n('en').t('comeback:promptAnnouncement', { customerLine })).toContain(
    customerLine,
  );
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => delete Intl.PluralRules);
  afterEach(() => Object.assign(Intl, { PluralRules }));

  test.each([
    ['en', 1, '1 second left'],
    ['en', 2, '2 seconds left'],
    ['ja', 1, '残り1秒'],
  ])('%s with a count of %i reads "%s"', (language, count, expected) => {
    expect(createI18n(language).t('comeback:secondsLeft', { count })).toBe(expected);
  });
});
