import { StyleSheet, View } from 'react-native';
import { Meter, Row, Stack, Typography, useTheme } from '../../../design-system';

/** Two bars that grow outward from the centre: study hours to the left, take-home to the right. */
export function StudyHoursRow({ monthText, hoursText, hoursRatio, amountText, amountRatio }) {
  const { colors } = useTheme();
  return (
    <Stack accessible testID="study-hours-row" gap="xs">
      <Row gap="xs" justify="space-between" wrap>
        <Typography variant="label" style={styles.figure}>
          {hoursText}
        </Typography>
        <Typography variant="caption" color="muted">
          {monthText}
        </Typography>
        <Typography variant="label" align="right" style={styles.figure}>
          {amountText}
        </Typography>
      </Row>
      <Row gap="xs">
        <View style={[styles.bar, styles.mirrored]}>
          <Meter ratio={hoursRatio} fillColor={colors.series[2]} />
        </View>
        <View style={styles.bar}>
          <Meter ratio={amountRatio} />
        </View>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '28%' },
  bar: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
