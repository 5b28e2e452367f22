import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows, spacing } from '../tokens/layout';
import { Notice } from './Notice';

const VISIBILITY_MS = { success: 2000, warning: 4000, danger: 5000 };
/** Clears the tab bar with a floating button above it, and the tallest page footer. */
const BOTTOM_CLEARANCE = 168;

/** Shows and announces a short message. `tone` is 'success', 'warning' or 'danger'. */
export function showToast(message, tone = 'success') {
  Toast.show({ text1: message, props: { tone }, visibilityTime: VISIBILITY_MS[tone] });
}

const TOAST_RENDERERS = {
  notice: ({ isVisible, text1, props }) =>
    isVisible && <Notice message={text1} tone={props.tone} style={styles.toast} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        type="notice"
        config={TOAST_RENDERERS}
        swipeable={false}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, marginHorizontal: spacing.xl, pointerEvents: 'none' },
  toast: { paddingRight: spacing.lg, boxShadow: shadows.raised, pointerEvents: 'none' },
});
