import { StyleSheet } from 'react-native';
import { radius, shadows, sizes, spacing } from '../tokens/layout';
import { Button } from './Button';

/** The bottom padding that lets content scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

export function FloatingButton({ icon = 'add', ...props }) {
  return <Button icon={icon} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: '90%',
    minHeight: sizes.floatingButton,
    paddingRight: spacing.xl,
    borderRadius: radius.round,
    boxShadow: shadows.raised,
  },
});
