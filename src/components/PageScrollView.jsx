import { ScrollView, StyleSheet } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE, spacing } from '../design-system';

/** Scrolling page content inside the gutter, with the standard gap between its children. */
export function PageScrollView({ hasFloatingButton = false, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonClearance]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
