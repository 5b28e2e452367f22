import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../../components/DateTimeField';
import { StackPage } from '../../../components/StackPage';
import {
  Button,
  EmptyView,
  MenuCard,
  Notice,
  spacing,
  ToggleItem,
  Typography,
} from '../../../design-system';
import { WEEKLY_REMINDER_TIME } from '../../../domain/reminders';
import { useServices } from '../../../hooks/useServices';
import { useSetting } from '../../../hooks/useSetting';
import { useLocale } from '../../../i18n';
import { useNotificationPermission } from '../useNotificationPermission';

export function RemindersScreen() {
  const { t } = useLocale('reminders');
  const { system } = useServices();
  const [isDailyOn, setIsDailyOn] = useSetting('dailyReminder');
  const [dailyTime, setDailyTime] = useSetting('dailyReminderTime');
  const [isWeeklyOn, setIsWeeklyOn] = useSetting('weeklyReminder');
  const { isGranted, wasRequested, requestPermission } = useNotificationPermission();
  const isBlocked = !isGranted && (wasRequested || isDailyOn || isWeeklyOn);

  return (
    <StackPage title={t('title')}>
      {isBlocked ? (
        <Notice tone="warning" message={t('permissionMissing')}>
          <Button
            kind="outline"
            size="compact"
            label={t('common:action.openSettings')}
            onPress={() => system.openSettings()}
          />
        </Notice>
      ) : (
        <EmptyView
          icon="clock"
          title={t('introduction.title')}
          message={t('introduction.message')}
        />
      )}
      <MenuCard>
        <ToggleItem
          icon="reminder"
          title={t('daily.title')}
          subtitle={t('daily.subtitle')}
          isOn={isDailyOn}
          onChange={async isOn => setIsDailyOn(isOn && (await requestPermission()))}
        />
        {isDailyOn && (
          <View style={styles.time}>
            <DateTimeField
              mode="time"
              label={t('daily.time')}
              value={dailyTime}
              onChange={time => setDailyTime(time || dailyTime)}
            />
          </View>
        )}
      </MenuCard>
      <MenuCard>
        <ToggleItem
          icon="review"
          title={t('weekly.title')}
          subtitle={t('weekly.subtitle', { time: WEEKLY_REMINDER_TIME })}
          isOn={isWeeklyOn}
          onChange={async isOn => setIsWeeklyOn(isOn && (await requestPermission()))}
        />
      </MenuCard>
      <Typography variant="caption" color="faint">
        {t('footnote')}
      </Typography>
    </StackPage>
  );
}

const styles = StyleSheet.create({ time: { padding: spacing.lg } });
