import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Typography } from '../components/Typography';
import { useTheme } from '../theme';
import { radius, spacing } from '../tokens/layout';

const OUTER_RADIUS = 84;
const INNER_RADIUS = 56;
const RING = {
  cx: OUTER_RADIUS,
  cy: OUTER_RADIUS,
  r: (OUTER_RADIUS + INNER_RADIUS) / 2,
  strokeWidth: OUTER_RADIUS - INNER_RADIUS,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
/** The longest total that fits the hole in the larger text variant. */
const MAX_LARGE_TOTAL_LENGTH = 10;

/**
 * A ring of `slices` (`{ key, label, value, valueLabel }`) with a legend. When all values are 0 it
 * is an empty ring. `summary` is read by screen readers.
 */
export function DonutChart({ slices, totalLabel, totalCaption, summary }) {
  const { colors } = useTheme();
  const sumValues = items => items.reduce((sum, slice) => sum + slice.value, 0);
  const total = sumValues(slices) || 1;
  return (
    <Stack gap="lg" accessible role="img" aria-label={summary}>
      <View style={styles.ring}>
        <Svg width={2 * OUTER_RADIUS} height={2 * OUTER_RADIUS} style={StyleSheet.absoluteFill}>
          <Circle {...RING} stroke={colors.track} />
          <G transform={`rotate(-90 ${OUTER_RADIUS} ${OUTER_RADIUS})`}>
            {slices.map(
              (slice, index) =>
                slice.value > 0 && (
                  <Circle
                    key={slice.key}
                    {...RING}
                    stroke={colors.series[index]}
                    strokeDasharray={[(slice.value / total) * CIRCUMFERENCE, CIRCUMFERENCE]}
                    strokeDashoffset={(-sumValues(slices.slice(0, index)) / total) * CIRCUMFERENCE}
                  />
                ),
            )}
          </G>
        </Svg>
        <Typography
          variant={totalLabel.length > MAX_LARGE_TOTAL_LENGTH ? 'tag' : 'subheading'}
          maxFontSizeMultiplier={1}
        >
          {totalLabel}
        </Typography>
        <Typography variant="axis" color="muted">
          {totalCaption}
        </Typography>
      </View>
      <Stack gap="sm">
        {slices.map((slice, index) => (
          <Row key={slice.key} gap="sm" wrap>
            <View style={[styles.swatch, { backgroundColor: colors.series[index] }]} />
            <Typography style={styles.legendLabel}>{slice.label}</Typography>
            <Typography color="muted">{slice.valueLabel}</Typography>
            <Typography variant="label" align="right" style={styles.percent}>
              {`${Math.round((slice.value / total) * 100)}%`}
            </Typography>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 2 * OUTER_RADIUS,
    height: 2 * OUTER_RADIUS,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radius.round },
  legendLabel: { flexGrow: 1 },
  percent: { minWidth: 40 },
});
