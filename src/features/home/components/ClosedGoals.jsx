import { useSelector } from 'react-redux';
import { GoalPreviewList } from '../../../components/goal/GoalPreviewList';
import { Disclosure } from '../../../design-system';
import { useLocale } from '../../../i18n';
import { selectClosedGoals } from '../../../stores/goals';

const MAX_GOAL_COUNT = 3;

export function ClosedGoals({ today }) {
  const { t } = useLocale('home');
  const goals = useSelector(selectClosedGoals);
  if (goals.length === 0) return null;
  return (
    <Disclosure label={t('goals.closed')}>
      <GoalPreviewList goals={goals} limit={MAX_GOAL_COUNT} today={today} />
    </Disclosure>
  );
}
