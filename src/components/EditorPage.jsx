import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, IconAction } from '../design-system';
import { useDialog } from '../hooks/useDialog';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSave } from '../hooks/useSave';
import { useLocale } from '../i18n';
import { StackPage } from './StackPage';

/**
 * The frame of a form screen: a pinned save bar, a question before edits are discarded, and an
 * optional delete button. It closes after a save or a deletion.
 *
 * @param form the result of react-hook-form's useForm
 * @param createSaveAction maps valid form values to a Redux action, or to null to stay open; may
 *   be async
 * @param deletion `{ title, message, action }`: the confirmation and the Redux action of a deletion
 */
export function EditorPage({ form, createSaveAction, deletion, ...pageProps }) {
  const { t } = useLocale();
  const { confirm } = useDialog();
  const save = useSave();
  const { isDirty } = useFormState({ control: form.control });
  const closeScreen = useDiscardGuard(isDirty);
  const isSubmittedRef = useRef(false);

  async function submitValues(values) {
    // A second tap can arrive while the screen is sliding away.
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const action = await createSaveAction(values);
    isSubmittedRef.current = Boolean(action);
    if (!action) return;
    save(action);
    closeScreen();
  }

  async function confirmDeletion() {
    const { title, message, action } = deletion;
    if (await confirm({ title, message, confirmLabel: t('action.delete'), isDestructive: true })) {
      closeScreen();
      save(action, t('toast.deleted'));
    }
  }

  return (
    <StackPage
      headerAction={
        deletion && (
          <IconAction icon="delete" label={t('action.delete')} onPress={confirmDeletion} />
        )
      }
      footer={<Button label={t('action.save')} onPress={form.handleSubmit(submitValues)} />}
      {...pageProps}
    />
  );
}
