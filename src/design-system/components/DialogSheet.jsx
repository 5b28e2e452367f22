import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme';
import { radius, spacing } from '../tokens/layout';
import { motion } from '../tokens/motion';
import { useAnnouncement } from '../useAnnouncement';
import { Button } from './Button';
import { DeferredContent } from './DeferredContent';
import { Stack } from './Stack';
import { Typography } from './Typography';

const ANIMATION = { duration: motion.transitionMs };
const MAX_HEIGHT_RATIO = 0.9;

/**
 * A modal question in a bottom sheet. `actions` are Button props with a `value`. `onClose` receives
 * the value of the pressed action, or null when the sheet is dismissed.
 *
 * It is an overlay rather than a Modal, because iOS cannot present a picker or a share sheet while
 * a Modal is being dismissed.
 */
export function DialogSheet({ title, message, actions, cancelLabel, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO - insets.bottom;
  const dismiss = () => onClose(null);
  useAnnouncement(title);
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={styles.scrim} />
      <DeferredContent>
        <BottomSheet
          // On Android the pan gesture would take the drags meant for the ScrollView.
          enableContentPanningGesture={false}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backgroundComponent={null}
          handleComponent={null}
        >
          <BottomSheetView style={[styles.sheet, { paddingBottom: insets.bottom }]}>
            <ScrollView
              bounces={false}
              style={{ maxHeight }}
              contentContainerStyle={styles.content}
            >
              <Stack gap="sm">
                <Typography variant="heading" role="heading">
                  {title}
                </Typography>
                {Boolean(message) && <Typography color="muted">{message}</Typography>}
              </Stack>
              <Stack gap="sm">
                {actions.map(({ value, ...buttonProps }) => (
                  <Button key={String(value)} onPress={() => onClose(value)} {...buttonProps} />
                ))}
                <Button kind="outline" label={cancelLabel} onPress={dismiss} />
              </Stack>
            </ScrollView>
          </BottomSheetView>
        </BottomSheet>
      </DeferredContent>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim, opacity: 0.5 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  content: { gap: spacing.xl, padding: spacing.xl, paddingBottom: spacing.lg },
}));
