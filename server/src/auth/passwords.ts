import { hash, verify } from '@node-rs/argon2';

/** Uses argon2id. Normalising lets keyboards that compose accents differently agree. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes the same time whether or not `passwordHash` is null. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
