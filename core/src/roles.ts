export const ROLES = ['learner', 'instructor'] as const;
export type Role = (typeof ROLES)[number];

/** Shown instead of the name of a deleted account. */
export const DELETED_USER_NAMES: Record<Role, string> = {
  learner: 'Former learner',
  instructor: 'Former instructor',
};

export function getOtherRole(role: Role): Role {
  return role === 'learner' ? 'instructor' : 'learner';
}
