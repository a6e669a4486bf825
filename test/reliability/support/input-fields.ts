import type { RouteDefinition } from '@kerbside/core';
import { z } from 'zod';
import type { RawInput } from '../../../server/test/api-client.ts';

const INPUT_PARTS = ['params', 'query', 'body'] as const;

interface InputField {
  part: (typeof INPUT_PARTS)[number];
  /** Property names from the root of `part`. '0' is the first item of an array. */
  path: string[];
  format?: string;
}

interface JsonSchema {
  format?: string;
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
}

function listNestedFields(
  { part, path }: InputField,
  { items, properties = {} }: JsonSchema,
): InputField[] {
  return Object.entries(items ? { 0: items } : properties).flatMap(([key, schema]) => {
    const field = { part, path: [...path, key], format: schema.format };
    return [field, ...listNestedFields(field, schema)];
  });
}

/** Lists every field that the route's schemas declare, optional and nested ones included. */
export function listInputFields(route: RouteDefinition): InputField[] {
  return INPUT_PARTS.flatMap((part) => {
    const schema = route[part];
    return schema
      ? listNestedFields({ part, path: [] }, z.toJSONSchema(schema, { io: 'input' }) as JsonSchema)
      : [];
  });
}

function replaceAtPath(target: any, [key, ...remainingKeys]: string[], value: unknown): any {
  if (key === undefined) return value;
  const child = replaceAtPath(target?.[key], remainingKeys, value);
  return key === '0' ? [child] : { ...target, [key]: child };
}

/** Returns a copy of `input` with `field` set to `value`. */
export function replaceField(
  input: RawInput,
  { part, path }: InputField,
  value: unknown,
): RawInput {
  return replaceAtPath(input, [part, ...path], value);
}
