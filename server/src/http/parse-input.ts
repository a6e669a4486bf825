import { Refusal } from '@kerbside/core';
import type { z } from 'zod';

/** Returns the normalised input, or throws a `Refusal` for the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(
    'invalid_input',
    issue?.message ?? 'Check what you entered',
    issue?.path.join('.') || undefined,
  );
}
