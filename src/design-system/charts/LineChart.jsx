import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Typography } from '../components/Typography';
import { useTheme } from '../theme';
import { spacing } from '../tokens/layout';
import { computeTicks, splitAtGaps } from './scale';

const HEIGHT = 160;
/** Half the height of an axis label, which centres each label on its grid line. */
const INSET = spacing.sm;
const BASELINE = HEIGHT - INSET;
const BAND_COUNT = 4;
const MAX_MARKED_POINT_COUNT = 24;

const toLinePath = run => `M${run.map(({ x, y }) => `${x} ${y}`).join('L')}`;
const toAreaPath = run => `${toLinePath(run)}V${BASELINE}H${run[0].x}Z`;
// A very short segment with round caps is a dot, so one path draws every marker.
const toMarkerPath = ({ x, y }) => `M${x} ${y}h0.01`;

function findNearestPoint(points, x) {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

/** Returns the first and last index, and the middle one if a point lies exactly there. */
function listLabelIndexes(pointCount) {
  const lastIndex = pointCount - 1;
  return [...new Set([0, lastIndex / 2, lastIndex])].filter(Number.isInteger);
}

/**
 * A line through `points` (`{ label, value }`; a null value is a gap, and at least one is not null).
 * The readout shows the touched point, at first the latest. `summary` is read by screen readers.
 * `ticks` fixes the axis values, in ascending order.
 */
export function LineChart({ points, formatValue, formatTick = formatValue, summary, ticks }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedPoint, setTouchedPoint] = useState(null);

  const values = points.map(point => point.value).filter(value => value !== null);
  const axisTicks = ticks ?? computeTicks(values, BAND_COUNT);
  const valueRange = axisTicks[axisTicks.length - 1] - axisTicks[0];
  const isSinglePoint = points.length === 1;
  const toY = value => BASELINE - ((value - axisTicks[0]) / valueRange) * (BASELINE - INSET);
  const toX = index =>
    isSinglePoint ? width / 2 : INSET + (index / (points.length - 1)) * (width - 2 * INSET);
  const runs = splitAtGaps(
    points.map((point, index) => ({ ...point, index, x: toX(index), y: toY(point.value) })),
  );

  const plottedPoints = runs.flat();
  // A touch no longer applies once other points have replaced the touched one.
  const activePoint =
    plottedPoints.find(
      ({ index, label }) => index === touchedPoint?.index && label === touchedPoint.label,
    ) ?? plottedPoints[plottedPoints.length - 1];
  const isDense = points.length > MAX_MARKED_POINT_COUNT;
  // A run of one point has no line, so it is always marked.
  const markedPoints = isDense ? runs.filter(run => run.length === 1).flat() : plottedPoints;
  const stroke = { stroke: colors.series[0], strokeLinecap: 'round', fill: 'none' };

  function trackTouch(event) {
    const point = findNearestPoint(plottedPoints, event.nativeEvent.locationX);
    if (point !== activePoint) setTouchedPoint(point);
  }

  return (
    <Stack gap="sm" accessible role="img" aria-label={summary}>
      <Row gap="sm" align="baseline" wrap>
        <Typography variant="title">{formatValue(activePoint.value)}</Typography>
        <Typography color="muted">{activePoint.label}</Typography>
      </Row>
      <Row gap="sm" align="flex-start">
        <View style={styles.valueAxis}>
          {axisTicks.map(tick => (
            <Typography key={tick} variant="axis" color="faint">
              {formatTick(tick)}
            </Typography>
          ))}
        </View>
        <Stack gap="xs" fill>
          <View
            testID="line-chart-plot"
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
                <Path d={runs.map(toAreaPath).join('')} fill={colors.accentSoft} />
                <Path
                  d={`M${activePoint.x} ${activePoint.y}V${BASELINE}`}
                  strokeDasharray={[2, 4]}
                  {...stroke}
                />
                <Path
                  testID="line-chart-line"
                  d={runs.map(toLinePath).join('')}
                  strokeWidth={isDense ? 1.5 : 2.5}
                  strokeLinejoin="round"
                  {...stroke}
                />
                <Path d={markedPoints.map(toMarkerPath).join('')} strokeWidth={7} {...stroke} />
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
          <Row gap="xs" justify={isSinglePoint ? 'center' : 'space-between'}>
            {listLabelIndexes(points.length).map(index => (
              <Typography key={index} variant="axis" color="faint" style={styles.pointLabel}>
                {points[index].label}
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
  pointLabel: { flexShrink: 1 },
});
