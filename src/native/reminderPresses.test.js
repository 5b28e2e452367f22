import '../../test/native/mockDeviceLibraries';

import notifee, { EventType } from '@notifee/react-native';

import { flushPromises } from '../../test/native/flushPromises';
import { setPlatform } from '../../test/native/setPlatform';
import { observeReminderPresses } from './reminderPresses';

const DAY_MS = 86_400_000;
const PRESS_DETAIL = { notification: { id: 'daily' }, pressAction: { id: 'default' } };
const listener = jest.fn();

function emitEvent(registerHandler, type = EventType.PRESS) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({ type, detail: PRESS_DETAIL });
}

beforeEach(() => {
  setPlatform('android');
  notifee.getInitialNotification.mockResolvedValue(null);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async method => {
  observeReminderPresses().subscribe(listener);

  await emitEvent(notifee[method]);

  expect(listener.mock.calls).toEqual([['daily']]);
});

test('ignores other event types', async () => {
  observeReminderPresses().subscribe(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports the launching press to the first subscription only', async () => {
  notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
  const presses = observeReminderPresses();
  await flushPromises();

  const unsubscribe = presses.subscribe(listener);
  unsubscribe();
  presses.subscribe(listener);

  expect(listener.mock.calls).toEqual([['daily']]);
});

test.each(['android', 'ios'])(
  'on %s reports a launching press once when it is also an event',
  async platform => {
    setPlatform(platform);
    notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);
    observeReminderPresses().subscribe(listener);
    await flushPromises();

    await emitEvent(notifee.onBackgroundEvent);

    expect(listener.mock.calls).toEqual([['daily']]);
  },
);

test("ignores a notification replayed from the activity's intent", async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { id: 'daily' } });

  observeReminderPresses().subscribe(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});

test("reports the next day's press of the same id", async () => {
  observeReminderPresses().subscribe(listener);
  await emitEvent(notifee.onBackgroundEvent);

  const dateNow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
  await emitEvent(notifee.onBackgroundEvent);
  dateNow.mockRestore();

  expect(listener).toHaveBeenCalledTimes(2);
});

test('stops reporting after unsubscribe', async () => {
  const unsubscribe = observeReminderPresses().subscribe(listener);

  unsubscribe();
  await emitEvent(notifee.onForegroundEvent);

  expect(listener).not.toHaveBeenCalled();
});
