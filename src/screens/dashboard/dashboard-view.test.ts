import { DAY_MS, toIso, type Dashboard } from '@kerbside/core';

import { createBooking, NOW, START_AT } from '@/screens/lesson/test/fixtures';

import { formatDaySummary, getCurrentDashboard } from './dashboard-view';

const EMPTY_DASHBOARD: Dashboard = {
  requests: [],
  awaitingLearner: [],
  today: [],
  nextLesson: null,
  toMark: [],
  cancelled: [],
};

test('a cached request is dropped at its deadline', () => {
  const request = {
    ...createBooking({ status: 'requested' }),
    isReturningLearner: false,
    lessonBefore: null,
    lessonAfter: null,
  };
  const dashboard = { ...EMPTY_DASHBOARD, requests: [request] };

  expect(getCurrentDashboard(dashboard, NOW + DAY_MS - 1).requests).toEqual([request]);
  expect(getCurrentDashboard(dashboard, NOW + DAY_MS).requests).toEqual([]);
});

test('on a later day, the cached next lesson replaces the lessons of the fetch day', () => {
  const nextLesson = createBooking();
  const dashboard = {
    ...EMPTY_DASHBOARD,
    today: [createBooking({ startAt: toIso(NOW) })],
    nextLesson,
  };

  expect(getCurrentDashboard(dashboard, START_AT)).toEqual({
    ...EMPTY_DASHBOARD,
    today: [nextLesson],
  });
});

test('the summary includes package lessons at their share and excludes no-shows', () => {
  const lessons = [
    createBooking({ status: 'completed' }),
    createBooking({ pricePence: 0, valuePence: 3750 }),
    createBooking({ status: 'no_show' }),
  ];

  expect(formatDaySummary(lessons, NOW)).toBe('Monday 11 January · 2 lessons, £77.50 today');
});
