// Android selects a font by file name, so each weight is a family and fontWeight is never set.
const FONT_FAMILIES = {
  regular: { latin: 'PlusJakartaSans-Regular', japanese: 'MPLUS1p-Regular' },
  strong: { latin: 'PlusJakartaSans-SemiBold', japanese: 'MPLUS1p-Bold' },
  display: { latin: 'SpaceGrotesk-Bold', japanese: 'MPLUS1p-Bold' },
};

const JAPANESE_TEXT = /[\u3000-\u9fff\uff00-\uffef]/;

// `maxScale` caps the system text size, since large type is already legible.
export const TEXT_VARIANTS = {
  hero: { font: 'display', fontSize: 48, lineHeight: 56, maxScale: 1 },
  display: { font: 'display', fontSize: 30, lineHeight: 38, maxScale: 1.3 },
  title: { font: 'display', fontSize: 24, lineHeight: 31, maxScale: 1.4 },
  heading: { font: 'strong', fontSize: 20, lineHeight: 28, maxScale: 1.6 },
  spoken: { font: 'regular', fontSize: 18, lineHeight: 28, maxScale: 2 },
  spokenStrong: { font: 'strong', fontSize: 18, lineHeight: 28, maxScale: 2 },
  subheading: { font: 'strong', fontSize: 16, lineHeight: 24, maxScale: 2 },
  reading: { font: 'regular', fontSize: 16, lineHeight: 24, maxScale: 2 },
  prose: { font: 'regular', fontSize: 16, lineHeight: 28, maxScale: 2 },
  body: { font: 'regular', fontSize: 14, lineHeight: 21, maxScale: 2 },
  label: { font: 'strong', fontSize: 14, lineHeight: 21, maxScale: 2 },
  caption: { font: 'regular', fontSize: 12, lineHeight: 17, maxScale: 2 },
  tag: { font: 'strong', fontSize: 12, lineHeight: 17, maxScale: 2 },
  axis: { font: 'regular', fontSize: 11, lineHeight: 16, maxScale: 1.2 },
};

export function containsJapanese(text) {
  return JAPANESE_TEXT.test(text);
}

export function getFontStyle(variant, isJapanese) {
  const { font, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[font][isJapanese ? 'japanese' : 'latin'];
  return { fontFamily, fontSize, lineHeight };
}
