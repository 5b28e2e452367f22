import { addDays } from 'date-fns/addDays';

const REPEAT_INTERVAL_DAYS = { daily: 1, weekly: 7 };

/** Returns the timestamp of a repeating notification's first occurrence after `afterTimestamp`. */
export function getNextOccurrence({ timestamp, repeat }, afterTimestamp) {
  let occurrence = timestamp;
  for (let repeatCount = 1; occurrence <= afterTimestamp; repeatCount += 1) {
    occurrence = addDays(timestamp, repeatCount * REPEAT_INTERVAL_DAYS[repeat]).getTime();
  }
  return occurrence;
}
