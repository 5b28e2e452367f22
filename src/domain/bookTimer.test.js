import fc from 'fast-check';
import {
  excludeInterval,
  getElapsedSeconds,
  IDLE_TIMER,
  listTimeToLog,
  needsConfirmation,
  pauseTimer,
  startTimer,
} from './bookTimer';
import { sumBy } from './collections';

const BOOK_ID = 'saas-primer';
const MINUTE_MS = 60_000;
const SUNDAY_23_50 = new Date(2027, 0, 10, 23, 50).getTime();
const RUNNING_TIMER = startTimer(IDLE_TIMER, BOOK_ID, SUNDAY_23_50);

const atMinute = minute => SUNDAY_23_50 + minute * MINUTE_MS;
const sumSeconds = entries => sumBy(entries, entry => entry.seconds);

test.each([
  [59_999, 0],
  [60_000, 60],
  [179_000, 179],
])('%i ms on the timer logs %i seconds', (elapsedMs, expected) => {
  expect(sumSeconds(listTimeToLog(RUNNING_TIMER, SUNDAY_23_50 + elapsedMs))).toBe(expected);
});

test('time across midnight is logged on both dates', () => {
  expect(listTimeToLog(RUNNING_TIMER, atMinute(30))).toMatchObject([
    { date: '2027-01-10', seconds: 600 },
    { date: '2027-01-11', seconds: 1200 },
  ]);
});

test('shortening keeps the earliest time', () => {
  expect(listTimeToLog(RUNNING_TIMER, atMinute(600), 300)).toMatchObject([
    { date: '2027-01-10', seconds: 300 },
  ]);
});

test('starting a running timer does not restart it', () => {
  expect(startTimer(RUNNING_TIMER, BOOK_ID, atMinute(5))).toBe(RUNNING_TIMER);
});

test('a clock set back keeps the time counted before the last pause', () => {
  const resumedTimer = startTimer(pauseTimer(RUNNING_TIMER, atMinute(2)), BOOK_ID, atMinute(3));

  expect(getElapsedSeconds(resumedTimer, atMinute(-60))).toBe(120);
});

test('only a time over 3 hours needs confirmation', () => {
  expect([10_800, 10_801].map(needsConfirmation)).toEqual([false, true]);
});

describe('for any sequence of reading, pauses and other drills', () => {
  const MAX_PERIOD_MS = 30 * 60 * MINUTE_MS;

  function assertForAllPeriods(minDurationMs, predicate) {
    const period = fc.record({
      isPaused: fc.boolean(),
      isInDrill: fc.boolean(),
      durationMs: fc.oneof(
        fc.nat(MINUTE_MS),
        fc.integer({ min: minDurationMs, max: MAX_PERIOD_MS }),
      ),
    });
    fc.assert(fc.property(fc.array(period), predicate), { seed: 1, numRuns: 300 });
  }

  function replayPeriods(periods) {
    let timer = RUNNING_TIMER;
    let timestamp = SUNDAY_23_50;
    for (const { isPaused, isInDrill, durationMs } of periods) {
      timer = isPaused ? pauseTimer(timer, timestamp) : startTimer(timer, BOOK_ID, timestamp);
      if (isInDrill) timer = excludeInterval(timer, timestamp, timestamp + durationMs);
      timestamp += durationMs;
    }
    return {
      seconds: getElapsedSeconds(timer, timestamp),
      entries: listTimeToLog(timer, timestamp),
    };
  }

  test('the elapsed time is the reading time alone', () => {
    assertForAllPeriods(0, periods => {
      const readingPeriods = periods.filter(period => !period.isPaused && !period.isInDrill);
      const readingMs = sumBy(readingPeriods, period => period.durationMs);

      expect(replayPeriods(periods).seconds).toBe(Math.floor(readingMs / 1000));
    });
  });

  test('a clock set back never makes the elapsed time negative', () => {
    assertForAllPeriods(-MAX_PERIOD_MS, periods => {
      expect(replayPeriods(periods).seconds).toBeGreaterThanOrEqual(0);
    });
  });

  test('the logged time equals the elapsed time from one minute', () => {
    assertForAllPeriods(-MAX_PERIOD_MS, periods => {
      const { seconds, entries } = replayPeriods(periods);

      expect(sumSeconds(entries)).toBe(seconds < 60 ? 0 : seconds);
    });
  });

  test('each date is logged at most once', () => {
    assertForAllPeriods(-MAX_PERIOD_MS, periods => {
      const dates = replayPeriods(periods).entries.map(entry => entry.date);

      expect(dates).toEqual([...new Set(dates)]);
    });
  });
});
