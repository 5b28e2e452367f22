import { useMemo } from 'react';
import { Section } from '../../design-system';
import { listMostMissed } from '../../domain/recall';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useLocale } from '../../i18n';
import { selectAllReplies } from '../../stores/replies';
import { selectReplyStats } from '../../stores/replyStats';
import { MissedReplyCard } from './MissedReplyCard';

/**
 * The `limit` replies with the most misses on `recentDates` or, without them, over all time.
 * `formatMisses` receives `{ missCount, roundCount }`.
 */
export function MostMissedSection({ limit, recentDates, formatMisses }) {
  const { t } = useLocale('progress');
  const replies = useFocusedSelector(selectAllReplies);
  const statsByStepId = useFocusedSelector(selectReplyStats);
  const entries = useMemo(
    () => listMostMissed({ replies, statsByStepId, limit, recentDates }),
    [replies, statsByStepId, limit, recentDates],
  );
  if (entries.length === 0) return null;
  return (
    <Section title={t('mostMissed')}>
      {entries.map(({ reply, ...counts }) => (
        <MissedReplyCard key={reply.stepId} reply={reply} missLabel={formatMisses(counts)} />
      ))}
    </Section>
  );
}
