import type { Instant } from '../time/instant.ts';
import { toLondonDate, type LondonDate } from '../time/london-calendar.ts';

export const INSTRUCTOR_TYPES = ['ADI', 'PDI'] as const;
export type InstructorType = (typeof INSTRUCTOR_TYPES)[number];

export const INSTRUCTOR_TYPE_DESCRIPTIONS: Record<InstructorType, string> = {
  ADI: 'Fully qualified, with a green DVSA badge',
  PDI: 'Licensed trainee, with a pink DVSA badge',
};

export const LESSON_GEARBOXES = ['manual', 'auto'] as const;
export type LessonGearbox = (typeof LESSON_GEARBOXES)[number];

export const GEARBOXES = [...LESSON_GEARBOXES, 'both'] as const;
export type Gearbox = (typeof GEARBOXES)[number];

export const GEARBOX_LABELS: Record<Gearbox, string> = {
  manual: 'Manual',
  auto: 'Auto',
  both: 'Manual & auto',
};

export const VERIFY_STATUSES = [
  'incomplete',
  'pending_review',
  'verified',
  'rejected',
  'expired',
] as const;
export type VerifyStatus = (typeof VERIFY_STATUSES)[number];

/** Days before the badge's expiry date on which the instructor is warned. */
export const BADGE_WARNING_DAYS = [30, 7] as const;

/** `badgeExpiry` is inclusive: validity ends at the following midnight, London time. */
export function isBadgeValid(badgeExpiry: LondonDate | null, instant: Instant): boolean {
  return badgeExpiry !== null && toLondonDate(instant) <= badgeExpiry;
}

interface BookableCriteria {
  verifyStatus: VerifyStatus;
  /** The expiry date of the approved submission. */
  badgeExpiry: LondonDate | null;
  ruleCount: number;
}

/** The single condition for appearing in search, offering slots and receiving requests. */
export function isBookable(instructor: BookableCriteria, now: Instant): boolean {
  return (
    instructor.verifyStatus === 'verified' &&
    isBadgeValid(instructor.badgeExpiry, now) &&
    instructor.ruleCount > 0
  );
}
