// The timer holds timestamps, not a tick count, so it keeps running while the app is closed.
// `runningSince` is null during a pause. `segments` is the time counted before `runningSince`, as
// one `{ date, startedAt, durationMs }` per local date.
import { sumBy } from './collections';
import { splitAtMidnight } from './studyTime';

export const IDLE_TIMER = { bookId: null, runningSince: null, segments: [] };

const MIN_LOGGED_SECONDS = 60;
const MAX_UNCONFIRMED_SECONDS = 3 * 60 * 60;

const toWholeSeconds = milliseconds => Math.floor(milliseconds / 1000);

function mergeSegmentsByDate(segments) {
  const segmentsByDate = new Map();
  for (const segment of segments) {
    const merged = segmentsByDate.get(segment.date) ?? { ...segment, durationMs: 0 };
    merged.durationMs += segment.durationMs;
    segmentsByDate.set(segment.date, merged);
  }
  return [...segmentsByDate.values()];
}

export function isRunning(timer) {
  return timer.runningSince !== null;
}

/** Resumes the timer of `bookId`, or starts one from zero. */
export function startTimer(timer, bookId, timestamp) {
  if (timer.bookId !== bookId) return { ...IDLE_TIMER, bookId, runningSince: timestamp };
  return isRunning(timer) ? timer : { ...timer, runningSince: timestamp };
}

export function pauseTimer(timer, timestamp) {
  if (!isRunning(timer)) return timer;
  const segments = [...timer.segments, ...splitAtMidnight(timer.runningSince, timestamp)];
  return { ...timer, runningSince: null, segments: mergeSegmentsByDate(segments) };
}

/** Removes from a running timer an interval that has just ended and was logged elsewhere. */
export function excludeInterval(timer, startTimestamp, endTimestamp) {
  if (!isRunning(timer) || endTimestamp <= Math.max(startTimestamp, timer.runningSince)) {
    return timer;
  }
  return startTimer(pauseTimer(timer, startTimestamp), timer.bookId, endTimestamp);
}

export function getElapsedSeconds(timer, timestamp) {
  const runningMs = isRunning(timer) ? Math.max(0, timestamp - timer.runningSince) : 0;
  return toWholeSeconds(sumBy(timer.segments, segment => segment.durationMs) + runningMs);
}

export function isTooShortToLog(seconds) {
  return seconds < MIN_LOGGED_SECONDS;
}

export function needsConfirmation(seconds) {
  return seconds > MAX_UNCONFIRMED_SECONDS;
}

/**
 * Returns the time to log for a timer that finishes at `timestamp`, as one
 * `{ date, startedAt, seconds }` per date. Only the first `maxSeconds` are kept.
 */
export function listTimeToLog(timer, timestamp, maxSeconds = Infinity) {
  const totalSeconds = Math.min(getElapsedSeconds(timer, timestamp), maxSeconds);
  if (isTooShortToLog(totalSeconds)) return [];

  const entries = [];
  let cumulativeMs = 0;
  let assignedSeconds = 0;
  for (const { date, startedAt, durationMs } of pauseTimer(timer, timestamp).segments) {
    // Rounding the cumulative time, not each segment, keeps the sum equal to totalSeconds.
    cumulativeMs += durationMs;
    const seconds = Math.min(toWholeSeconds(cumulativeMs), totalSeconds) - assignedSeconds;
    assignedSeconds += seconds;
    if (seconds > 0) entries.push({ date, startedAt, seconds });
  }
  return entries;
}
