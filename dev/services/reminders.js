import { addDays } from 'date-fns';

const REPEAT_INTERVAL_DAYS = { daily: 1, weekly: 7 };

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

  function scheduleNotification(notification) {
    let date = new Date(notification.timestamp);
    while (date <= Date.now()) {
      date = addDays(date, REPEAT_INTERVAL_DAYS[notification.repeat]);
    }

    const timerId = setTimeout(() => {
      const nextDate = addDays(date, REPEAT_INTERVAL_DAYS[notification.repeat]);
      scheduleNotification({ ...notification, timestamp: nextDate.getTime() });
      if (isPermitted()) {
        showNotification(notification);
      }
    }, date - Date.now());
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
      notifications.forEach(scheduleNotification);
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
