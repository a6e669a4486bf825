import type { z } from 'zod';
import { Refusal } from '../refusal.ts';
import type { Role } from '../roles.ts';
import type { RouteAccess } from './route-definition.ts';

/** Returns the normalised input, or throws a `Refusal` for the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const message = issue?.message ?? 'Check what you entered';
  throw new Refusal('invalid_input', message, issue?.path.join('.') || undefined);
}

export function assertRoleAllowed(access: RouteAccess, role: Role): void {
  if (access === 'public' || access === 'user' || access === role) return;
  throw new Refusal('forbidden', `Only ${access}s can do that`);
}

export function createSignedOutRefusal(): Refusal {
  return new Refusal('unauthenticated', 'Sign in to continue');
}

/** Someone else's record gets the same response as a missing one. */
export function createNotFoundRefusal(recordName: string, field?: string): Refusal {
  return new Refusal('not_found', `We could not find that ${recordName}`, field);
}
