import { useCallback, useSyncExternalStore } from 'react';
import { getIsForeground, subscribeToAppState } from '../../../hooks/useIsForeground';

function subscribeToCountdown(endTimestamp, listener) {
  let timer;
  function scheduleTick() {
    clearTimeout(timer);
    const remainingMs = endTimestamp - Date.now();
    if (remainingMs > 0 && getIsForeground())
      timer = setTimeout(handleTick, remainingMs % 1000 || 1000);
  }
  function handleTick() {
    scheduleTick();
    listener();
  }
  scheduleTick();
  const unsubscribe = subscribeToAppState(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** The seconds until `endTimestamp`, rounded up, or 0. It reads the clock and counts no ticks. */
export function useSecondsUntil(endTimestamp) {
  const subscribe = useCallback(
    listener => subscribeToCountdown(endTimestamp, listener),
    [endTimestamp],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((endTimestamp - Date.now()) / 1000)),
  );
}
