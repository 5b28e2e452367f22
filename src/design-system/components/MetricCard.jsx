import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Card } from './Card';
import { Row } from './Row';
import { Typography } from './Typography';

/** A figure tile. Put two in a Row with `align="stretch"`. */
export function MetricCard({ icon, label, value, ...props }) {
  return (
    <Card gap="xs" accessible style={styles.card} {...props}>
      <Row gap="xs">
        <Icon name={icon} size={16} />
        <Typography variant="caption" color="muted" style={styles.fill}>
          {label}
        </Typography>
      </Row>
      <Typography variant="title">{value}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between' },
  fill: { flex: 1 },
});
