import type { EntityManager } from 'typeorm';
import type { Principal } from '../sessions/principal.ts';
import { lockCurrentUser, lockUser } from './lock-user.ts';
import type { UserEntity } from './user.entity.ts';

/** Locks the caller and one other user in id order. `otherUser` is null for a deleted account. */
export async function lockUserPair(
  manager: EntityManager,
  principal: Principal,
  otherUserId: string,
): Promise<{ currentUser: UserEntity; otherUser: UserEntity | null }> {
  if (principal.id < otherUserId) {
    const currentUser = await lockCurrentUser(manager, principal);
    return { currentUser, otherUser: await lockUser(manager, { id: otherUserId }) };
  }
  const otherUser = await lockUser(manager, { id: otherUserId });
  return { currentUser: await lockCurrentUser(manager, principal), otherUser };
}
