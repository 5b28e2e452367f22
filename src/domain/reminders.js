import { parseISO } from 'date-fns/parseISO';
import { getWeekStart, shiftDate, toLocalDate } from './calendar';

const FRIDAY_OFFSET = 4;
export const WEEKLY_REMINDER_TIME = '18:00';

/** Returns the timestamp of `time` on `date`, or `intervalDays` later if that is not after `now`. */
function getUpcomingTimestamp({ date, time, intervalDays, now }) {
  const getTimestamp = dayOffset => parseISO(`${shiftDate(date, dayOffset)}T${time}`).getTime();
  return getTimestamp(0) > now ? getTimestamp(0) : getTimestamp(intervalDays);
}

/** Returns `{ id, repeat, timestamp }` for each reminder that is on, next due after `now`. */
export function listReminders({ dailyReminder, dailyReminderTime, weeklyReminder }, now) {
  const today = toLocalDate(now);
  const reminders = [];
  if (dailyReminder) {
    const schedule = { date: today, time: dailyReminderTime, intervalDays: 1, now };
    reminders.push({ id: 'daily', repeat: 'daily', timestamp: getUpcomingTimestamp(schedule) });
  }
  if (weeklyReminder) {
    const friday = shiftDate(getWeekStart(today), FRIDAY_OFFSET);
    const schedule = { date: friday, time: WEEKLY_REMINDER_TIME, intervalDays: 7, now };
    reminders.push({ id: 'weekly', repeat: 'weekly', timestamp: getUpcomingTimestamp(schedule) });
  }
  return reminders;
}
