import { createSignedOutRefusal, toIso, type User } from '@kerbside/core';
import type { UserEntity } from './user.entity.ts';

export type UserRow = Omit<UserEntity, 'deletedAt'>;

/** Refuses a tombstone, which a request meets if the account was deleted while it ran. */
export function toUserView(user: UserRow | undefined): User {
  if (!user?.email) throw createSignedOutRefusal();
  return {
    id: user.id,
    role: user.role,
    email: user.email,
    name: user.name,
    phone: user.phone,
    hasProvisionalLicence: user.hasProvisionalLicence,
    emailConfirmed: user.emailConfirmedAt !== null,
    hasPassword: user.passwordHash !== null,
    bookingEmailsEnabled: user.bookingEmailsEnabled,
    reminderEmailsEnabled: user.reminderEmailsEnabled,
    createdAt: toIso(user.createdAt),
  };
}
