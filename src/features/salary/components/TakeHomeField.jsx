import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../../i18n';
import { formatGrouped } from '../../../i18n/amountFormats';
import { computeFormTakeHome } from '../formValues';
import { usePayslipInput } from '../hooks';
import { AmountInput } from './AmountInput';

/** Shows gross less deductions until the user types another amount. */
export function TakeHomeField({ form }) {
  const { t } = useLocale('salary');
  const inputProps = usePayslipInput(form, 'takeHome');
  const [gross, deductions] = useWatch({ control: form.control, name: ['gross', 'deductions'] });
  // A field that the user has emptied stays empty until it loses the focus.
  const [isTyping, setIsTyping] = useState(false);

  const computedTakeHome = computeFormTakeHome({ gross, deductions });
  const computedText =
    computedTakeHome !== null && computedTakeHome >= 0 ? formatGrouped(computedTakeHome) : '';
  const isComputed = inputProps.value.trim() === '' && computedText !== '';

  // The form revalidates only the field that changed, and this error depends on two others.
  useEffect(() => {
    if (form.getFieldState('takeHome').invalid) form.trigger('takeHome');
  }, [form, gross, deductions]);

  function changeText(text) {
    setIsTyping(true);
    inputProps.onChangeText(text);
  }

  function handleBlur() {
    setIsTyping(false);
    inputProps.onBlur();
  }

  return (
    <AmountInput
      {...inputProps}
      value={isComputed && !isTyping ? computedText : inputProps.value}
      placeholder={computedText}
      hint={inputProps.hint ?? t(isComputed ? 'editor.computedHint' : 'editor.takeHomeHint')}
      onChangeText={changeText}
      onBlur={handleBlur}
    />
  );
}
