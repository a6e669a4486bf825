import { DAY_MS, toIso, type Booking, type BookingStatus } from '@kerbside/core';

import { findLessonToRepeat } from './lesson-to-repeat';

const NOW = Date.parse('2030-01-07T09:00:00Z');

function createBooking(status: BookingStatus, dayOffset: number, overrides = {}) {
  return {
    status,
    startAt: toIso(NOW + dayOffset * DAY_MS),
    respondBy: toIso(NOW + DAY_MS),
    instructorId: 'sam',
    instructor: { isDeleted: false },
    ...overrides,
  } as Booking;
}

const completed = createBooking('completed', -3);

test('prefers the latest confirmed lesson', () => {
  const accepted = createBooking('accepted', 4);
  expect(findLessonToRepeat([completed, accepted], NOW)).toBe(accepted);
});

test('continues from an open request with the same instructor', () => {
  const requested = createBooking('requested', 4);
  expect(findLessonToRepeat([requested, completed], NOW)).toBe(requested);
});

test.each([
  ['a declined request', createBooking('declined', 4)],
  ['a request past its deadline', createBooking('requested', 4, { respondBy: toIso(NOW) })],
  ['a request to a new instructor', createBooking('requested', 4, { instructorId: 'tom' })],
  ['a deleted instructor', createBooking('completed', -1, { instructor: { isDeleted: true } })],
])('ignores %s', (_name, booking) => {
  expect(findLessonToRepeat([booking, completed], NOW)).toBe(completed);
});

test('returns nothing when the following week is beyond the booking horizon', () => {
  expect(findLessonToRepeat([createBooking('accepted', 52)], NOW)).toBeUndefined();
});
