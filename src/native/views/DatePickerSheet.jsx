import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The system's own labels and sheet colours: this sheet is the counterpart of Android's dialog.
const BUTTON_LABELS = {
  en: { cancel: 'Cancel', confirm: 'Done' },
  ja: { cancel: 'キャンセル', confirm: '完了' },
};
const BACKGROUND_COLORS = { light: '#FFFFFF', dark: '#1C1C1E' };

/** Presents the iOS picker, which is a plain view with no dialog of its own. */
export function DatePickerSheet({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  colorScheme,
  accentColor,
  onConfirm,
  onCancel,
}) {
  const [selectedDate, setSelectedDate] = useState(value);
  const insets = useSafeAreaInsets();
  const labels = BUTTON_LABELS[language];
  const labelStyle = [styles.label, { color: accentColor }];
  const getButtonStyle = ({ pressed }) => [styles.button, pressed && styles.pressed];

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} onPress={onCancel} style={styles.backdrop} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={[
          styles.sheet,
          { backgroundColor: BACKGROUND_COLORS[colorScheme], paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.toolbar}>
          <Pressable accessibilityRole="button" onPress={onCancel} style={getButtonStyle}>
            <Text style={labelStyle}>{labels.cancel}</Text>
          </Pressable>
          <Pressable
            accessibilityRole="button"
            onPress={() => onConfirm(selectedDate)}
            style={getButtonStyle}
          >
            <Text style={[labelStyle, styles.confirmLabel]}>{labels.confirm}</Text>
          </Pressable>
        </View>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={language}
          themeVariant={colorScheme}
          accentColor={accentColor}
          onValueChange={(_event, date) => setSelectedDate(date)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { minHeight: 52, justifyContent: 'center', paddingHorizontal: 20 },
  pressed: { opacity: 0.5 },
  label: { fontSize: 17 },
  confirmLabel: { fontWeight: '600' },
  picker: { alignSelf: 'center' },
});
