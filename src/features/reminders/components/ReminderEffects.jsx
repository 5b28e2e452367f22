import { useReminderNavigation } from '../useReminderNavigation';
import { useReminderScheduling } from '../useReminderScheduling';

export function ReminderEffects() {
  useReminderScheduling();
  useReminderNavigation();
  return null;
}
