import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { GoalPreviewList } from '../../../components/goal/GoalPreviewList';
import { ROUTES } from '../../../components/routes';
import { Section } from '../../../design-system';
import { HORIZONS } from '../../../domain/goals';
import { useLocale } from '../../../i18n';
import { selectActiveGoals } from '../../../stores/goals';
import { NoGoalsCard } from './NoGoalsCard';

const MAX_GOALS_PER_HORIZON = 5;

/** The active goals with the earliest due dates, grouped by horizon. */
export function ActiveGoals({ today }) {
  const { t } = useLocale('home');
  const navigation = useNavigation();
  const goals = useSelector(selectActiveGoals);
  if (goals.length === 0) return <NoGoalsCard />;

  const horizons = HORIZONS.filter(horizon => goals.some(goal => goal.horizon === horizon));
  return horizons.map((horizon, index) => (
    <Section
      key={horizon}
      title={t(`goals.${horizon}`)}
      linkLabel={index === 0 && t('goals.all')}
      onLinkPress={() => navigation.navigate(ROUTES.goals)}
    >
      <GoalPreviewList
        goals={goals.filter(goal => goal.horizon === horizon)}
        limit={MAX_GOALS_PER_HORIZON}
        today={today}
      />
    </Section>
  ));
}
