import { StatusTag } from '../../design-system';
import { countDaysBetween } from '../../domain/calendar';
import { useLocale } from '../../i18n';

const URGENT_DAY_COUNT = 3;

/** The days left of an active goal, or the status of any other. */
export function GoalStatusTag({ goal, today }) {
  const { t } = useLocale('goals');
  if (goal.status === 'done') return <StatusTag tone="success" label={t('status.done')} />;
  if (goal.status === 'dropped') return <StatusTag tone="neutral" label={t('status.dropped')} />;

  const count = countDaysBetween(today, goal.dueDate);
  if (count < 0) return <StatusTag tone="danger" label={t('daysOverdue', { count: -count })} />;
  return (
    <StatusTag
      tone={count <= URGENT_DAY_COUNT ? 'warning' : 'neutral'}
      label={count === 0 ? t('dueToday') : t('daysLeft', { count })}
    />
  );
}
