import { SpeechBubble } from '../../../components/SpeechBubble';
import { Stack } from '../../../design-system';
import { useLocale } from '../../../i18n';

export function BuiltStep({ step, approach, onEdit }) {
  const { t } = useLocale('situation');
  return (
    <Stack>
      <SpeechBubble speaker="customer" text={step.customerLine} />
      <SpeechBubble
        speaker="rep"
        text={step.reply}
        caption={approach && t('yourApproach', { approach })}
        action={{ icon: 'edit', label: t('editWording'), onPress: onEdit }}
      />
    </Stack>
  );
}
