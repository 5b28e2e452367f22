import { MostMissedSection } from '../../../components/recall/MostMissedSection';
import { RecallMetrics } from '../../../components/recall/RecallMetrics';
import { summarizeRecall } from '../../../domain/recall';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectDailyTotals } from '../../../stores/dailyTotals';

/** The recall figures and the most missed replies of `dates`, if they have any rounds. */
export function WeekRecall({ dates }) {
  const { t } = useLocale('review');
  const summary = summarizeRecall(useFocusedSelector(selectDailyTotals), dates);
  if (summary.roundCount === 0) return null;

  return (
    <>
      <RecallMetrics summary={summary} />
      <MostMissedSection
        limit={3}
        recentDates={dates}
        formatMisses={({ missCount }) => t('missCount', { count: missCount })}
      />
    </>
  );
}
