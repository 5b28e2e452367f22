import { Platform } from 'react-native';
import { useState } from 'react';
import { IconAction, InputField, useAnnouncement } from '../../../design-system';
import { shiftMonth } from '../../../domain/month';
import { parseMonth } from '../../../domain/parseMonth';
import { useLocale } from '../../../i18n';
import { useCurrentMonth, usePayslipInput } from '../hooks';

/** The `month` field of `form`, typed or stepped. Its hint spells out how the text was read. */
export function MonthField({ form }) {
  const { t, formatDate } = useLocale('salary');
  const currentMonth = useCurrentMonth();
  const inputProps = usePayslipInput(form, 'month');
  const [steppedMonth, setSteppedMonth] = useState(null);
  useAnnouncement(steppedMonth && formatDate(steppedMonth, 'month'));
  const month = parseMonth(inputProps.value).value;

  function stepMonth(monthCount) {
    const nextMonth = month ? shiftMonth(month, monthCount) : currentMonth;
    inputProps.onChangeText(nextMonth);
    setSteppedMonth(nextMonth);
  }

  return (
    <InputField
      {...inputProps}
      hint={inputProps.hint ?? (month ? formatDate(month, 'month') : t('editor.monthHint'))}
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' })}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <>
          <IconAction
            kind="plain"
            icon="previous"
            label={t('editor.previousMonth')}
            onPress={() => stepMonth(-1)}
          />
          <IconAction
            kind="plain"
            icon="next"
            label={t('editor.nextMonth')}
            onPress={() => stepMonth(1)}
          />
        </>
      }
    />
  );
}
