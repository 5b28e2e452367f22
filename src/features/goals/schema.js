import { array, object, string } from 'yup';
import { isDueDateAllowed } from '../../domain/goals';
import { TEXT_LIMITS } from '../../domain/text';
import { createRequiredTextRule } from '../../domain/validation';

/** `savedDueDate` is undefined for a new goal. */
export function createGoalSchema({ today, savedDueDate }) {
  return object({
    title: createRequiredTextRule(TEXT_LIMITS.title, 'goals:editor.titleRequired'),
    horizon: string(),
    dueDate: string().test('due-date', { key: 'goals:editor.dueDateInvalid' }, dueDate =>
      isDueDateAllowed(dueDate, { today, savedDueDate }),
    ),
    skillIds: array(string()),
    status: string(),
  });
}
