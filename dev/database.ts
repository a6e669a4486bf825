import 'reflect-metadata';
import { migrateDatabase } from '../server/src/database/migrate-database.ts';
import { getDatabaseUrl, runAdminCommand } from '../server/test/postgres.ts';
import { insertDemoOnce } from './demo/seed.ts';

const DATABASE_NAME = 'kerbside_dev';

/** Creates, migrates and seeds the development database as needed. Returns its URL. */
export async function prepareDatabase({ reset }: { reset: boolean }): Promise<string> {
  if (reset) await runAdminCommand(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);
  const matches = await runAdminCommand(
    `SELECT FROM pg_database WHERE datname = '${DATABASE_NAME}'`,
  );
  if (matches.length === 0) {
    await runAdminCommand(`CREATE DATABASE ${DATABASE_NAME} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  const databaseUrl = getDatabaseUrl(DATABASE_NAME);
  await migrateDatabase(databaseUrl);
  await insertDemoOnce(databaseUrl, Date.now());
  return databaseUrl;
}
