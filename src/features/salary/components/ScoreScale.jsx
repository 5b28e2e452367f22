import { View } from 'react-native';
import { createStyles, radius, spacing, Stack, Typography } from '../../../design-system';
import { MEAN_SCORE } from '../../../domain/peerScore';
import { useLocale } from '../../../i18n';

// Each tick is at the centre of one fifth of the scale.
const TICKS = [30, 40, 50, 60, 70];
const MIN_SCORE = 25;
const MAX_SCORE = 75;
const MARKER_SIZE = spacing.lg + spacing.xs;

function toPercentage(score) {
  const clampedScore = Math.min(Math.max(score, MIN_SCORE), MAX_SCORE);
  return ((clampedScore - MIN_SCORE) / (MAX_SCORE - MIN_SCORE)) * 100;
}

/** Marks `score` and its distance from the mean. A null `score` leaves the scale unmarked. */
export function ScoreScale({ score }) {
  const styles = useStyles();
  const { t } = useLocale('salary');
  const meanPosition = toPercentage(MEAN_SCORE);
  const scorePosition = toPercentage(score ?? MEAN_SCORE);
  const distanceStyle = {
    left: `${Math.min(meanPosition, scorePosition)}%`,
    width: `${Math.abs(scorePosition - meanPosition)}%`,
  };
  return (
    <Stack aria-hidden gap="sm">
      <View style={styles.track}>
        <View style={[styles.distance, distanceStyle]} />
        <View style={styles.meanLine} />
        {score !== null && (
          <View testID="score-marker" style={[styles.marker, { left: `${scorePosition}%` }]} />
        )}
      </View>
      <View style={styles.ticks}>
        {TICKS.map(tick => (
          <Typography key={tick} variant="axis" color="faint" align="center" style={styles.tick}>
            {tick === MEAN_SCORE ? `${tick}\n${t('peer.mean')}` : tick}
          </Typography>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    height: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  distance: { position: 'absolute', height: '100%', backgroundColor: colors.series[0] },
  meanLine: {
    position: 'absolute',
    width: spacing.xxs,
    height: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.fieldBorder,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: spacing.xs,
    borderColor: colors.series[0],
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1 },
}));
