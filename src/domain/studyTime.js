import { getNextMidnight, toIsoString, toLocalDate } from './calendar';

/** Time within this gap after a session of the same drill extends that session. */
const MAX_CONTINUATION_GAP_MS = 60_000;

export function toMinutes(seconds) {
  return Math.floor(seconds / 60);
}

/**
 * Splits an interval into one `{ date, startedAt, durationMs }` segment per local date.
 * Returns no segments when `endTimestamp` is not after `startTimestamp`.
 */
export function splitAtMidnight(startTimestamp, endTimestamp) {
  const segments = [];
  let segmentStart = startTimestamp;
  while (segmentStart < endTimestamp) {
    const segmentEnd = Math.min(getNextMidnight(segmentStart), endTimestamp);
    segments.push({
      date: toLocalDate(segmentStart),
      startedAt: toIsoString(segmentStart),
      durationMs: segmentEnd - segmentStart,
    });
    segmentStart = segmentEnd;
  }
  return segments;
}

export function createSession({
  id,
  skillId,
  refId = null,
  course = null,
  date,
  startedAt,
  seconds,
}) {
  return { id, skillId, refId, course, date, startedAt, seconds, minutes: toMinutes(seconds) };
}

/** Whether `session` directly follows `previousSession` in the same drill on the same date. */
export function isContinuation(previousSession, session) {
  const previousEnd = Date.parse(previousSession.startedAt) + previousSession.seconds * 1000;
  const gapMs = Date.parse(session.startedAt) - previousEnd;
  return (
    Math.abs(gapMs) <= MAX_CONTINUATION_GAP_MS &&
    ['skillId', 'refId', 'course', 'date'].every(key => previousSession[key] === session[key])
  );
}
