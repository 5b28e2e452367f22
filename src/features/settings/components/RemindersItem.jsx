import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../components/routes';
import { MenuItem } from '../../../design-system';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';

export function RemindersItem() {
  const { t } = useLocale('settings');
  const navigation = useNavigation();
  const [isDailyOn] = useSetting('dailyReminder');
  const [isWeeklyOn] = useSetting('weeklyReminder');
  const [time] = useSetting('dailyReminderTime');
  const schedule = [
    isDailyOn && t('reminders.daily', { time }),
    isWeeklyOn && t('reminders.weekly'),
  ]
    .filter(Boolean)
    .join(t('separator'));
  return (
    <MenuItem
      icon="reminder"
      title={t('reminders.title')}
      subtitle={schedule || t('reminders.off')}
      onPress={() => navigation.navigate(ROUTES.reminders)}
    />
  );
}
