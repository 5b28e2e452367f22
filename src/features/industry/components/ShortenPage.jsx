import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/FormTextField';
import { StackPage } from '../../../components/StackPage';
import { Button, Row, Typography } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { createShortenSchema } from '../schema';

/** Asks how many of the timer's `maxMinutes` were spent reading. `onSave` receives seconds. */
export function ShortenPage({ book, maxMinutes, onSave, onCancel }) {
  const { t } = useLocale('industry');
  const form = useForm({
    resolver: yupResolver(createShortenSchema(maxMinutes)),
    defaultValues: { minutes: '' },
  });
  const submitForm = form.handleSubmit(({ minutes }) => onSave(minutes * 60));
  const footer = (
    <Row align="stretch">
      <Button fill kind="outline" label={t('common:action.cancel')} onPress={onCancel} />
      <Button fill label={t('common:action.save')} onPress={submitForm} />
    </Row>
  );
  return (
    <StackPage title={t('shorten.title')} subtitle={book.title} footer={footer}>
      <Typography color="muted">{t('shorten.message', { maxMinutes })}</Typography>
      <FormTextField
        form={form}
        name="minutes"
        label={t('shorten.minutes')}
        hint={t('shorten.hint')}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitForm}
      />
    </StackPage>
  );
}
