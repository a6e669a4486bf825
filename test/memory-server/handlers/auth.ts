import { randomInt, randomUUID } from 'node:crypto';
import {
  createCredentialRefusal,
  isAccountTakeover,
  isCodeUsable,
  LIMITS,
  MAX_CODE_ATTEMPTS,
  PASSWORD_RESET_WINDOW_MS,
  toIso,
  type Instant,
  type Session,
} from '@kerbside/core';
import type { Handlers, ServerContext } from '../handler-types.ts';
import type { StoredUser } from '../store.ts';
import { toUserView } from './account.ts';
import { listPlaces } from './places.ts';
import { EMPTY_PROFILE } from './profile.ts';

function createAccount(
  { store, now }: ServerContext,
  fields: Pick<StoredUser, 'email' | 'role' | 'password'>,
): StoredUser {
  if (store.users.findRow({ email: fields.email })) throw createCredentialRefusal('emailTaken');
  const id = randomUUID();
  if (fields.role === 'instructor') store.profiles.saveRow({ ...EMPTY_PROFILE, id });
  return store.users.saveRow({
    ...fields,
    id,
    name: null,
    phone: null,
    hasProvisionalLicence: null,
    emailConfirmed: false,
    bookingEmailsEnabled: true,
    reminderEmailsEnabled: true,
    createdAt: toIso(now),
  });
}

function createSession(
  { store }: ServerContext,
  user: StoredUser,
  codeVerifiedAt: Instant | null = null,
): Session {
  const session = store.sessions.saveRow({ id: randomUUID(), userId: user.id, codeVerifiedAt });
  return { token: session.id, user: toUserView(user), places: listPlaces(store, user.id) };
}

function checkCode(
  { store, now }: ServerContext,
  email: string,
  code: string,
): { isUsed: boolean } {
  const latest = store.codesByEmail.get(email);
  if (!latest || !isCodeUsable(latest, now)) throw createCredentialRefusal('expiredCode');
  if (latest.attemptCount >= MAX_CODE_ATTEMPTS)
    throw createCredentialRefusal('tooManyCodeAttempts');
  if (latest.code === code) return latest;
  latest.attemptCount += 1;
  throw createCredentialRefusal('wrongCode');
}

export const authHandlers = {
  signUp: (context) => createSession(context, createAccount(context, context.body)),

  signIn(context) {
    const user = context.store.users.findRow(context.body);
    if (!user) throw createCredentialRefusal('wrongPassword');
    return createSession(context, user);
  },

  requestCode({ store, now, body }) {
    const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
    store.codesByEmail.set(body.email, { code, createdAt: now, isUsed: false, attemptCount: 0 });
  },

  verifyCode(context) {
    const { email, code, role } = context.body;
    const storedCode = checkCode(context, email, code);
    const account =
      context.store.users.findRow({ email }) ??
      (role && createAccount(context, { email, role, password: null }));
    if (!account) throw createCredentialRefusal('roleRequired');
    storedCode.isUsed = true;

    const isTakeover = isAccountTakeover(account, context.user?.id);
    const passwordCleared = isTakeover && account.password !== null;
    if (isTakeover) {
      context.store.sessions.deleteRows({ userId: account.id });
      account.password = null;
    }
    account.emailConfirmed = true;
    return { ...createSession(context, account, context.now), passwordCleared };
  },

  signOut: ({ store, session }) => store.sessions.deleteRows({ id: session.id }),

  setPassword({ store, now, user, session, body }) {
    const hasRecentCode = (session.codeVerifiedAt ?? -Infinity) > now - PASSWORD_RESET_WINDOW_MS;
    if (user.password !== null && !hasRecentCode && body.currentPassword !== user.password) {
      throw createCredentialRefusal(
        body.currentPassword ? 'wrongCurrentPassword' : 'missingCurrentPassword',
      );
    }
    store.sessions.deleteRows({ userId: user.id });
    store.sessions.saveRow({ ...session, codeVerifiedAt: null });
    return toUserView(store.users.saveRow({ ...user, password: body.password }));
  },

  correctEmail({ store, user, body: { email } }) {
    if (user.emailConfirmed) throw createCredentialRefusal('emailConfirmed');
    if (email !== user.email && store.users.findRow({ email }))
      throw createCredentialRefusal('emailTaken');
    return toUserView(store.users.saveRow({ ...user, email }));
  },

  confirmEmail(context) {
    const { store, now, user, session, body } = context;
    checkCode(context, user.email, body.code).isUsed = true;
    session.codeVerifiedAt = now;
    return toUserView(store.users.saveRow({ ...user, emailConfirmed: true }));
  },
} satisfies Partial<Handlers>;
