import { randomBytes } from 'node:crypto';

import pg from 'pg';

export const LOCAL_POSTGRES_URL = 'postgres://postgres:postgres@127.0.0.1:5432';

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` on a connection of its own and returns the rows. */
export async function runQuery(databaseUrl, sql, values) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` in the `postgres` maintenance database of the server that `databaseUrl` names. */
export function runAdminQuery(databaseUrl, sql, values) {
  return runQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql, values);
}

/**
 * Creates an empty database with a random name on the server in DATABASE_URL, or on the local
 * server. Returns { url, query(sql, values), drop() }; `query` resolves the rows.
 */
export async function createTestDatabase() {
  const serverUrl = process.env.DATABASE_URL || LOCAL_POSTGRES_URL;
  const name = `urigeiko_test_${randomBytes(8).toString('hex')}`;
  try {
    await runAdminQuery(serverUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(
      'Cannot create a test database. Start PostgreSQL, and set DATABASE_URL to a role with ' +
        `CREATEDB unless it accepts ${LOCAL_POSTGRES_URL}`,
      { cause: error },
    );
  }
  const url = replaceDatabaseName(serverUrl, name);
  return {
    url,
    query: (sql, values) => runQuery(url, sql, values),
    drop: () => runAdminQuery(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
