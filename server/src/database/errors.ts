import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';
import { getErrorCode } from '../runtime/logger.ts';

/** Returns the name of the unique, foreign key, check or exclusion constraint that failed. */
export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof Error && 'constraint' in error && typeof error.constraint === 'string'
    ? error.constraint
    : undefined;
}

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// SQLSTATE classes: connection exception, insufficient resources, operator intervention. Single
// codes: a write to a read-only database, and the idle transaction timeout.
const UNAVAILABLE_SQLSTATE = /^((08|53|57)...|25006|25P03)$/;
// The pg driver raises these without a code.
const CONNECTION_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|is not queryable|Query read timeout/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = getErrorCode(error) ?? '';
  return (
    NETWORK_ERROR_CODES.has(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    // TypeORM releases a transaction's query runner as soon as its connection drops.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}
