import { DAY_MS, toIso } from '@kerbside/core';

import { createBooking, NOW, START_AT } from '@/screens/lesson/test/fixtures';

import { buildListItems, groupBookingsByTab } from './lesson-lists';

test('Upcoming lists the soonest lesson first, and Past the latest', () => {
  const bookings = [5, -5, 2, -2].map((dayOffset) =>
    createBooking({ id: String(dayOffset), startAt: toIso(NOW + dayOffset * DAY_MS) }),
  );

  expect(groupBookingsByTab(bookings, NOW)).toMatchObject({
    upcoming: [{ id: '2' }, { id: '5' }],
    past: [{ id: '-2' }, { id: '-5' }],
  });
});

test('Requests lists suggestions, then waiting requests, then closed ones', () => {
  const bookings = [
    createBooking({ status: 'declined', closedAt: toIso(NOW) }),
    createBooking({ status: 'requested' }),
    createBooking({ status: 'suggested', suggestedStartAt: toIso(START_AT + DAY_MS) }),
  ];

  expect(groupBookingsByTab(bookings, NOW).requests.map(({ status }) => status)).toEqual([
    'suggested',
    'requested',
    'declined',
  ]);
});

test('Past has one heading per London month', () => {
  const bookings = ['2026-07-02T09:00Z', '2026-06-30T23:00Z', '2026-06-30T09:00Z'].map((startAt) =>
    createBooking({ startAt }),
  );

  expect(
    buildListItems(bookings, 'past').map((item) =>
      item.type === 'month' ? item.title : item.type,
    ),
  ).toEqual(['Jul 2026', 'lesson', 'lesson', 'Jun 2026', 'lesson']);
});
