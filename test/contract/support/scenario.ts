import { DAY_MS, toIso, WEEKDAYS, type Booking, type Role, type RouteInput } from '@kerbside/core';
import { ApiClient } from '../../../server/test/api-client.ts';
import { createBookingBody } from '../../../server/test/booking-body.ts';

/** Monday 7 January 2030, 09:00 in both London and UTC. */
export const NOW = Date.parse('2030-01-07T09:00:00Z');
export const PASSWORD = 'correct horse';
/** A 1 × 1 PNG. */
export const IMAGE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);

export interface Account {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
}

export type Learner = Account & { placeId: string };

type ProfileFields = RouteInput<'updateInstructorProfile'>['body'];
type BookingFields = Partial<RouteInput<'createBooking'>['body']>;

/** Returns 09:00 on the day that is `dayOffset` days after `NOW`. */
export function getStartAt(dayOffset: number): string {
  return toIso(NOW + dayOffset * DAY_MS);
}

export function buildBookingBody(
  learner: Learner,
  instructor: Account,
  fields: BookingFields = {},
): RouteInput<'createBooking'>['body'] {
  return createBookingBody(learner, instructor, { startAt: getStartAt(3), ...fields });
}

/** Requests an hour at 09:00 on Thursday 10 January, unless `fields` says otherwise. */
export function requestLesson(
  learner: Learner,
  instructor: Account,
  fields?: BookingFields,
): Promise<Booking> {
  return learner.api.callRoute('createBooking', {
    body: buildBookingBody(learner, instructor, fields),
  });
}

export async function bookLesson(
  learner: Learner,
  instructor: Account,
  fields?: BookingFields,
): Promise<Booking> {
  const { id } = await requestLesson(learner, instructor, fields);
  return instructor.api.callRoute('acceptBooking', { params: { id } });
}

/** Creates accounts through the API alone, so that it works on either server. */
export function createAccountFactory(url: string, approveBadge: (instructorId: string) => unknown) {
  const api = new ApiClient(url);
  let nextBadgeNumber = 100_000;

  async function signUp(role: Role, name: string): Promise<Account> {
    const email = `${name.toLowerCase().replace(' ', '.')}@example.com`;
    const { token, user } = await api.callRoute('signUp', {
      body: { email, role, password: PASSWORD },
    });
    return { id: user.id, email, token, api: api.withToken(token) };
  }

  /** The learner has finished onboarding, with a place in Leeds. */
  async function createLearner(name = 'Maya Patel'): Promise<Learner> {
    const learner = await signUp('learner', name);
    await learner.api.callRoute('updateMe', {
      body: { name, phone: '07700 900123', hasProvisionalLicence: true },
    });
    const place = await learner.api.callRoute('createPlace', {
      body: { label: 'Home', address: '12 Ash Road', postcode: 'LS6 3HN' },
    });
    return { ...learner, placeId: place.id };
  }

  /** The instructor has submitted a profile: Leeds, £40 an hour, 08:00 to 20:00 every day. */
  async function createApplicant({
    name = 'Sam Okafor',
    ...fields
  }: ProfileFields = {}): Promise<Account> {
    const instructor = await signUp('instructor', name);
    const badge = await instructor.api.callRoute('createUpload', {
      query: { kind: 'badge' },
      file: IMAGE,
    });
    await instructor.api.callRoute('updateInstructorProfile', {
      body: {
        name,
        type: 'ADI',
        gearbox: 'manual',
        car: 'Ford Fiesta',
        badgeNumber: String(nextBadgeNumber++),
        badgeExpiry: '2032-01-31',
        badgeImageUrl: badge.url,
        basePostcode: 'LS2 9JT',
        radiusKm: 10,
        pricePerHourPence: 4000,
        packagePrices: { 5: 19_000, 10: 37_000, 20: 72_000 },
        ...fields,
      },
    });
    const rules = WEEKDAYS.map(({ weekday }) => ({ weekday, start: '08:00', end: '20:00' }));
    await instructor.api.callRoute('setAvailability', { body: { rules } });
    await instructor.api.callRoute('submitInstructorProfile');
    return instructor;
  }

  async function createInstructor(fields?: ProfileFields): Promise<Account> {
    const instructor = await createApplicant(fields);
    await approveBadge(instructor.id);
    return instructor;
  }

  return { api, signUp, createLearner, createApplicant, createInstructor };
}
