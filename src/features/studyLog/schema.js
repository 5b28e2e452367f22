import { minutesInDay } from 'date-fns/constants';
import { object, string } from 'yup';
import { parseMinutes } from '../../domain/duration';

export const MIN_SESSION_DATE = '2000-01-01';

/**
 * `session` is undefined for a new entry. Its own values are always accepted: a drill can log under
 * a minute, and a change of time zone can put its date after `today`.
 */
export function createSessionSchema({ today, session }) {
  const rangeMessage = {
    key: 'studyLog:editor.minutesOutOfRange',
    values: { maxMinutes: minutesInDay },
  };
  return object({
    skillId: string(),
    date: string().test(
      'session-date',
      { key: 'studyLog:editor.dateInvalid' },
      date => date === session?.date || (date >= MIN_SESSION_DATE && date <= today),
    ),
    minutes: string().test('minutes', rangeMessage, (text, { createError }) => {
      const minutes = parseMinutes(text);
      if (Number.isNaN(minutes))
        return createError({ message: { key: 'studyLog:editor.minutesInvalid' } });
      return minutes === session?.minutes || (minutes >= 1 && minutes <= minutesInDay);
    }),
  });
}
