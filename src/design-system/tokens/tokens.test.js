import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { readAppSource } from '../../../test/support/readAppSource';
import { ICON_GLYPHS } from '../Icon';
import { darkColors, lightColors, TONES } from './colors';
import { radius, shadows, sizes, spacing } from './layout';
import { motion } from './motion';
import { TEXT_VARIANTS } from './typography';

const source = readAppSource();

test.each([
  ['colour', /\bcolors\.(\w+)|\bcolor="(\w+)"/g, lightColors],
  ['spacing', /\bspacing\.(\w+)|\bgap="(\w+)"/g, spacing],
  ['radius', /\bradius\.(\w+)/g, radius],
  ['size', /\bsizes\.(\w+)/g, sizes],
  ['shadow', /\bshadows\.(\w+)/g, shadows],
  ['motion', /\bmotion\.(\w+)/g, motion],
  ['tone', /\btone="(\w+)"/g, TONES],
  ['text variant', /\bvariant="(\w+)"/g, TEXT_VARIANTS],
  ['icon', /(?:\bicon=|<Icon name=)"([\w-]+)"|\bicon: '([\w-]+)'/g, ICON_GLYPHS],
])('every %s key in the source exists', (kind, pattern, tokens) => {
  const usedKeys = [...source.matchAll(pattern)].map(match => match[1] ?? match[2]);

  expect(usedKeys).not.toEqual([]);
  expect(usedKeys.filter(key => !(key in tokens))).toEqual([]);
});

test('both themes have the same colour keys', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});

test('every icon has a glyph in the icon font', () => {
  expect(Object.values(ICON_GLYPHS).filter(glyph => !(glyph in glyphMap))).toEqual([]);
});
