import { describe, expect, test } from 'vitest';
import { DAY_MS, getLessonRange, HOUR_MS, MINUTE_MS, toIso } from '../index.ts';
import {
  createSchedule,
  NOW,
  requestLesson,
  requestPackageLesson,
  START_AT,
} from '../test/fixtures.ts';

describe('a single lesson', () => {
  test('90 minutes at £40 an hour is requested for £60', () => {
    const { booking } = requestLesson({ durationMin: 90, expectedPricePence: 6000 });
    expect(booking).toMatchObject({ status: 'requested', pricePence: 6000, valuePence: 6000 });
  });

  test('respondBy is 24 hours after the request', () => {
    expect(requestLesson().booking.respondBy).toBe(NOW + DAY_MS);
  });

  test('respondBy is at least 2 hours before the start', () => {
    expect(requestLesson({ startAt: toIso(NOW + DAY_MS) }).booking.respondBy).toBe(
      NOW + 22 * HOUR_MS,
    );
  });

  test('a stale price is refused with the new total', () => {
    expect(() => requestLesson({ expectedPricePence: 3800 })).toThrow(
      'The price has changed to £40.00',
    );
  });

  test('an off-grid start is refused', () => {
    expect(() => requestLesson({ startAt: toIso(START_AT + MINUTE_MS) })).toThrow(
      'Slot no longer free',
    );
  });

  test('an overlap with an own lesson is refused', () => {
    const schedule = createSchedule({ learnerLessons: [getLessonRange(START_AT, 60)] });
    expect(() => requestLesson({}, { schedule })).toThrow('You already have a lesson at that time');
  });

  test('the place of another learner is refused', () => {
    expect(() => requestLesson({}, { place: { learnerId: 'other' } })).toThrow(
      'Choose one of your pickup places',
    );
  });

  test('a gearbox that the instructor lacks is refused', () => {
    expect(() => requestLesson({ gearbox: 'auto' })).toThrow('does not offer that gearbox');
  });

  test.each([
    ['is unverified', { instructor: { verifyStatus: 'pending_review' } }],
    ['has an expired badge', { schedule: createSchedule({ badgeExpiry: '2027-01-10' }) }],
    ['has no weekly hours', { schedule: createSchedule({ rules: [] }) }],
  ])('an instructor who %s is refused', (_, context) => {
    expect(() => requestLesson({}, context)).toThrow('not taking bookings');
  });
});

describe('a package lesson', () => {
  test('a new package is requested with its first lesson', () => {
    expect(requestLesson({ packageHours: 10, expectedPricePence: 38000 })).toMatchObject({
      booking: { pricePence: 0, valuePence: 3800, startsPackage: true },
      lessonPackage: { status: 'requested', hours: 10, hoursUsed: 1, pricePence: 38000 },
    });
  });

  test('the last hour makes the package used', () => {
    expect(requestPackageLesson({ hoursUsed: 4 }).lessonPackage).toMatchObject({
      status: 'used',
      hoursUsed: 5,
    });
  });

  test.each([
    [{ hoursUsed: 4.5 }, 'Not enough package hours'],
    [{ hoursUsed: 5, status: 'used' }, 'Not enough package hours'],
    [{ status: 'requested' }, 'not active'],
    [{ status: 'cancelled' }, 'not active'],
    [{ learnerId: 'other' }, 'could not find'],
    [{ instructorId: 'other' }, 'could not find'],
  ])('a package with %j is refused', (overrides, expectedMessage) => {
    expect(() => requestPackageLesson(overrides)).toThrow(expectedMessage);
  });
});

describe('request limits', () => {
  test.each([
    { pairCount: 2, newInstructorCount: 5 },
    { isReturningLearner: true, pairCount: 9, newInstructorCount: 6 },
    { isReturningLearner: true, isEmailConfirmed: false, unconfirmedLearnerCount: 5 },
    { isEmailConfirmed: false, unconfirmedLearnerCount: 4 },
    { unconfirmedLearnerCount: 5 },
  ])('usage %j is allowed', (usage) => {
    expect(requestLesson({}, { usage }).booking.status).toBe('requested');
  });

  test.each([
    [{ pairCount: 3 }, '3 requests waiting'],
    [{ newInstructorCount: 6 }, '6 requests waiting'],
    [{ isReturningLearner: true, pairCount: 10 }, '10 requests waiting'],
    [{ isEmailConfirmed: false, unconfirmedLearnerCount: 5 }, 'Confirm your email'],
  ])('usage %j is refused', (usage, expectedMessage) => {
    expect(() => requestLesson({}, { usage })).toThrow(expectedMessage);
  });
});
