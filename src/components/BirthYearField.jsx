import { useLocale } from '../i18n';
import { FormTextField } from './FormTextField';

/** The `birthYear` field of `form`, validated by createBirthYearRule. */
export function BirthYearField({ form }) {
  const { t } = useLocale();
  return (
    <FormTextField
      form={form}
      name="birthYear"
      label={t('birthYear.label')}
      hint={t('birthYear.hint')}
      placeholder={t('birthYear.placeholder')}
      inputMode="numeric"
    />
  );
}
