import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../design-system';

/** The distance from the top of the window to the top of the page. */
export const PageOffsetContext = createContext(0);

/** A page that ends above the keyboard. On Android, MainActivity resizes the window instead. */
export function KeyboardSafeView({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pageOffset = useContext(PageOffsetContext);
  return (
    <KeyboardAvoidingView
      enabled={Platform.OS === 'ios'}
      behavior="padding"
      keyboardVerticalOffset={pageOffset - insets.bottom}
      style={styles.page}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({ page: { flex: 1, backgroundColor: colors.page } }));
