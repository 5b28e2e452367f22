import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows, spacing } from '../tokens/layout';
import { Notice } from './Notice';

const VISIBILITY_MS = { success: 2000, warning: 4000, danger: 5000 };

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
        topOffset={insets.top + spacing.sm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Inset past the header's side buttons, so that a toast never takes a tap meant for them.
  host: { position: 'absolute', top: 0, left: 64, right: 64 },
  toast: { alignSelf: 'stretch', boxShadow: shadows.raised },
});
