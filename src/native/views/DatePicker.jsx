import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';

import { DatePickerSheet } from './DatePickerSheet';
import { formatPickerValue, getPickerDates } from './pickerValues';

/**
 * A button that opens the platform's picker. `value` is 'YYYY-MM-DD' in mode 'date' and 'HH:mm' in
 * mode 'time'; `minimumDate` and `maximumDate` are 'YYYY-MM-DD' and inclusive.
 */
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dates = getPickerDates({ mode, value, minimumDate, maximumDate });

  function confirmDate(date) {
    setIsSheetOpen(false);
    onChange(formatPickerValue(mode, date));
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...dates,
        mode,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: displayValue }}
        onPress={openPicker}
        style={({ pressed }) => [style, pressed && styles.pressed]}
      >
        <Text style={textStyle}>{displayValue}</Text>
      </Pressable>
      {isSheetOpen && (
        <DatePickerSheet
          {...dates}
          mode={mode}
          language={language}
          colorScheme={colorScheme}
          accentColor={accentColor}
          onConfirm={confirmDate}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
