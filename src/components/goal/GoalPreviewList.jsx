import { useNavigation } from '@react-navigation/native';
import { Button } from '../../design-system';
import { useLocale } from '../../i18n';
import { ROUTES } from '../routes';
import { GoalCard } from './GoalCard';

/** The first `limit` of `goals`, and a button to the full list if there are more. */
export function GoalPreviewList({ goals, limit, today }) {
  const { t } = useLocale('goals');
  const navigation = useNavigation();
  return (
    <>
      {goals.slice(0, limit).map(goal => (
        <GoalCard key={goal.id} goal={goal} today={today} />
      ))}
      {goals.length > limit && (
        <Button
          kind="soft"
          size="compact"
          label={t('seeMore', { count: goals.length - limit })}
          onPress={() => navigation.navigate(ROUTES.goals, { status: goals[limit].status })}
        />
      )}
    </>
  );
}
