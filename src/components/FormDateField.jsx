import { useFormField } from '../hooks/useFormField';
import { DateTimeField } from './DateTimeField';

/** A DateTimeField bound to the field `name` of `form`. */
export function FormDateField({ form, name, ...props }) {
  const { field, error } = useFormField(form, name);
  return <DateTimeField value={field.value} onChange={field.onChange} error={error} {...props} />;
}
