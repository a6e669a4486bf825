import { isDatabaseUnavailable } from '../database/errors.ts';
import { getErrorCode } from './logger.ts';
import { SettingsError } from './settings.ts';

function describeFailure(error: unknown): unknown {
  if (error instanceof SettingsError) return error.message;
  if (!isDatabaseUnavailable(error)) return error;
  return `PostgreSQL is unreachable at DATABASE_URL (${getErrorCode(error) ?? 'timeout'}).`;
}

/** Runs an entry point, and reports a configuration error without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  }
}
