import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

// A press dismisses its notification, so a second report within this interval is a duplicate.
const DUPLICATE_INTERVAL_MS = 10_000;

/**
 * Merges Notifee's foreground, background and launch reports. `subscribe(listener)` passes each
 * pressed notification's id once; a press that precedes the first listener is kept for it.
 */
export function observeReminderPresses() {
  const listeners = new Set();
  let lastPress = null;
  let pendingId = null;

  function reportPress(id) {
    if (
      id === lastPress?.id &&
      Math.abs(Date.now() - lastPress.timestamp) < DUPLICATE_INTERVAL_MS
    ) {
      return;
    }
    lastPress = { id, timestamp: Date.now() };
    pendingId = listeners.size === 0 ? id : null;
    listeners.forEach(listener => listener(id));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      reportPress(detail.notification.id);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  // iOS queues the launching press as an event; Android can send it before JavaScript has loaded.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => {
      // Without pressAction it comes from the activity's intent, which Recents replays.
      if (initial?.pressAction) {
        reportPress(initial.notification.id);
      }
    });
  }

  function subscribe(listener) {
    listeners.add(listener);
    if (pendingId !== null) {
      const id = pendingId;
      pendingId = null;
      listener(id);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return { subscribe };
}
