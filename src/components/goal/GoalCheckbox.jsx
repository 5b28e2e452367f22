import { View } from 'react-native';
import { createStyles, Icon, radius, sizes, spacing, Touchable } from '../../design-system';
import { useSave } from '../../hooks/useSave';
import { useLocale } from '../../i18n';
import { saveGoal } from '../../stores/goals';

/** Marks an active goal as done, and a done goal as active again. */
export function GoalCheckbox({ goal }) {
  const styles = useStyles();
  const { t } = useLocale('goals');
  const save = useSave();
  const isDone = goal.status === 'done';

  function toggleStatus() {
    if (isDone) save(saveGoal({ ...goal, status: 'active' }), t('toast.reopened'));
    else save(saveGoal({ ...goal, status: 'done' }), t('toast.done'));
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t('markDone')}
      accessibilityHint={goal.title}
      onPress={toggleStatus}
      style={styles.target}
    >
      <View style={[styles.mark, isDone && styles.checkedMark]}>
        {isDone && <Icon name="check" size={16} color="card" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  // The negative margin aligns the mark, not its touch target, with the card's padding.
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: (spacing.xl - sizes.touchTarget) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    borderRadius: radius.round,
  },
  checkedMark: { borderColor: colors.success, backgroundColor: colors.success },
}));
