import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/**
 * Like useSelector, but ignores store changes until the calling screen is focused again, so that a
 * covered screen adds no work to a drill. `selector` must return a primitive or a memoised value.
 */
export function useFocusedSelector(selector) {
  const store = useStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    listener => {
      // The timer lets the navigation that uncovers the screen paint first.
      const unsubscribeFromFocus = navigation.addListener('focus', () => setTimeout(listener));
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
