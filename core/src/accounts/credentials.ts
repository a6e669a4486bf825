import { LIMITS } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import { MINUTE_MS, type Instant } from '../time/instant.ts';

export const MAX_CODE_ATTEMPTS = 5;
/** How long after verifying a code a session may replace a forgotten password. */
export const PASSWORD_RESET_WINDOW_MS = 30 * MINUTE_MS;

const CREDENTIAL_REFUSALS = {
  emailTaken: ['email_taken', 'Email already registered', 'email'],
  emailConfirmed: ['invalid_state', 'Your email is confirmed and cannot be changed', 'email'],
  roleRequired: [
    'role_required',
    'That email has no account yet. Choose Learner or Instructor',
    'role',
  ],
  wrongPassword: ['wrong_credentials', 'Wrong email or password', 'password'],
  missingCurrentPassword: ['invalid_input', 'Enter your current password', 'currentPassword'],
  wrongCurrentPassword: [
    'wrong_credentials',
    'That is not your current password',
    'currentPassword',
  ],
  wrongCode: ['wrong_code', 'That code is not right. Check our latest email', 'code'],
  expiredCode: ['wrong_code', 'That code has expired. Ask for a new one', 'code'],
  tooManyCodeAttempts: ['wrong_code', 'Too many wrong tries. Ask for a new code', 'code'],
} satisfies Record<string, ConstructorParameters<typeof Refusal>>;

export function createCredentialRefusal(kind: keyof typeof CREDENTIAL_REFUSALS): Refusal {
  const [code, message, field] = CREDENTIAL_REFUSALS[kind];
  return new Refusal(code, message, field);
}

export function isCodeUsable(code: { isUsed: boolean; createdAt: Instant }, now: Instant): boolean {
  return !code.isUsed && now < code.createdAt + LIMITS.codeLifetimeMin * MINUTE_MS;
}

/**
 * Anyone can sign up with an address, so its first proven owner takes the account over: the password
 * is cleared and every session ends. `callerId` is set when the device is already signed in.
 */
export function isAccountTakeover(
  account: { id: string; emailConfirmed: boolean },
  callerId: string | undefined,
): boolean {
  return !account.emailConfirmed && callerId !== account.id;
}
