import { useEffect } from 'react';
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
  const hasReminder = dailyReminder || weeklyReminder;

  // A restored backup can turn reminders on before this device has ever asked for permission.
  useEffect(() => {
    if (!hasReminder) return;
    reminders
      .hasPermission()
      .then(isGranted => isGranted || reminders.requestPermission())
      .catch(() => showToast(t('updateFailed'), 'danger'));
  }, [reminders, t, hasReminder]);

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
