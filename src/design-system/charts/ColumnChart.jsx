import { View } from 'react-native';
import { Typography } from '../components/Typography';
import { createStyles } from '../theme';
import { radius, spacing } from '../tokens/layout';

/**
 * Up to 12 vertical bars. A column is `{ key, label, value, valueLabel, isCurrent }`.
 * `summary` is read by screen readers.
 */
export function ColumnChart({ columns, summary, barHeight = 56 }) {
  const styles = useStyles();
  const maxValue = Math.max(...columns.map(column => column.value), 1);
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {columns.map(({ key, label, value, valueLabel = value, isCurrent }) => (
        <View key={key} style={styles.column}>
          {value > 0 && (
            <Typography variant="axis" color="muted">
              {valueLabel}
            </Typography>
          )}
          <View
            style={[
              styles.bar,
              value > 0 && styles.filledBar,
              { height: (value / maxValue) * barHeight },
            ]}
          />
          <Typography
            variant={isCurrent ? 'tag' : 'caption'}
            color={isCurrent ? 'accent' : 'faint'}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '60%',
    maxWidth: spacing.xl,
    minHeight: spacing.xs,
    borderRadius: radius.small,
    backgroundColor: colors.track,
  },
  filledBar: { backgroundColor: colors.series[0] },
}));
