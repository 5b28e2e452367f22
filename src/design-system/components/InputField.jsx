import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../theme';
import { sizes, spacing } from '../tokens/layout';
import { containsJapanese, getFontStyle } from '../tokens/typography';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/**
 * A labelled text input; other props go to TextInput. `leading` and `trailing` are drawn inside the
 * box. Never pass `maxLength` or rewrite `value` during typing: both break Japanese composition.
 */
export function InputField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isHighlighted = false,
  isTall = false,
  leading,
  trailing,
  onBlur,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A font change during composition would commit the text, so the initial value decides.
  const [hasJapaneseValue] = useState(() => containsJapanese(inputProps.value));
  const { fontFamily, fontSize } = getFontStyle(
    'reading',
    hasJapaneseValue || containsJapanese(label),
  );

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={isLabelHidden ? null : label} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isHighlighted && fieldStyles.highlighted,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.faint}
          // iOS reveals a focused multiline input only if the page, not the input, scrolls.
          scrollEnabled={!inputProps.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            fieldStyles.text,
            styles.input,
            inputProps.multiline && styles.multiline,
            isTall && styles.tall,
            { fontFamily, fontSize },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  leading: { paddingLeft: spacing.md },
  input: {
    minHeight: sizes.field - 2,
    paddingVertical: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 2.5 * sizes.field,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  tall: { minHeight: 4 * sizes.field },
});
