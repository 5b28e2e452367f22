import '../../test/native/mockDeviceLibraries';

import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';

import { createReminders } from './reminders';

const HOUR_MS = 3_600_000;
const NOTIFICATION = {
  id: 'daily',
  title: 'Time to practise',
  body: 'Ten rounds',
  timestamp: Date.now() + HOUR_MS,
  repeat: 'daily',
};

let reminders;

function replaceWith(overrides) {
  return reminders.replaceAll({
    channelName: 'Reminders',
    notifications: [{ ...NOTIFICATION, ...overrides }],
  });
}

function getScheduled() {
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

beforeEach(() => {
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
  reminders = createReminders();
});

describe.each([
  ['requestPermission', notifee.requestPermission],
  ['hasPermission', notifee.getNotificationSettings],
])('%s', (method, libraryMethod) => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('maps %s to %s', async (status, expected) => {
    libraryMethod.mockResolvedValue({ authorizationStatus: AuthorizationStatus[status] });

    expect(await reminders[method]()).toBe(expected);
  });
});

describe('replaceAll', () => {
  test('posts to a channel with the given name', async () => {
    await replaceWith();

    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({
        id: getScheduled().notification.android.channelId,
        name: 'Reminders',
      }),
    );
  });

  test('schedules a notification that opens the app', async () => {
    await replaceWith();

    expect(getScheduled().notification).toMatchObject({
      id: 'daily',
      title: 'Time to practise',
      body: 'Ten rounds',
      android: { smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    });
  });

  test.each([
    ['daily', RepeatFrequency.DAILY],
    ['weekly', RepeatFrequency.WEEKLY],
  ])('repeats %s from the timestamp', async (repeat, repeatFrequency) => {
    await replaceWith({ repeat });

    expect(getScheduled().trigger).toMatchObject({
      timestamp: NOTIFICATION.timestamp,
      repeatFrequency,
    });
  });

  test('uses an inexact alarm', async () => {
    await replaceWith();

    expect(getScheduled().trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('moves a past timestamp into the future', async () => {
    await replaceWith({ timestamp: Date.now() - HOUR_MS });

    expect(getScheduled().trigger.timestamp).toBeGreaterThan(Date.now());
  });

  test('cancels only the ids that are no longer listed', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue(['daily', 'weekly']);

    await replaceWith();

    expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['weekly']]);
  });

  test('succeeds after an earlier call failed', async () => {
    notifee.createChannel.mockRejectedValueOnce(new Error('failed'));
    await expect(replaceWith()).rejects.toThrow('failed');

    await replaceWith();

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
});

test('cancelAll runs after a replaceAll that is in progress', async () => {
  await Promise.all([replaceWith(), reminders.cancelAll()]);

  expect(notifee.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    notifee.createTriggerNotification.mock.invocationCallOrder[0],
  );
});
