import type { InstructorProfile } from '../api/schemas/instructor-profile.ts';
import type { Instant } from '../time/instant.ts';
import { isBadgeValid } from './instructor.ts';

export const SETUP_STEPS = ['profile', 'documents', 'area', 'hours'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface SetupRequirement {
  step: SetupStep;
  field: keyof InstructorProfile;
  message: string;
  /** Defaults to "`field` is not null". */
  isMet?: (profile: InstructorProfile, now: Instant) => boolean;
}

const SETUP_REQUIREMENTS: SetupRequirement[] = [
  { step: 'profile', field: 'name', message: 'Enter your name' },
  { step: 'profile', field: 'type', message: 'Choose ADI or PDI' },
  {
    step: 'profile',
    field: 'sponsorSchool',
    message: 'Enter your sponsoring school',
    isMet: ({ type, sponsorSchool }) => type !== 'PDI' || Boolean(sponsorSchool),
  },
  { step: 'profile', field: 'gearbox', message: 'Choose a gearbox' },
  { step: 'documents', field: 'badgeNumber', message: 'Enter your badge number' },
  {
    step: 'documents',
    field: 'badgeExpiry',
    message: 'Enter an expiry date that has not passed',
    isMet: ({ badgeExpiry }, now) => isBadgeValid(badgeExpiry, now),
  },
  { step: 'documents', field: 'badgeImageUrl', message: 'Add a photo of your badge' },
  { step: 'area', field: 'basePostcode', message: 'Enter your base postcode' },
  { step: 'area', field: 'radiusKm', message: 'Choose how far you travel' },
  {
    step: 'hours',
    field: 'rules',
    message: 'Add some weekly hours',
    isMet: ({ rules }) => rules.length > 0,
  },
  { step: 'hours', field: 'pricePerHourPence', message: 'Enter your hourly price' },
  { step: 'hours', field: 'packagePrices', message: 'Enter your package prices' },
];

/** Returns what prevents `profile` from being submitted for review, in step order. */
export function listUnmetRequirements(
  profile: InstructorProfile,
  now: Instant,
): SetupRequirement[] {
  return SETUP_REQUIREMENTS.filter(({ field, isMet }) =>
    isMet ? !isMet(profile, now) : profile[field] === null,
  );
}
