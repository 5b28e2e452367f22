import { useSyncExternalStore } from 'react';
import { getDayPeriod } from '../../domain/dayPeriod';
import { subscribeToAppState } from '../../hooks/useIsForeground';

/** The period of the day, which is checked again on resume. */
export function useDayPeriod() {
  return useSyncExternalStore(subscribeToAppState, () => getDayPeriod(Date.now()));
}
