import { createCredentialRefusal } from '@kerbside/core';
import { getViolatedConstraint } from '../database/errors.ts';
import { USER_EMAIL_INDEX } from '../users/user.entity.ts';

/** Rethrows `error`, as a `Refusal` if it reports a duplicate email. */
export function rethrowEmailConflict(error: unknown): never {
  if (getViolatedConstraint(error) !== USER_EMAIL_INDEX) throw error;
  throw createCredentialRefusal('emailTaken');
}
