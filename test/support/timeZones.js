// For test files that start with: @jest-environment ./test/support/TimeZoneEnvironment.js
import fc from 'fast-check';

const SEED = 20_270_314;
const DAY_MS = 86_400_000;

// The dates of each zone's clock changes. Santiago and Havana change at midnight, and Lord Howe by
// 30 minutes. The zones without any have the turn of the year and a leap day instead.
const BOUNDARY_DATES = {
  'America/New_York': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'America/Havana': ['2027-03-14', '2027-11-07'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
  'Europe/London': ['2027-03-28', '2027-10-31'],
  'Asia/Tokyo': ['2027-01-01', '2028-02-29'],
  'Pacific/Kiritimati': ['2027-01-01', '2028-02-29'],
  'Pacific/Pago_Pago': ['2027-01-01', '2028-02-29'],
};

export function setTimeZone(timeZone) {
  global.setProcessTimeZone(timeZone);
}

/** Generates `{ timeZone, timestamp }`, mostly near one of the zone's boundary dates. */
const zonedInstantArbitrary = fc
  .constantFrom(...Object.keys(BOUNDARY_DATES))
  .chain(timeZone =>
    fc
      .tuple(
        fc.constantFrom(...BOUNDARY_DATES[timeZone]),
        fc.oneof(
          ...[1, 7, 200].map(dayCount =>
            fc.integer({ min: -dayCount * DAY_MS, max: dayCount * DAY_MS }),
          ),
        ),
      )
      .map(([date, offsetMs]) => ({ timeZone, timestamp: Date.parse(date) + offsetMs })),
  );

/** Runs `assertion(timestamp, ...values)` in many time zones. `arbitraries` generate the values. */
export function assertInTimeZones(arbitraries, assertion) {
  fc.assert(
    fc.property(zonedInstantArbitrary, ...arbitraries, ({ timeZone, timestamp }, ...values) => {
      setTimeZone(timeZone);
      assertion(timestamp, ...values);
    }),
    { seed: SEED, numRuns: 500 },
  );
}
