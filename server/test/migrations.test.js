import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { runMigrations } from '../src/database/runMigrations.js';
import { createTestDatabase } from './support/database.js';

const MIGRATION_NAMES = await readdir(new URL('../migrations', import.meta.url));

function migrateDatabase(database) {
  return runMigrations({ url: database.url, connectTimeoutMs: 20_000 });
}

test('concurrent runs apply each migration exactly once', async t => {
  const database = await createTestDatabase();
  t.after(database.drop);
  const results = await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(database)));
  assert.deepEqual(results.flat(), MIGRATION_NAMES);
});

test('a failed run applies nothing and can be repeated', async t => {
  const database = await createTestDatabase();
  t.after(database.drop);
  await database.query('CREATE VIEW rate_limit_counters AS SELECT 1');

  await assert.rejects(migrateDatabase(database), /0001-create-tables/);
  assert.deepEqual(await database.query("SELECT * FROM pg_tables WHERE schemaname = 'public'"), []);

  await database.query('DROP VIEW rate_limit_counters');
  assert.deepEqual(await migrateDatabase(database), MIGRATION_NAMES);
});
