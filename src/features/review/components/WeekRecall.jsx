import { MissedReplyCard } from '../../../components/recall/MissedReplyCard';
import { RecallMetrics } from '../../../components/recall/RecallMetrics';
import { Section } from '../../../design-system';
import { listMostMissed, summarizeRecall } from '../../../domain/recall';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectDailyTotals } from '../../../stores/dailyTotals';
import { selectAllReplies } from '../../../stores/replies';
import { selectReplyStats } from '../../../stores/replyStats';

const MAX_REPLY_COUNT = 3;

/** The recall figures and the most missed replies of `dates`, if they have any rounds. */
export function WeekRecall({ dates }) {
  const { t } = useLocale('review');
  const summary = summarizeRecall(useFocusedSelector(selectDailyTotals), dates);
  const replies = useFocusedSelector(selectAllReplies);
  const statsByStepId = useFocusedSelector(selectReplyStats);
  if (summary.roundCount === 0) return null;

  const entries = listMostMissed({
    replies,
    statsByStepId,
    limit: MAX_REPLY_COUNT,
    recentDates: dates,
  });
  return (
    <>
      <RecallMetrics summary={summary} />
      {entries.length > 0 && (
        <Section title={t('progress:mostMissed')}>
          {entries.map(({ reply, missCount }) => (
            <MissedReplyCard
              key={reply.stepId}
              reply={reply}
              missLabel={t('missCount', { count: missCount })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
