import { applyBookingCommand, createBookingRequest, DAY_MS, toIso } from '../index.ts';

export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 200 };

/** Monday 11 January 2027, 09:00 in London. */
export const NOW = Date.parse('2027-01-11T09:00:00Z');
export const START_AT = NOW + 7 * DAY_MS;

export function createSchedule(overrides = {}) {
  return {
    rules: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '08:00', end: '20:00' })),
    blocks: [],
    instructorLessons: [],
    learnerLessons: [],
    badgeExpiry: '2030-01-01',
    ...overrides,
  };
}

export function createBlock(startAt, endAt, overrides = {}) {
  return {
    startAt,
    endAt,
    repeatsWeekly: false,
    repeatUntil: null,
    skippedDates: [],
    ...overrides,
  };
}

function createPackage(overrides = {}) {
  return {
    id: 'package',
    learnerId: 'learner',
    instructorId: 'instructor',
    hours: 5,
    pricePence: 19000,
    hoursUsed: 1,
    status: 'active',
    createdAt: NOW,
    ...overrides,
  };
}

export function requestLesson(
  body = {},
  { instructor = {}, usage = {}, place = {}, ...context } = {},
) {
  return createBookingRequest(
    {
      instructorId: 'instructor',
      placeId: 'place',
      startAt: toIso(START_AT),
      durationMin: 60,
      expectedPricePence: 4000,
      ...body,
    },
    {
      now: NOW,
      createId: () => 'new-id',
      learnerId: 'learner',
      instructor: {
        verifyStatus: 'verified',
        gearbox: 'manual',
        pricePerHourPence: 4000,
        packagePrices: { 5: 19000, 10: 38000, 20: 74000 },
        lat: 53.82,
        lng: -1.58,
        ...instructor,
      },
      place: {
        learnerId: 'learner',
        label: 'Home',
        address: '4 Elm Row',
        postcode: 'LS6 3HN',
        lat: 53.83,
        lng: -1.58,
        ...place,
      },
      lessonPackage: null,
      schedule: createSchedule(),
      usage: {
        isReturningLearner: false,
        isEmailConfirmed: true,
        pairCount: 0,
        newInstructorCount: 0,
        unconfirmedLearnerCount: 0,
        ...usage,
      },
      ...context,
    },
  );
}

/** A one-hour request that takes the package from 1 to 2 hours used. */
export function requestPackageLesson(packageOverrides = {}) {
  return requestLesson(
    { packageId: 'package', expectedPricePence: 0 },
    { lessonPackage: createPackage(packageOverrides) },
  );
}

export function applyAction(aggregate, actor, action, overrides = {}) {
  return applyBookingCommand(aggregate, {
    action,
    actor,
    now: NOW,
    schedule: createSchedule(),
    ...overrides,
  });
}
