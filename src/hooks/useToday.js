import { useSyncExternalStore } from 'react';
import { getNextMidnight, toLocalDate } from '../domain/calendar';
import { subscribeToAppState } from './useIsForeground';

// Android stops timers in the background, so a return to the foreground also checks the date.
function subscribeToDateChange(listener) {
  let timer;
  function scheduleCheck() {
    clearTimeout(timer);
    timer = setTimeout(checkDate, getNextMidnight(Date.now()) - Date.now());
  }
  function checkDate() {
    listener();
    scheduleCheck();
  }
  scheduleCheck();
  const unsubscribe = subscribeToAppState(checkDate);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** The local date, which changes at midnight and on resume. */
export function useToday() {
  return useSyncExternalStore(subscribeToDateChange, () => toLocalDate(Date.now()));
}
