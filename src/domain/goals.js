import { shiftDate } from './calendar';

export const HORIZONS = ['short', 'long'];
export const GOAL_STATUSES = ['active', 'done', 'dropped'];
export const DUE_SOON_DAY_COUNT = 14;

/** "Today or later" applies only to a new or changed date, so an overdue goal stays editable. */
export function isDueDateAllowed(dueDate, { today, savedDueDate }) {
  return dueDate === savedDueDate || dueDate >= today;
}

/** Returns the goals that are overdue or due within DUE_SOON_DAY_COUNT days of `today`. */
export function listGoalsDueSoon(goals, today) {
  const lastDate = shiftDate(today, DUE_SOON_DAY_COUNT);
  return goals.filter(goal => goal.dueDate <= lastDate);
}
