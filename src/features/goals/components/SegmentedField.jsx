import { FieldFrame, SegmentedControl } from '../../../design-system';
import { useFormField } from '../../../hooks/useFormField';
import { useLocale } from '../../../i18n';

/** Selects one of `values` for the field `name`, which is also the prefix of its text keys. */
export function SegmentedField({ form, name, values }) {
  const { t } = useLocale('goals');
  const { field } = useFormField(form, name);
  const label = t(`${name}.label`);
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={label}
        options={values.map(value => ({ value, label: t(`${name}.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
