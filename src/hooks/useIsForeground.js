import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// The state can be 'unknown' during launch, which counts as the foreground.
export function getIsForeground() {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, getIsForeground);
}
