import { InputField } from '../design-system';
import { useFormField } from '../hooks/useFormField';

/** An InputField bound to the field `name` of `form`. */
export function FormTextField({ form, name, ...props }) {
  const { field, error } = useFormField(form, name);
  return (
    <InputField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...props}
    />
  );
}
