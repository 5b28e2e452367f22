import { runAdminQuery, runQuery } from '../../server/test/support/database.js';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw error;
    }
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runAdminQuery(databaseUrl, `CREATE DATABASE "${name.replaceAll('"', '""')}"`);
  }
}
