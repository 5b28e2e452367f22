import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { logDrillTime } from '../stores/sessions';
import { getIsForeground, subscribeToAppState } from './useIsForeground';

/** Bounds the time that is lost if the app is killed in the foreground. */
const CHECKPOINT_INTERVAL_MS = 30_000;
/** Checkpoints keep real intervals far below this, so a longer one means that the clock jumped. */
const MAX_INTERVAL_MS = 3_600_000;

/** Logs the time during which the calling screen is focused and the app is in the foreground. */
export function useStudyClock({ skillId, refId = null, course = null, isEnabled = true }) {
  const dispatch = useDispatch();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      let startTimestamp = null;

      function logElapsedTime() {
        const now = Date.now();
        if (startTimestamp !== null && now - startTimestamp <= MAX_INTERVAL_MS) {
          dispatch(logDrillTime({ skillId, refId, course }, startTimestamp, now));
        }
        startTimestamp = getIsForeground() ? now : null;
      }

      logElapsedTime();
      const interval = setInterval(logElapsedTime, CHECKPOINT_INTERVAL_MS);
      const unsubscribe = subscribeToAppState(logElapsedTime);
      return () => {
        clearInterval(interval);
        unsubscribe();
        logElapsedTime();
      };
    }, [dispatch, skillId, refId, course, isEnabled]),
  );
}
