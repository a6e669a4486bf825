import { runMigrations } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './data-source.ts';

/** Applies the job queue's migrations and then the server's. Returns the names of the latter. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const dataSource = await new DataSource(createDataSourceOptions(databaseUrl)).initialize();
  try {
    await runMigrations({ connectionString: databaseUrl });
    const applied = await dataSource.runMigrations();
    return applied.map((migration) => migration.name);
  } finally {
    await dataSource.destroy();
  }
}
