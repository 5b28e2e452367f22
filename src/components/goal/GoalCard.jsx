import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Pill, PillRow, Row, spacing, Touchable, Typography } from '../../design-system';
import { useLocale } from '../../i18n';
import { ROUTES, SKILL_ROUTES } from '../routes';
import { GoalCheckbox } from './GoalCheckbox';
import { GoalStatusTag } from './GoalStatusTag';

/** A goal that opens its editor, with a chip that opens the drill of each linked skill. */
export const GoalCard = memo(function GoalCard({ goal, today }) {
  const { t, formatDate } = useLocale('goals');
  const navigation = useNavigation();
  return (
    <Card gap="xs" testID="goal-card">
      <Row gap="lg" align="flex-start">
        <Touchable
          accessibilityHint={t('editor.editTitle')}
          onPress={() => navigation.navigate(ROUTES.goalEditor, { goalId: goal.id })}
          style={styles.summary}
        >
          <Typography
            variant="subheading"
            color={goal.status === 'active' ? 'text' : 'muted'}
            numberOfLines={3}
          >
            {goal.title}
          </Typography>
          <Row gap="sm" wrap>
            <GoalStatusTag goal={goal} today={today} />
            <Typography variant="caption" color="muted">
              {formatDate(goal.dueDate)}
            </Typography>
          </Row>
        </Touchable>
        {goal.status !== 'dropped' && <GoalCheckbox goal={goal} />}
      </Row>
      {goal.status === 'active' && goal.skillIds.length > 0 && (
        <PillRow>
          {goal.skillIds.map(skillId => (
            <Pill
              key={skillId}
              icon={skillId}
              label={t(`common:skill.${skillId}`)}
              onPress={() => navigation.navigate(SKILL_ROUTES[skillId])}
            />
          ))}
        </PillRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.sm },
});
