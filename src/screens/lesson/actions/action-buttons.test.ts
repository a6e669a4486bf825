import { DAY_MS, HOUR_MS, toIso, type Booking, type Role } from '@kerbside/core';

import { createBooking, NOW, START_AT } from '@/screens/lesson/test/fixtures';
import { listActionButtons, splitDetailActions } from './action-buttons';

const LEARNER_MOVE: Partial<Booking> = {
  moveStartAt: toIso(START_AT + HOUR_MS),
  moveRequestedBy: 'learner',
  moveRespondBy: toIso(NOW + DAY_MS),
};

function listButtons(viewer: Role, overrides: Partial<Booking>, now = NOW) {
  return listActionButtons({ booking: createBooking(overrides), viewer, now });
}

function listLabels(viewer: Role, overrides: Partial<Booking>, now = NOW) {
  return listButtons(viewer, overrides, now).map(({ label }) => label);
}

test('a request offers its three answers, with Accept last', () => {
  expect(listLabels('instructor', { status: 'requested' })).toEqual([
    'Decline',
    'Suggest time',
    'Accept',
  ]);
});

test('a passed deadline removes the answers before the expiry job runs', () => {
  expect(listLabels('instructor', { status: 'requested' }, NOW + DAY_MS)).toEqual([]);
});

test('a lesson in progress can be marked a no-show but not completed', () => {
  expect(listLabels('instructor', {}, START_AT + HOUR_MS / 2)).toEqual([
    'Cancel lesson',
    'No-show',
  ]);
});

test('a deleted instructor can be neither reviewed nor booked again', () => {
  const instructor = { name: 'Former instructor', isDeleted: true, phone: null, photoUrl: null };
  expect(listLabels('learner', { status: 'completed', instructor })).toEqual([]);
});

test('the recipient of a move has both answers pinned', () => {
  expect(splitDetailActions(listButtons('instructor', LEARNER_MOVE))).toEqual({
    pinnedActions: ['reject-move', 'accept-move'],
    inlineActions: ['cancel'],
  });
});

test('withdrawing a move is not pinned', () => {
  expect(splitDetailActions(listButtons('learner', LEARNER_MOVE))).toEqual({
    pinnedActions: ['book-again'],
    inlineActions: ['reject-move', 'cancel'],
  });
});
