import { StyleSheet } from 'react-native';
import { Meter, Row, sizes, Stack, Typography, useAnnouncement } from '../../../design-system';

/** Takes the place of the button that started a long task. */
export function TaskProgress({ label, ratio }) {
  useAnnouncement(label);
  return (
    <Stack gap="sm" style={styles.container}>
      <Row>
        <Typography variant="label" style={styles.label}>
          {label}
        </Typography>
        <Typography color="muted">{`${Math.round(ratio * 100)}%`}</Typography>
      </Row>
      <Meter label={label} ratio={ratio} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.field, justifyContent: 'center' },
  label: { flex: 1 },
});
