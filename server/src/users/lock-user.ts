import { createSignedOutRefusal } from '@kerbside/core';
import { IsNull, type EntityManager } from 'typeorm';
import type { Principal } from '../sessions/principal.ts';
import { SessionEntity } from '../sessions/session.entity.ts';
import { UserEntity } from './user.entity.ts';

/** Locks a user row until the transaction ends. Returns null for a missing or deleted account. */
export function lockUser(
  manager: EntityManager,
  where: { id: string } | { email: string },
): Promise<UserEntity | null> {
  return manager.findOne(UserEntity, {
    where: { ...where, deletedAt: IsNull() },
    lock: { mode: 'for_no_key_update' },
  });
}

/** Locks the caller's row, and refuses a request whose session ended while it was running. */
export async function lockCurrentUser(
  manager: EntityManager,
  principal: Principal,
): Promise<UserEntity> {
  const user = await lockUser(manager, { id: principal.id });
  const hasSession = await manager.existsBy(SessionEntity, { id: principal.sessionId });
  if (!user || !hasSession) throw createSignedOutRefusal();
  return user;
}
