import { StyleSheet } from 'react-native';
import { sizes } from '../tokens/layout';
import { Button } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { Typography } from './Typography';

/** A titled group of cards, with an optional link in its header. */
export function Section({ title, linkLabel, onLinkPress, children }) {
  return (
    <Stack gap="xs">
      <Row style={styles.header}>
        <Typography variant="subheading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Typography>
        {linkLabel && <Button kind="link" size="compact" label={linkLabel} onPress={onLinkPress} />}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
