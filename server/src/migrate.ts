import 'reflect-metadata';
import { migrateDatabase } from './database/migrate-database.ts';
import { runCommand } from './runtime/run-command.ts';
import { parseDatabaseUrl } from './runtime/settings.ts';

await runCommand(async () => {
  const applied = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(applied.length > 0 ? `Applied ${applied.join(', ')}` : 'No pending migrations');
});
