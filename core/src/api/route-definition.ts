import type { z } from 'zod';
import type { Role } from '../roles.ts';

/** `user` admits any signed-in account. Handlers check ownership of records themselves. */
export type RouteAccess = 'public' | 'user' | Role;

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: RouteAccess;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  /** A missing request body is validated as `{}`. */
  body?: z.ZodType;
  /** Omitted when the response is empty or is not JSON. */
  response?: z.ZodType;
}

export type RouteTable = Record<string, RouteDefinition>;

/** Every response carries the server clock's epoch milliseconds in this header. */
export const SERVER_TIME_HEADER = 'x-server-time';
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
