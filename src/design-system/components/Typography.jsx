import { StyleSheet, Text } from 'react-native';
import { mapToStyles, textAlignStyles } from '../propStyles';
import { createStyles } from '../theme';
import { containsJapanese, getFontStyle, TEXT_VARIANTS } from '../tokens/typography';

/**
 * All text. `variant` is a key of TEXT_VARIANTS and `color` a theme colour key. The font follows
 * the text, not the interface language, so Japanese always gets Japanese glyph shapes.
 */
export function Typography({ variant = 'body', color = 'text', align, style, children, ...props }) {
  const colorStyles = useColorStyles();
  const isJapanese = containsJapanese(String(children));
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        isJapanese ? japaneseStyles[variant] : latinStyles[variant],
        colorStyles[color],
        textAlignStyles[align],
        style,
      ]}
      {...props}
    >
      {children}
    </Text>
  );
}

const useColorStyles = createStyles(colors =>
  mapToStyles(
    'color',
    Object.entries(colors).filter(([, value]) => typeof value === 'string'),
  ),
);

function createVariantStyles(isJapanese) {
  const variants = Object.keys(TEXT_VARIANTS);
  return StyleSheet.create(
    Object.fromEntries(variants.map(variant => [variant, getFontStyle(variant, isJapanese)])),
  );
}

const latinStyles = createVariantStyles(false);
const japaneseStyles = createVariantStyles(true);
