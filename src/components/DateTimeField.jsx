import { FieldFrame, getFontStyle, useFieldStyles, useTheme } from '../design-system';
import { useNativeViews } from '../hooks/useServices';
import { useLocale } from '../i18n';

/**
 * A field that opens the native picker. `value` is 'YYYY-MM-DD', or 'HH:mm' with `mode="time"`.
 * Also takes `onChange`, `minimumDate` and `maximumDate`.
 */
export function DateTimeField({ label, hint, error, mode = 'date', value, ...pickerProps }) {
  const { DatePicker } = useNativeViews();
  const { language, formatDate } = useLocale();
  const { colors, colorScheme } = useTheme();
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DatePicker
        mode={mode}
        value={value}
        displayValue={mode === 'date' && value ? formatDate(value) : value}
        accessibilityLabel={label}
        language={language}
        colorScheme={colorScheme}
        accentColor={colors.accent}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalid]}
        textStyle={[fieldStyles.text, getFontStyle('reading', language === 'ja')]}
        {...pickerProps}
      />
    </FieldFrame>
  );
}
