import { useSelector } from 'react-redux';
import { GoalPreviewList } from '../../../components/goal/GoalPreviewList';
import { Notice, Section } from '../../../design-system';
import { DUE_SOON_DAY_COUNT, listGoalsDueSoon } from '../../../domain/goals';
import { useLocale } from '../../../i18n';
import { selectActiveGoals } from '../../../stores/goals';

const MAX_GOAL_COUNT = 5;

export function GoalsDueSoon({ today }) {
  const { t } = useLocale('review');
  const goals = listGoalsDueSoon(useSelector(selectActiveGoals), today);
  return (
    <Section title={t('goals.title', { dayCount: DUE_SOON_DAY_COUNT })}>
      {goals.length === 0 && <Notice icon="goal" message={t('goals.empty')} />}
      <GoalPreviewList goals={goals} limit={MAX_GOAL_COUNT} today={today} />
    </Section>
  );
}
