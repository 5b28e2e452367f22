import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { DeferredContent, FLOATING_BUTTON_CLEARANCE, spacing } from '../design-system';

function Separator() {
  return <View style={styles.separator} />;
}

/** A virtualised list with the page's gutter, for a StackPage with `isScrollable={false}`. */
export function PageList({ hasFloatingButton = false, ...props }) {
  return (
    <DeferredContent>
      <FlashList
        tabIndex={0}
        keyExtractor={item => item.id}
        keyboardShouldPersistTaps="handled"
        // New rows go at the top, where they must be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Separator}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={[
          styles.content,
          hasFloatingButton && styles.floatingButtonClearance,
        ]}
        {...props}
      />
    </DeferredContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingBottom: spacing.lg },
  separator: { height: spacing.md },
});
