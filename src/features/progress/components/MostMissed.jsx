import { memo } from 'react';
import { MissedReplyCard } from '../../../components/recall/MissedReplyCard';
import { Section } from '../../../design-system';
import { listMostMissed } from '../../../domain/recall';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectAllReplies } from '../../../stores/replies';
import { selectReplyStats } from '../../../stores/replyStats';

const MAX_REPLY_COUNT = 5;

/** The replies with the most misses over their whole history, whatever the selected period. */
export const MostMissed = memo(function MostMissed() {
  const { t } = useLocale('progress');
  const replies = useFocusedSelector(selectAllReplies);
  const statsByStepId = useFocusedSelector(selectReplyStats);
  const entries = listMostMissed({ replies, statsByStepId, limit: MAX_REPLY_COUNT });
  if (entries.length === 0) return null;
  return (
    <Section title={t('mostMissed')}>
      {entries.map(({ reply, missCount, roundCount }) => (
        <MissedReplyCard
          key={reply.stepId}
          reply={reply}
          missLabel={t('missRatio', { missCount, roundCount })}
        />
      ))}
    </Section>
  );
});
