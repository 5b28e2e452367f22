import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { EditorPage } from '../../../components/EditorPage';
import { FormTextField } from '../../../components/FormTextField';
import { SpeechBubble } from '../../../components/SpeechBubble';
import { useLocale } from '../../../i18n';
import { rewordStep } from '../../../stores/flows';
import { useFlowEditing } from '../hooks';
import { replySchema } from '../schema';

export function ReplyEditorScreen({ route }) {
  const { phase, stepIndex } = route.params;
  const { t } = useLocale('situation');
  const { course, steps } = useFlowEditing(phase);
  const step = steps[stepIndex];
  const form = useForm({
    resolver: yupResolver(replySchema),
    defaultValues: { reply: step.reply },
  });
  return (
    <EditorPage
      title={t('editWording')}
      form={form}
      createSaveAction={({ reply }) => rewordStep({ course, phase, stepIndex, reply })}
    >
      <SpeechBubble speaker="customer" text={step.customerLine} />
      <FormTextField
        form={form}
        name="reply"
        label={t('common:yourReply')}
        hint={t('wordingHint')}
        multiline
        autoFocus
      />
    </EditorPage>
  );
}
