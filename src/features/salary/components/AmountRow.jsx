import { StyleSheet } from 'react-native';
import { Row, Typography } from '../../../design-system';

/** A label with a formatted amount at the end of its line. */
export function AmountRow({ label, amountText }) {
  return (
    <Row accessible gap="sm" justify="flex-end" wrap>
      <Typography color="muted" style={styles.label}>
        {label}
      </Typography>
      <Typography variant="label">{amountText}</Typography>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexShrink: 1 } });
