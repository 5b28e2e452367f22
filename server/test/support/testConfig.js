import { parseConfig } from '../../src/config/env.js';

export const TEST_APP_SECRET = 'test-secret-that-is-at-least-32-characters';

const HIGH_LIMIT = 1_000_000;

export const HIGH_LIMITS = {
  scansPerHour: HIGH_LIMIT,
  smsLimits: {
    perNumberPerMinute: HIGH_LIMIT,
    perNumberPerDay: HIGH_LIMIT,
    perAddressPerHour: HIGH_LIMIT,
    totalPerDay: HIGH_LIMIT,
  },
};

/** Returns the release configuration on a free loopback port. `environment` overrides variables. */
export function createTestConfig(databaseUrl, environment) {
  const config = parseConfig({
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: databaseUrl,
    APP_SECRET: TEST_APP_SECRET,
    ...environment,
  });
  // Long timeouts keep a loaded machine from being mistaken for a database outage.
  return { ...config, databaseTimeoutMs: 20_000, scanCounterTimeoutMs: 10_000 };
}
