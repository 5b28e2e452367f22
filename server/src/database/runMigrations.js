import { fileURLToPath } from 'node:url';

import { Umzug } from 'umzug';

import { acquireAdvisoryLock, createSequelize } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_TIMEOUT_MS = 60_000;

// Umzug's SequelizeStorage cannot join a transaction, so an interrupted migration could be
// applied without being recorded.
function createTransactionalStorage(sequelize, transaction) {
  const runQuery = (sql, bind) => sequelize.query(sql, { bind, transaction });
  return {
    async executed() {
      await runQuery('CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)');
      const [rows] = await runQuery('SELECT name FROM schema_migrations');
      return rows.map(row => row.name);
    },
    logMigration: ({ name }) => runQuery('INSERT INTO schema_migrations VALUES ($1)', [name]),
    unlogMigration: ({ name }) => runQuery('DELETE FROM schema_migrations WHERE name = $1', [name]),
  };
}

/**
 * Applies the pending migrations in one transaction and returns their names. An advisory lock
 * serializes servers that start at the same time.
 */
export async function runMigrations({ url, connectTimeoutMs }) {
  const sequelize = createSequelize({
    url,
    connectTimeoutMs,
    statementTimeoutMs: MIGRATION_TIMEOUT_MS,
  });
  try {
    return await sequelize.transaction(async transaction => {
      await acquireAdvisoryLock(sequelize, 'migrations', transaction);
      const migrations = await new Umzug({
        migrations: { glob: ['*.js', { cwd: MIGRATIONS_DIRECTORY }] },
        context: { queryInterface: sequelize.getQueryInterface(), transaction },
        storage: createTransactionalStorage(sequelize, transaction),
      }).up();
      return migrations.map(migration => migration.name);
    });
  } finally {
    await sequelize.close();
  }
}
