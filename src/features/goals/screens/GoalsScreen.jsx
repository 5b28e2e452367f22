import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GoalCard } from '../../../components/goal/GoalCard';
import { PageList } from '../../../components/PageList';
import { ROUTES } from '../../../components/routes';
import { StackPage } from '../../../components/StackPage';
import { EmptyView, FloatingButton, SegmentedControl, spacing } from '../../../design-system';
import { GOAL_STATUSES } from '../../../domain/goals';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useToday } from '../../../hooks/useToday';
import { useLocale } from '../../../i18n';
import { selectActiveGoals, selectClosedGoals } from '../../../stores/goals';

export function GoalsScreen({ navigation, route }) {
  const { t } = useLocale('goals');
  const today = useToday();
  const [status, setStatus] = useState(route.params?.status ?? 'active');
  const sortedGoals = useFocusedSelector(
    status === 'active' ? selectActiveGoals : selectClosedGoals,
  );
  const goals = useMemo(
    () => sortedGoals.filter(goal => goal.status === status),
    [sortedGoals, status],
  );

  return (
    <StackPage
      title={t('title')}
      isScrollable={false}
      floatingButton={
        <FloatingButton label={t('add')} onPress={() => navigation.navigate(ROUTES.goalEditor)} />
      }
    >
      <View style={styles.filter}>
        <SegmentedControl
          label={t('status.label')}
          options={GOAL_STATUSES.map(value => ({ value, label: t(`status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PageList
        key={status}
        hasFloatingButton
        data={goals}
        renderItem={({ item }) => <GoalCard goal={item} today={today} />}
        ListEmptyComponent={
          <EmptyView
            icon="goal"
            title={t(`empty.${status}.title`)}
            message={t(`empty.${status}.message`)}
          />
        }
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
