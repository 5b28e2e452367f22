import { useController } from 'react-hook-form';
import { useLocale } from '../i18n';

/** Binds the field `name` of a react-hook-form `form`, with its error message translated. */
export function useFormField(form, name) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control: form.control, name });
  const message = fieldState.error?.message;
  return { field, error: message && t(message.key, message.values) };
}
