import { FieldFrame, PillRadioGroup } from '../design-system';
import { useFormField } from '../hooks/useFormField';

/** A PillRadioGroup bound to the field `name` of `form`. */
export function FormChoiceField({ form, name, label, options }) {
  const { field } = useFormField(form, name);
  return (
    <FieldFrame label={label}>
      <PillRadioGroup
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
