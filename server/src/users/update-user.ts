import type { EntityManager } from 'typeorm';
import { UserEntity } from './user.entity.ts';

/** Writes `changes` to a locked `user` and returns the updated row. */
export async function updateUser(
  manager: EntityManager,
  user: UserEntity,
  changes: Partial<UserEntity>,
): Promise<UserEntity> {
  const updatedUser = { ...user, ...changes };
  await manager.update(UserEntity, user.id, updatedUser);
  return updatedUser;
}
