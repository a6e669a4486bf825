import { hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For high-entropy values only; passwords and codes use argon2id. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}
