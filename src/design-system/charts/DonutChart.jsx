import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Typography } from '../components/Typography';
import { useTheme } from '../theme';
import { radius, sizes, spacing } from '../tokens/layout';
import { computeArcs, computePercentages } from './scale';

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
const SLICE_GAP = spacing.xxs;
/** Text variants, each with the longest total that it fits into the hole. */
const TOTAL_VARIANTS = [
  { variant: 'subheading', maxLength: 8 },
  { variant: 'label', maxLength: 11 },
  { variant: 'tag', maxLength: 13 },
  { variant: 'axis', maxLength: Infinity },
];

const appendPercentSign = percentage => `${percentage}%`;

/**
 * A ring of `slices` (`{ key, label, value, valueLabel }`) with a legend. When all values are 0 it
 * is an empty ring. `summary` is read by screen readers.
 */
export function DonutChart({
  slices,
  totalLabel,
  totalCaption,
  summary,
  formatPercentage = appendPercentSign,
}) {
  const { colors } = useTheme();
  const values = slices.map(slice => slice.value);
  const percentages = computePercentages(values);
  const arcs = computeArcs(values, CIRCUMFERENCE, SLICE_GAP);
  const { variant } = TOTAL_VARIANTS.find(({ maxLength }) => totalLabel.length <= maxLength);
  return (
    <Stack gap="lg" accessible role="img" aria-label={summary}>
      <View style={styles.ring}>
        <Svg width={2 * OUTER_RADIUS} height={2 * OUTER_RADIUS} style={StyleSheet.absoluteFill}>
          {arcs.length === 0 && <Circle {...RING} stroke={colors.track} />}
          <G transform={`rotate(-90 ${OUTER_RADIUS} ${OUTER_RADIUS})`}>
            {arcs.map(({ index, offset, length }) => (
              <Circle
                key={index}
                {...RING}
                stroke={colors.series[index]}
                // A dash as long as the circle would leave a seam where its ends meet.
                strokeDasharray={arcs.length > 1 ? [length, CIRCUMFERENCE] : undefined}
                strokeDashoffset={-offset}
              />
            ))}
          </G>
        </Svg>
        <Typography variant={variant} maxFontSizeMultiplier={1}>
          {totalLabel}
        </Typography>
        <Typography variant="axis" color="muted">
          {totalCaption}
        </Typography>
      </View>
      <Stack gap="sm">
        {slices.map((slice, index) => (
          <Row key={slice.key} gap="sm" justify="flex-end" wrap>
            <View style={[styles.swatch, { backgroundColor: colors.series[index] }]} />
            <Typography style={styles.legendLabel}>{slice.label}</Typography>
            <Row gap="sm">
              <Typography color="muted">{slice.valueLabel}</Typography>
              <Typography variant="label" align="right" style={styles.percent}>
                {formatPercentage(percentages[index])}
              </Typography>
            </Row>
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
  percent: { minWidth: sizes.touchTarget },
});
