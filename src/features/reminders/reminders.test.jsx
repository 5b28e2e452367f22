import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/support/createTestServices';
import { buildFlow } from '../../../test/support/practiceActions';
import {
  changeAppState,
  press,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../test/support/renderApp';
import { settingsChanged } from '../../stores/settings';

const PERMISSION_MESSAGE = /^Notifications are off for Urigeiko/;
const DAILY_REMINDER_ON = settingsChanged({ dailyReminder: true });

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00') });
  services = createTestServices();
});

const getSchedule = () => services.reminders.replaceAll.mock.lastCall[0].notifications;

function pressNotification(reminderId) {
  const [listener] = services.reminders.subscribeToPress.mock.lastCall;
  return runAndSettle(() => listener(reminderId));
}

async function openReminders(actions) {
  await renderApp({ services, actions });
  await press('Settings');
  await press(/^Reminders/);
}

describe('scheduling', () => {
  test('nothing is scheduled or requested before opting in', async () => {
    await openReminders();

    expect(getSchedule()).toEqual([]);
    expect(services.reminders.requestPermission).not.toHaveBeenCalled();
  });

  test('the daily reminder is scheduled at the chosen time', async () => {
    await openReminders();
    await press('Daily reminder');
    await typeText('Time', '21:30');

    expect(getSchedule()).toMatchObject([
      { id: 'daily', title: 'Time to practise', timestamp: Date.parse('2027-01-08T21:30') },
    ]);
  });

  test('turning one reminder off keeps the other', async () => {
    await openReminders([DAILY_REMINDER_ON]);
    await press('Weekly review reminder');
    await press('Daily reminder');

    expect(getSchedule()).toMatchObject([{ id: 'weekly' }]);
  });

  test('a return to the foreground reschedules', async () => {
    await renderApp({ services, actions: [DAILY_REMINDER_ON] });
    await changeAppState('background');
    jest.setSystemTime(new Date('2027-01-20T07:00'));
    await changeAppState('active');

    expect(getSchedule()).toMatchObject([{ timestamp: Date.parse('2027-01-20T08:00') }]);
  });

  test('a change of language reschedules in that language', async () => {
    await renderApp({ services, actions: [DAILY_REMINDER_ON] });
    await press('Settings');
    await press(/^Language/);
    await press('日本語');

    expect(getSchedule()).toMatchObject([{ title: '稽古の時間です' }]);
  });

  test('a failure is reported', async () => {
    await openReminders();
    services.reminders.replaceAll.mockRejectedValue(new Error('scheduling failed'));
    await press('Daily reminder');

    expect(screen.getByText(/^Couldn't update your reminders/)).toBeOnTheScreen();
  });
});

describe('permission', () => {
  async function resumeWithPermission(isGranted) {
    await changeAppState('background');
    services.reminders.hasPermission.mockResolvedValue(isGranted);
    await changeAppState('active');
  }

  test('a refusal leaves the reminder off and is explained', async () => {
    services.reminders.requestPermission.mockResolvedValue(false);
    await openReminders();
    await press('Daily reminder');

    expect(screen.getByLabelText('Daily reminder')).not.toBeChecked();
    expect(screen.getByText(PERMISSION_MESSAGE)).toBeVisible();
  });

  test('there is no warning before opting in', async () => {
    services.reminders.hasPermission.mockResolvedValue(false);
    await openReminders();

    expect(screen.queryByText(PERMISSION_MESSAGE)).toBeNull();
  });

  test('a revoked permission leads to device settings', async () => {
    await openReminders([DAILY_REMINDER_ON]);
    await resumeWithPermission(false);
    await press('Open device settings');

    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the warning disappears once the permission is granted again', async () => {
    await openReminders([DAILY_REMINDER_ON]);
    await resumeWithPermission(false);
    await resumeWithPermission(true);

    expect(screen.queryByText(PERMISSION_MESSAGE)).toBeNull();
  });
});

describe('pressing a notification', () => {
  test('the daily one returns to Home from another screen', async () => {
    await openReminders();
    await pressNotification('daily');

    expect(screen.getByTestId('today-card')).toBeVisible();
    expect(screen.queryByText('Daily reminder', { includeHiddenElements: true })).toBeNull();
  });

  test('the weekly one opens the weekly review', async () => {
    await renderApp({ services });
    await pressNotification('weekly');

    expect(screen.getByLabelText('Reflection')).toBeVisible();
  });

  test('the press that launched the app opens its screen above Home', async () => {
    services.reminders.subscribeToPress.mockImplementationOnce(listener => {
      listener('weekly');
      return () => {};
    });
    await renderApp({ services });
    expect(screen.getByLabelText('Reflection')).toBeVisible();

    await press('Back');
    expect(screen.getByTestId('today-card')).toBeVisible();
  });
});

test('the weekly nudge closes an open drill', async () => {
  await renderApp({ services, actions: [buildFlow()] });
  for (const name of ['Learn', 'Situation practice', 'Read aloud']) await press(name);
  await pressNotification('weekly');

  expect(screen.queryByLabelText('Auto-play', { includeHiddenElements: true })).toBeNull();
});

test('a press dismisses an open question', async () => {
  await renderApp({ services });
  await press('Settings');
  await press('Delete account');
  await pressNotification('daily');

  expect(screen.queryByText('Delete your account?')).toBeNull();
});

test('reminders that came from a backup ask for the missing permission', async () => {
  services.reminders.hasPermission.mockResolvedValue(false);
  await renderApp({ services, actions: [DAILY_REMINDER_ON] });

  expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
});
