import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';

import { getNextOccurrence } from './getNextOccurrence';
import { observeReminderPresses } from './reminderPresses';

const CHANNEL_ID = 'reminders';
const REPEAT_FREQUENCIES = { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };

// Notifee throws unless the timestamp is still in the future when it validates the trigger.
const MIN_LEAD_TIME_MS = 1000;

const ANDROID_OPTIONS = {
  channelId: CHANNEL_ID,
  smallIcon: 'ic_notification',
  color: '#6D29D9',
  // Without a press action, a press does not open the app.
  pressAction: { id: 'default' },
};

function isAuthorized({ authorizationStatus }) {
  return [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL].includes(
    authorizationStatus,
  );
}

function scheduleNotification({ id, title, body, timestamp, repeat }) {
  return notifee.createTriggerNotification(
    { id, title, body, android: ANDROID_OPTIONS, ios: { sound: 'default' } },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence({ timestamp, repeat }, Date.now() + MIN_LEAD_TIME_MS),
      repeatFrequency: REPEAT_FREQUENCIES[repeat],
      // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceNotifications({ channelName, notifications }) {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const obsoleteIds = scheduledIds.filter(id => !notifications.some(entry => entry.id === id));
  await Promise.all(obsoleteIds.map(id => notifee.cancelTriggerNotification(id)));

  if (notifications.length > 0) {
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
    // Scheduling under an existing id replaces that notification.
    await Promise.all(notifications.map(scheduleNotification));
  }
}

export function createReminders() {
  let lastOperation = Promise.resolve();

  // Operations run in call order, so a slow replaceAll cannot undo a later cancelAll.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    replaceAll: schedule => enqueueOperation(() => replaceNotifications(schedule)),
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribeToPress: observeReminderPresses().subscribe,
  };
}
