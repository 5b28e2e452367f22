import { View } from 'react-native';
import { createStyles, radius, Row, spacing, Stack, Typography } from '../../../design-system';
import { ROUNDS_PER_SESSION } from '../../../domain/comeback';
import { useLocale } from '../../../i18n';

/** One segment per round, coloured by its outcome. `position` is the current round, from 1. */
export function RoundTrack({ results, position }) {
  const styles = useStyles();
  const { t } = useLocale('comeback');

  function getSegmentStyle(index) {
    if (index < results.length)
      return results[index].round.recalled ? styles.recalled : styles.missed;
    return index + 1 === position && styles.current;
  }

  return (
    <Stack gap="sm">
      <Row gap="xs">
        {Array.from({ length: ROUNDS_PER_SESSION }, (_, index) => (
          <View key={index} style={[styles.segment, getSegmentStyle(index)]} />
        ))}
      </Row>
      <Typography variant="caption" color="muted" align="center">
        {t('round', { position, total: ROUNDS_PER_SESSION })}
      </Typography>
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  current: { backgroundColor: colors.accent },
  recalled: { backgroundColor: colors.success },
  missed: { backgroundColor: colors.danger },
}));
