import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

const INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Draws `displayValue` as the phone does, under a transparent input that receives the events. */
export function DatePicker({
  mode,
  value,
  displayValue,
  minimumDate,
  maximumDate,
  onChange,
  accessibilityLabel,
  language,
  colorScheme,
  accentColor,
  style,
  textStyle,
}) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[style, isFocused && [styles.focused, { outlineColor: accentColor }]]}>
      <Text style={textStyle} aria-hidden>
        {displayValue}
      </Text>
      <input
        type={mode}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        lang={language}
        aria-label={accessibilityLabel}
        style={{ ...INPUT_STYLE, colorScheme, accentColor }}
        onChange={event => onChange(event.target.value)}
        onClick={event => event.target.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { outlineStyle: 'solid', outlineWidth: 2 },
});
