import {
  getReviewedFields,
  getSubmissionState,
  listUnmetRequirements,
  needsSubmission,
  Refusal,
  type InstructorProfile,
  type ParsedRouteInput,
  type SubmissionSource,
} from '@kerbside/core';
import { gazetteer } from '../gazetteer.ts';
import type { Handlers, UserContext } from '../handler-types.ts';
import type { StoredProfile } from '../store.ts';
import { getRating } from './reviews.ts';
import { assertOwnUpload } from './uploads.ts';

export const EMPTY_PROFILE: Omit<StoredProfile, 'id'> = {
  type: null,
  sponsorSchool: null,
  gearbox: null,
  car: '',
  bio: '',
  photoUrl: null,
  badgeNumber: null,
  badgeExpiry: null,
  badgeImageUrl: null,
  verifyStatus: 'incomplete',
  rejectReason: null,
  approvedBadgeExpiry: null,
  latestSubmission: null,
  approvedSubmission: null,
  basePostcode: null,
  townId: null,
  town: null,
  baseLat: null,
  baseLng: null,
  radiusKm: null,
  pricePerHourPence: null,
  packagePrices: null,
  rules: [],
};

function getDraft({ store, user }: UserContext): StoredProfile & SubmissionSource {
  const profile = store.profiles.getRow({ id: user.id });
  return { ...profile, name: user.name, badgeUploadId: profile.badgeImageUrl };
}

function getOwnProfile(context: UserContext): InstructorProfile {
  const { store, now, user } = context;
  const draft = getDraft(context);
  return {
    ...draft,
    ...getSubmissionState(draft, now),
    ...getRating(store, user.id),
    userId: user.id,
  };
}

function changeProfile(context: UserContext, changes: Partial<StoredProfile>): InstructorProfile {
  context.store.profiles.updateRows({ id: context.user.id }, changes);
  context.events.publishAccountUpdate(context.user.id);
  return getOwnProfile(context);
}

function locateBase(
  current: StoredProfile,
  body: ParsedRouteInput<'updateInstructorProfile'>['body'],
): Partial<StoredProfile> {
  const location = gazetteer.locateChange(
    { postcode: current.basePostcode, townId: current.townId },
    { postcode: body.basePostcode, townId: body.townId },
    'basePostcode',
  );
  if (!location) return { townId: current.townId };
  const { townId, town, lat, lng } = location;
  return { townId, town, baseLat: lat, baseLng: lng };
}

export const profileHandlers = {
  getInstructorProfile: getOwnProfile,

  updateInstructorProfile(context) {
    const { name, ...fields } = context.body;
    if (fields.photoUrl) assertOwnUpload(context, 'photo', fields.photoUrl, 'photoUrl');
    if (fields.badgeImageUrl)
      assertOwnUpload(context, 'badge', fields.badgeImageUrl, 'badgeImageUrl');
    const base = locateBase(getDraft(context), fields);
    if (name) context.user.name = name;
    return changeProfile(context, { ...fields, ...base });
  },

  setAvailability(context) {
    const rules = context.body.rules.sort(
      (left, right) => left.weekday - right.weekday || left.start.localeCompare(right.start),
    );
    return changeProfile(context, { rules });
  },

  submitInstructorProfile(context) {
    const profile = getOwnProfile(context);
    const [unmet] = listUnmetRequirements(profile, context.now);
    if (unmet) throw new Refusal('invalid_input', unmet.message, unmet.field);
    if (!needsSubmission(profile, context.now)) return profile;
    return changeProfile(context, {
      latestSubmission: { ...getReviewedFields(getDraft(context)), status: 'pending' },
      verifyStatus: profile.verifyStatus === 'verified' ? 'verified' : 'pending_review',
    });
  },
} satisfies Partial<Handlers>;
