import { usePayslipInput } from '../hooks';
import { AmountInput } from './AmountInput';

/** An AmountInput bound to the field `name` of `form`. */
export function AmountField({ form, name, ...props }) {
  const inputProps = usePayslipInput(form, name);
  return <AmountInput {...inputProps} {...props} />;
}
