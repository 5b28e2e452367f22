// Sessions that the user adds or corrects. An "entry" is `{ skillId, date, minutes }`.
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, toIsoString } from './calendar';
import { createSession } from './studyTime';

/** The `refId` of study done away from the app, whose time of day is unknown. */
const MANUAL_REF_ID = 'manual';

export function isManualSession(session) {
  return session.refId === MANUAL_REF_ID;
}

export function createManualSession(id, { skillId, date, minutes }) {
  const startedAt = toIsoString(parseISO(date));
  return createSession({
    id,
    skillId,
    refId: MANUAL_REF_ID,
    date,
    startedAt,
    seconds: minutes * 60,
  });
}

/** Applies an entry to `session`. Unchanged minutes keep the exact seconds. */
export function correctSession(session, { skillId, date, minutes }) {
  const isSameActivity = skillId === session.skillId || isManualSession(session);
  return createSession({
    id: session.id,
    skillId,
    refId: isSameActivity ? session.refId : null,
    course: isSameActivity ? session.course : null,
    date,
    startedAt: toIsoString(addDays(session.startedAt, countDaysBetween(session.date, date))),
    seconds: minutes === session.minutes ? session.seconds : minutes * 60,
  });
}
