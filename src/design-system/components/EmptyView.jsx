import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Typography } from './Typography';

/** An empty, finished or failed state. `children` are the buttons that say what to do next. */
export function EmptyView({ icon, tone, title, message, children }) {
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <IconTile disc icon={icon} tone={tone} />
      <Stack gap="sm" style={styles.text}>
        <Typography variant="heading" align="center" role="heading" aria-level={2}>
          {title}
        </Typography>
        <Typography color="muted" align="center">
          {message}
        </Typography>
      </Stack>
      {children && <Stack style={styles.actions}>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl, paddingHorizontal: spacing.sm },
  text: { alignSelf: 'stretch' },
  actions: { maxWidth: '100%' },
});
