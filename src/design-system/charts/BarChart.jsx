import { StyleSheet } from 'react-native';
import { Meter } from '../components/Meter';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Typography } from '../components/Typography';
import { useTheme } from '../theme';

/**
 * Labelled horizontal bars. A bar is `{ key, label, value, valueLabel, seriesIndex }`. A full bar
 * stands for `maxValue`, by default the largest value. Screen readers read the labels.
 */
export function BarChart({ bars, maxValue = Math.max(...bars.map(bar => bar.value), 1) }) {
  const { colors } = useTheme();
  return (
    <Stack>
      {bars.map(({ key, label, value, valueLabel, seriesIndex = 0 }) => (
        <Stack key={key} gap="xs" accessible>
          <Row gap="sm" justify="space-between" wrap>
            <Typography style={styles.label}>{label}</Typography>
            <Typography variant="label">{valueLabel}</Typography>
          </Row>
          <Meter ratio={value / maxValue} fillColor={colors.series[seriesIndex]} />
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
