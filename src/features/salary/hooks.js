import { useWatch } from 'react-hook-form';
import { toMonth } from '../../domain/calendar';
import { CURRENCY_SYMBOLS } from '../../domain/currency';
import { useFormField } from '../../hooks/useFormField';
import { useSetting } from '../../hooks/useSetting';
import { useToday } from '../../hooks/useToday';
import { useLocale } from '../../i18n';
import { formatGrouped } from '../../i18n/amountFormats';

// The masks have a fixed length, so that they do not give away the number of digits.
const AMOUNT_MASK = '••••••';
const FIGURE_MASK = '•••';

export function useCurrentMonth() {
  return toMonth(useToday());
}

export function useCurrencySymbol() {
  const [currency] = useSetting('currency');
  return CURRENCY_SYMBOLS[currency];
}

/**
 * Returns formatters that obey the "Hide amounts" setting: `formatAmount` for visible text,
 * `describeAmount` for accessible names, and `maskFigure` for any other formatted figure.
 */
export function useAmountFormat() {
  const { t } = useLocale('salary');
  const symbol = useCurrencySymbol();
  const [isHidden] = useSetting('hideAmounts');
  const formatAmount = amount => `${symbol}${isHidden ? AMOUNT_MASK : formatGrouped(amount)}`;
  return {
    isHidden,
    formatAmount,
    describeAmount: amount => (isHidden ? t('hidden.amount') : formatAmount(amount)),
    maskFigure: text => (isHidden ? FIGURE_MASK : text),
  };
}

/**
 * Returns the InputField props of the field `name`. A field that a scan could not read is
 * highlighted, with a hint that says so, until it is edited.
 */
export function usePayslipInput(form, name) {
  const { t } = useLocale('salary');
  const { field, error } = useFormField(form, name);
  const isUnread = Boolean(useWatch({ control: form.control, name: `unread.${name}` }));

  function changeText(text) {
    if (isUnread) form.setValue(`unread.${name}`, false);
    field.onChange(text);
  }

  return {
    ref: field.ref,
    label: t(`field.${name}`),
    value: field.value,
    onChangeText: changeText,
    onBlur: field.onBlur,
    error,
    hint: isUnread ? t('scan.unreadHint') : undefined,
    isHighlighted: isUnread,
  };
}
