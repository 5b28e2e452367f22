import { View } from 'react-native';
import { createStyles } from '../theme';
import { radius, spacing } from '../tokens/layout';

/** A bar filled to `ratio` (0 to 1). With a `label` it is a progress bar; without, decoration. */
export function Meter({ ratio, label, fillColor }) {
  const styles = useStyles();
  const percent = Math.round(ratio * 100);
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };
  return (
    <View style={styles.track} {...accessibilityProps}>
      <View
        style={[styles.fill, { width: `${percent}%` }, fillColor && { backgroundColor: fillColor }]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: { height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.series[0] },
}));
