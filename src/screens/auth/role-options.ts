import type { Role } from '@kerbside/core';

import type { ChoiceOption } from '@/ui/choice';

export const ROLE_OPTIONS = [
  {
    value: 'learner',
    label: 'Learner',
    description: 'Find an instructor and book',
    icon: 'school-outline',
  },
  {
    value: 'instructor',
    label: 'Instructor',
    description: 'Fill your diary, free of charge',
    icon: 'car-sport-outline',
  },
] as const satisfies ChoiceOption<Role>[];

/** Returns undefined if the route parameter `text` is missing or names no role. */
export function parseRole(text: string | undefined): Role | undefined {
  return ROLE_OPTIONS.find((option) => option.value === text)?.value;
}
