import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parseEnv } from 'node:util';

import { parseConfig } from './env.js';

const REQUIRED_VARIABLES = { DATABASE_URL: 'postgres://db.test/app', APP_SECRET: 's'.repeat(32) };

test('the defaults trust no proxy and send no SMS', () => {
  const { port, trustProxy, scansPerHour, smsCountries, smsGateway } =
    parseConfig(REQUIRED_VARIABLES);
  assert.deepEqual(
    { port, trustProxy, scansPerHour, smsCountries, smsGateway },
    { port: 4000, trustProxy: 0, scansPerHour: 60, smsCountries: ['JP'], smsGateway: null },
  );
});

test('.env.example states the defaults', async () => {
  const example = await readFile(new URL('../../.env.example', import.meta.url), 'utf8');
  const variables = parseEnv(example.replace(/^# (?=\w+=)/gm, ''));
  assert.equal(variables.PORT, '4000');
  assert.deepEqual(
    parseConfig({ ...variables, ...REQUIRED_VARIABLES }),
    parseConfig(REQUIRED_VARIABLES),
  );
});

test('one error names every missing variable', () => {
  assert.throws(() => parseConfig({}), /DATABASE_URL is required.*APP_SECRET is required/);
});

for (const [name, value] of [
  ['PORT', 'http'],
  ['APP_SECRET', 'short-secret'],
  ['DATABASE_URL', 'mysql://user:password@db.test/app'],
  ['TRUST_PROXY', 'everyone'],
  ['OCR_SCANS_PER_HOUR', '0'],
  ['SMS_COUNTRIES', 'JP,Japan'],
  ['SMS_GATEWAY_URL', 'gateway.test/send'],
  ['SMS_GATEWAY_URL', 'https://user:password@gateway.test/send'],
]) {
  test(`${name}=${value} is refused by name without quoting the value`, () => {
    assert.throws(
      () => parseConfig({ ...REQUIRED_VARIABLES, [name]: value }),
      error => error.message.includes(name) && !error.message.includes(value),
    );
  });
}
