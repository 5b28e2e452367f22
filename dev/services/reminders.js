import { getNextOccurrence } from '../../src/native/getNextOccurrence';

/** Shows reminders with the Notification API, for as long as the page stays open. */
export function createReminders() {
  const timerIds = new Map();
  const pressListeners = new Set();

  const isPermitted = () => window.Notification?.permission === 'granted';

  function showNotification({ id, title, body }) {
    const notification = new window.Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressListeners.forEach(listener => listener(id));
    };
  }

  function scheduleNotification(notification, afterTimestamp) {
    const timestamp = getNextOccurrence(notification, afterTimestamp);
    const timerId = setTimeout(() => {
      scheduleNotification(notification, Math.max(timestamp, Date.now()));
      if (isPermitted()) {
        showNotification(notification);
      }
    }, timestamp - Date.now());
    timerIds.set(notification.id, timerId);
  }

  function clearTimers() {
    timerIds.forEach(timerId => clearTimeout(timerId));
    timerIds.clear();
  }

  return {
    requestPermission: async () => (await window.Notification?.requestPermission()) === 'granted',

    hasPermission: async () => isPermitted(),

    async replaceAll({ notifications }) {
      clearTimers();
      notifications.forEach(notification => scheduleNotification(notification, Date.now()));
    },

    cancelAll: async () => clearTimers(),

    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
