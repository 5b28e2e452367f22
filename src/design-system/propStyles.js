// Static styles for the values of layout props, so that a render creates no style objects.
import { StyleSheet } from 'react-native';
import { spacing } from './tokens/layout';

/** Maps each `[key, value]` of `entries` to the style `{ [property]: value }`. */
export function mapToStyles(property, entries) {
  return Object.fromEntries(entries.map(([key, value]) => [key, { [property]: value }]));
}

function createKeywordStyles(property, keywords) {
  return StyleSheet.create(
    mapToStyles(
      property,
      keywords.map(keyword => [keyword, keyword]),
    ),
  );
}

const FLEX_POSITIONS = ['flex-start', 'center', 'flex-end'];

export const gapStyles = StyleSheet.create(mapToStyles('gap', Object.entries(spacing)));
export const alignStyles = createKeywordStyles('alignItems', [
  ...FLEX_POSITIONS,
  'stretch',
  'baseline',
]);
export const justifyStyles = createKeywordStyles('justifyContent', [
  ...FLEX_POSITIONS,
  'space-between',
  'space-around',
  'space-evenly',
]);
export const textAlignStyles = createKeywordStyles('textAlign', ['left', 'center', 'right']);
