import pg from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { entities } from './entities.ts';
import { migrations } from './migrations/index.ts';
import { PostgresNamingStrategy } from './naming-strategy.ts';

export const CONNECT_TIMEOUT_MS = 5_000;

export function createDataSourceOptions(
  databaseUrl: string,
): Extract<DataSourceOptions, { type: 'postgres' }> {
  return {
    type: 'postgres',
    driver: pg,
    url: databaseUrl,
    applicationName: 'kerbside',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    entities,
    migrations,
    namingStrategy: new PostgresNamingStrategy(),
    // Selects gen_random_uuid(), which is built into PostgreSQL 13 and later.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}
