import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Typography } from '../components/Typography';
import { useTheme } from '../theme';
import { computeTicks, splitAtGaps } from './scale';

const HEIGHT = 160;
const INSET = 8;
const BAND_COUNT = 4;
const MAX_MARKED_POINT_COUNT = 24;

const toPolyline = run => `M${run.map(({ x, y }) => `${x} ${y}`).join('L')}`;

/**
 * A line through `points` (`{ label, value }`; a null value is a gap, and at least one is not null).
 * The readout shows the touched point, at first the latest. `summary` is read by screen readers.
 * `ticks` fixes the five axis values.
 */
export function LineChart({ points, formatValue, formatTick = formatValue, summary, ticks }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState(null);

  const values = points.map(point => point.value).filter(value => value !== null);
  const axisTicks = ticks ?? computeTicks(values, BAND_COUNT);
  const valueRange = axisTicks[BAND_COUNT] - axisTicks[0];
  const toY = value =>
    HEIGHT - INSET - ((value - axisTicks[0]) / valueRange) * (HEIGHT - 2 * INSET);
  const toX = index => INSET + (index / Math.max(points.length - 1, 1)) * (width - 2 * INSET);
  const runs = splitAtGaps(
    points.map((point, index) => ({ ...point, x: toX(index), y: toY(point.value) })),
  );

  const plottedPoints = runs.flat();
  const distanceToTouch = point => Math.abs(point.x - touchX);
  const activePoint = plottedPoints.reduce((nearest, point) =>
    touchX === null || distanceToTouch(point) <= distanceToTouch(nearest) ? point : nearest,
  );
  // A run of one point has no line, so it is always marked.
  const markedPoints =
    points.length <= MAX_MARKED_POINT_COUNT
      ? plottedPoints
      : runs.filter(run => run.length === 1).flat();
  const trackTouch = event => setTouchX(event.nativeEvent.locationX);
  const stroke = { stroke: colors.series[0], strokeLinecap: 'round', fill: 'none' };

  return (
    <Stack gap="sm" accessible role="img" aria-label={summary}>
      <Row gap="sm" align="baseline" wrap>
        <Typography variant="title">{formatValue(activePoint.value)}</Typography>
        <Typography color="muted">{activePoint.label}</Typography>
      </Row>
      <Row gap="xs" align="flex-start">
        <View style={styles.valueAxis}>
          {axisTicks.map(tick => (
            <Typography key={tick} variant="axis" color="faint">
              {formatTick(tick)}
            </Typography>
          ))}
        </View>
        <Stack gap="xs" fill>
          <View
            style={styles.plot}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={trackTouch}
            onResponderMove={trackTouch}
          >
            {width > 0 && (
              <Svg width={width} height={HEIGHT}>
                <Path
                  d={axisTicks.map(tick => `M0 ${toY(tick)}H${width}`).join('')}
                  stroke={colors.track}
                />
                <Path
                  d={runs.map(run => `${toPolyline(run)}V${HEIGHT - INSET}H${run[0].x}Z`).join('')}
                  fill={colors.accentSoft}
                />
                <Path
                  d={runs.map(toPolyline).join('')}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                  {...stroke}
                />
                <Path
                  d={markedPoints.map(({ x, y }) => `M${x} ${y}h0.01`).join('')}
                  strokeWidth={6}
                  {...stroke}
                />
                <Circle
                  cx={activePoint.x}
                  cy={activePoint.y}
                  r={5}
                  strokeWidth={2.5}
                  {...stroke}
                  fill={colors.card}
                />
              </Svg>
            )}
          </View>
          <Row justify="space-between">
            {[points[0], points[points.length - 1]].map((point, index) => (
              <Typography key={index} variant="axis" color="faint">
                {point.label}
              </Typography>
            ))}
          </Row>
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  valueAxis: {
    height: HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
});
