import { StyleSheet, View } from 'react-native';
import { Icon, Row, spacing, Stack, Typography } from '../design-system';

/** Short paragraphs, each behind the same icon. */
export function BulletList({ items, icon, color }) {
  return (
    <Stack gap="sm">
      {items.map(item => (
        <Row key={item} gap="sm" align="flex-start">
          <View style={styles.bullet}>
            <Icon name={icon} color={color} />
          </View>
          <Typography variant="reading" style={styles.text}>
            {item}
          </Typography>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bullet: { paddingTop: spacing.xxs },
  text: { flex: 1 },
});
