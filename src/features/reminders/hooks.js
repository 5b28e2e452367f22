import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ROUTES } from '../../components/routes';
import { showToast } from '../../design-system';
import { listReminders } from '../../domain/reminders';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useLocale } from '../../i18n';

/**
 * Keeps the device's schedule in step with the settings and the language. Android repeats at a
 * fixed interval and drifts at a clock change, so each return to the foreground reschedules too.
 */
export function useReminderScheduling() {
  const { reminders } = useServices();
  const { t } = useLocale('reminders');
  const isForeground = useIsForeground();
  const [dailyReminder] = useSetting('dailyReminder');
  const [dailyReminderTime] = useSetting('dailyReminderTime');
  const [weeklyReminder] = useSetting('weeklyReminder');

  useEffect(() => {
    if (!isForeground) return;
    const settings = { dailyReminder, dailyReminderTime, weeklyReminder };
    const notifications = listReminders(settings, Date.now()).map(reminder => ({
      ...reminder,
      title: t(`notification.${reminder.id}.title`),
      body: t(`notification.${reminder.id}.body`),
    }));
    reminders
      .replaceAll({ channelName: t('title'), notifications })
      .catch(() => showToast(t('updateFailed'), 'danger'));
  }, [reminders, t, isForeground, dailyReminder, dailyReminderTime, weeklyReminder]);
}

/** Opens the screen of a pressed reminder, including the press that launched the app. */
export function useReminderNavigation() {
  const { reminders } = useServices();
  const navigation = useNavigation();
  const [isOnboarded] = useSetting('onboarded');

  useEffect(() => {
    if (!isOnboarded) return undefined;
    return reminders.subscribeToPress(reminderId => {
      // `pop` returns to a screen that is already in the stack instead of opening a second one.
      if (reminderId === 'weekly') navigation.navigate(ROUTES.weeklyReview, {}, { pop: true });
      else navigation.navigate(ROUTES.tabs, { screen: ROUTES.home }, { pop: true });
    });
  }, [reminders, navigation, isOnboarded]);
}

/**
 * Tracks the notification permission, which can change while the app is in the background.
 * `requestPermission` resolves to whether it was granted.
 */
export function useNotificationPermission() {
  const { reminders } = useServices();
  const isForeground = useIsForeground();
  const [isGranted, setIsGranted] = useState(true);
  const [wasRequested, setWasRequested] = useState(false);

  // A failed check counts as a missing permission: device settings are the remedy for both.
  useEffect(() => {
    if (isForeground) reminders.hasPermission().then(setIsGranted, () => setIsGranted(false));
  }, [reminders, isForeground]);

  async function requestPermission() {
    const isNowGranted = await reminders.requestPermission().catch(() => false);
    setIsGranted(isNowGranted);
    setWasRequested(true);
    return isNowGranted;
  }

  return { isGranted, wasRequested, requestPermission };
}
