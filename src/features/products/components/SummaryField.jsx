import { useWatch } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { MIN_SUMMARY_LENGTH } from '../../../domain/product';
import { countCharacters, TEXT_LIMITS } from '../../../domain/text';
import { useLocale } from '../../../i18n';

/** The summary input, with a live count against the minimum and then the maximum length. */
export function SummaryField({ form }) {
  const { t } = useLocale('products');
  const length = countCharacters(useWatch({ control: form.control, name: 'summary' }));
  const hint =
    length < MIN_SUMMARY_LENGTH
      ? t('summary.countBelowMinimum', { length, minLength: MIN_SUMMARY_LENGTH })
      : t('summary.count', { length, maxLength: TEXT_LIMITS.note });
  return (
    <FormTextField
      form={form}
      name="summary"
      label={t('summary.label')}
      placeholder={t('summary.placeholder')}
      hint={hint}
      multiline
      isTall
    />
  );
}
