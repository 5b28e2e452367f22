import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  createStyles,
  radius,
  Row,
  spacing,
  Stack,
  StatusTag,
  Typography,
} from '../../../design-system';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useLocale } from '../../../i18n';
import { selectStreakDayCount, selectSuggestion } from '../selectors';
import { getSuggestionTarget } from '../suggestionTargets';
import { RingPattern } from './RingPattern';
import { StartButton } from './StartButton';

/** The next thing to practise, and the streak. */
export function TodayCard({ today }) {
  const styles = useStyles();
  const { t } = useLocale('home');
  const navigation = useNavigation();
  const suggestion = useFocusedSelector(state => selectSuggestion(state, today));
  const streakDayCount = useFocusedSelector(state => selectStreakDayCount(state, today));
  const { icon, route, params } = getSuggestionTarget(suggestion);
  const { kind, count, phase, product, goal, skillId } = suggestion;
  const textValues = {
    count,
    phase: phase && t(`common:phase.${phase}`),
    skill: skillId && t(`common:skill.${skillId}`),
    product: product?.name,
    goal: goal?.title,
  };

  return (
    <View testID="today-card" style={styles.card}>
      <RingPattern />
      <Stack gap="xs">
        <Row gap="sm" justify="space-between" wrap style={styles.header}>
          <Typography variant="tag" color="onFill" role="heading" aria-level={2}>
            {t('todayCard')}
          </Typography>
          {streakDayCount > 0 && (
            <StatusTag
              tone="inverse"
              icon="streak"
              label={t('streak', { count: streakDayCount })}
            />
          )}
        </Row>
        <Typography variant="title" color="onFill">
          {t(`suggestion.${kind}.title`, textValues)}
        </Typography>
        <Typography color="onFill" numberOfLines={3}>
          {t(`suggestion.${kind}.message`, textValues)}
        </Typography>
      </Stack>
      <StartButton
        icon={icon}
        label={t(`suggestion.${kind}.action`)}
        onPress={() => navigation.navigate(route, params)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accentFill,
    overflow: 'hidden',
  },
  header: { minHeight: spacing.xl },
}));
