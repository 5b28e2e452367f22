import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, DeferredContent, spacing } from '../design-system';
import { KeyboardSafeView } from './KeyboardSafeView';
import { PageScrollView } from './PageScrollView';
import { StackHeader } from './StackHeader';

/**
 * The frame of a pushed screen: a back button and a centred title, the content, and a `footer` that
 * stays above the keyboard. Pass `isScrollable={false}` when the content scrolls itself.
 */
export function StackPage({
  title,
  subtitle,
  headerAction,
  footer,
  floatingButton,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeView>
      <StackHeader title={title} subtitle={subtitle} action={headerAction} />
      <DeferredContent>
        <View style={styles.fill}>
          {isScrollable ? (
            <PageScrollView ref={scrollRef} hasFloatingButton={Boolean(floatingButton)}>
              {children}
            </PageScrollView>
          ) : (
            children
          )}
          {floatingButton}
        </View>
        <View style={[Boolean(footer) && styles.footerBar, { paddingBottom: insets.bottom }]}>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </DeferredContent>
    </KeyboardSafeView>
  );
}

const useStyles = createStyles(colors => ({
  fill: { flex: 1 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
