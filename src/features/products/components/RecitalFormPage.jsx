import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { StackPage } from '../../../components/StackPage';
import { Button, Notice } from '../../../design-system';
import { PASSING_SCORE } from '../../../domain/product';
import { toWholePercent } from '../../../domain/score';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useLocale } from '../../../i18n';
import { recitalSchema } from '../schema';

export function RecitalFormPage({ onSubmit, ...pageProps }) {
  const { t } = useLocale('products');
  const form = useForm({ resolver: yupResolver(recitalSchema), defaultValues: { recital: '' } });
  useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit(({ recital }) => onSubmit(recital));
  return (
    <StackPage footer={<Button label={t('recite.check')} onPress={submitForm} />} {...pageProps}>
      <Notice
        icon="hide"
        message={t('recite.instruction', { percent: toWholePercent(PASSING_SCORE) })}
      />
      <FormTextField
        form={form}
        name="recital"
        label={t('recite.label')}
        hint={t('recite.hint')}
        multiline
        isTall
      />
    </StackPage>
  );
}
