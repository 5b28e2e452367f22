import { useReminderNavigation, useReminderScheduling } from '../hooks';

export function ReminderEffects() {
  useReminderScheduling();
  useReminderNavigation();
  return null;
}
