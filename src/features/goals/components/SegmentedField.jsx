import { FieldFrame, SegmentedControl } from '../../../design-system';
import { useFormField } from '../../../hooks/useFormField';

/** A labelled SegmentedControl bound to the field `name` of `form`. */
export function SegmentedField({ form, name, label, options }) {
  const { field } = useFormField(form, name);
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
