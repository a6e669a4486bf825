import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { SettingsError } from '../src/runtime/settings.ts';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export function getDatabaseUrl(name: string): string {
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return url.href;
}

export async function runAdminCommand(sql: string): Promise<unknown[]> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (cause) {
    throw new SettingsError(
      `Cannot connect to PostgreSQL at ${new URL(ADMIN_URL).host}. Start PostgreSQL 14 or later, ` +
        'or set DATABASE_URL to a server where the user may create databases.',
      { cause },
    );
  }
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name: empty, or a clone of `templateName`. */
export async function createTestDatabase(templateName = 'template0'): Promise<TestDatabase> {
  const name = `kerbside_test_${randomBytes(6).toString('hex')}`;
  await runAdminCommand(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await runAdminCommand(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
