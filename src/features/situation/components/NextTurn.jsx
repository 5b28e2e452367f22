import { ReplyChoiceCard } from '../../../components/ReplyChoiceCard';
import { SpeechBubble } from '../../../components/SpeechBubble';
import { DeferredContent, FadeIn, Typography, useAnnouncement } from '../../../design-system';
import { useLocale } from '../../../i18n';

/** The customer's next line and the replies to choose from. */
export function NextTurn({ node, onChoose }) {
  const { t } = useLocale('situation');
  useAnnouncement(node.customerLine);
  return (
    <>
      <SpeechBubble speaker="customer" text={node.customerLine} isCurrent />
      <Typography color="muted" align="center">
        {t('choosePrompt')}
      </Typography>
      <DeferredContent>
        {node.options.map((option, index) => (
          <FadeIn key={option.id} index={index}>
            <ReplyChoiceCard option={option} onPress={() => onChoose(option)} />
          </FadeIn>
        ))}
      </DeferredContent>
    </>
  );
}
