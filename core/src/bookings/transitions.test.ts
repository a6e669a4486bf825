import { describe, expect, test } from 'vitest';
import {
  applyDeadlines,
  DAY_MS,
  getLessonRange,
  getLessonTab,
  getNextDeadline,
  HOUR_MS,
  listActiveHolds,
  listAvailableActions,
  MINUTE_MS,
} from '../index.ts';
import {
  applyAction,
  createBlock,
  createSchedule,
  NOW,
  requestLesson,
  requestPackageLesson,
  START_AT,
} from '../test/fixtures.ts';

const END_AT = START_AT + HOUR_MS;
const NEW_START_AT = START_AT + 30 * MINUTE_MS;
const REASON = { reason: 'Fully booked' };

const requested = requestPackageLesson();
const suggested = applyAction(requested, 'instructor', 'suggest', { startAt: NEW_START_AT });
const accepted = applyAction(requested, 'instructor', 'accept');
const moving = applyAction(accepted, 'learner', 'move', { startAt: NEW_START_AT });
const noShow = applyAction(accepted, 'instructor', 'no-show', { now: END_AT });
const declined = applyAction(requested, 'instructor', 'decline', REASON);
const cancelled = applyAction(accepted, 'instructor', 'cancel', REASON);
const AGGREGATES = { requested, suggested, accepted, moving, noShow, declined, cancelled };

const listHeldStarts = ({ booking }, now = NOW) =>
  listActiveHolds(booking, now).map(({ start }) => start);

test.each([
  ['requested', 'instructor', 'accept', 'accepted', 2, {}],
  ['requested', 'instructor', 'decline', 'declined', 1, REASON],
  ['requested', 'instructor', 'suggest', 'suggested', 2, { startAt: NEW_START_AT }],
  ['requested', 'learner', 'cancel', 'cancelled', 1, {}],
  ['suggested', 'learner', 'accept-suggestion', 'accepted', 2, {}],
  ['suggested', 'learner', 'reject-suggestion', 'declined', 1, {}],
  ['suggested', 'instructor', 'decline', 'declined', 1, REASON],
  ['suggested', 'learner', 'cancel', 'cancelled', 1, {}],
  ['accepted', 'learner', 'cancel', 'cancelled', 1, { now: START_AT - DAY_MS - 1 }],
  ['accepted', 'learner', 'cancel', 'cancelled', 2, { now: START_AT - DAY_MS }],
  ['accepted', 'instructor', 'cancel', 'cancelled', 1, { ...REASON, now: END_AT - 1 }],
  ['accepted', 'instructor', 'complete', 'completed', 2, { now: END_AT }],
  ['accepted', 'instructor', 'no-show', 'no_show', 2, { now: START_AT + 15 * MINUTE_MS }],
  ['noShow', 'instructor', 'complete', 'completed', 2, { now: END_AT + 7 * DAY_MS }],
])('%s: %s %s gives %s with hoursUsed %i', (name, actor, action, status, hoursUsed, overrides) => {
  expect(applyAction(AGGREGATES[name], actor, action, overrides)).toMatchObject({
    booking: { status },
    lessonPackage: { hoursUsed },
  });
});

test.each([
  ['requested', 'instructor', 'accept', 'has expired', { now: NOW + DAY_MS }],
  ['requested', 'learner', 'accept', 'still waiting', {}],
  ['requested', 'instructor', 'suggest', 'different time', { startAt: START_AT }],
  ['requested', 'instructor', 'suggest', '26 hours', { startAt: NOW + 25.5 * HOUR_MS }],
  ['suggested', 'learner', 'accept-suggestion', 'has expired', { now: NOW + DAY_MS }],
  ['accepted', 'instructor', 'accept', 'already confirmed', {}],
  ['accepted', 'learner', 'cancel', 'already started', { now: START_AT }],
  ['accepted', 'instructor', 'cancel', 'Give a reason', {}],
  ['accepted', 'instructor', 'cancel', 'already ended', { ...REASON, now: END_AT }],
  ['accepted', 'instructor', 'complete', 'once it has ended', { now: END_AT - 1 }],
  ['accepted', 'instructor', 'no-show', '15 minutes', { now: START_AT + 15 * MINUTE_MS - 1 }],
  ['accepted', 'learner', 'move', '24 hours', { startAt: NEW_START_AT, now: START_AT - DAY_MS }],
  ['moving', 'instructor', 'move', 'one move at a time', { startAt: END_AT }],
  ['moving', 'learner', 'accept-move', 'no move waiting', {}],
  ['moving', 'instructor', 'accept-move', 'no move waiting', { now: NOW + DAY_MS }],
  ['noShow', 'instructor', 'complete', 'within 7 days', { now: END_AT + 7 * DAY_MS + 1 }],
])('%s: %s %s is refused with "%s"', (name, actor, action, expectedMessage, overrides) => {
  expect(() => applyAction(AGGREGATES[name], actor, action, overrides)).toThrow(expectedMessage);
});

describe('the re-check on accept', () => {
  test.each([
    ['a block', { blocks: [createBlock(START_AT, END_AT)] }],
    ['a lesson inside the buffer', { instructorLessons: [getLessonRange(END_AT, 60)] }],
  ])('refuses %s', (_, overrides) => {
    const schedule = createSchedule(overrides);
    expect(() => applyAction(requested, 'instructor', 'accept', { schedule })).toThrow(
      'Slot no longer free',
    );
  });

  test('refuses a lesson after the badge expires', () => {
    const schedule = createSchedule({ badgeExpiry: '2027-01-17' });
    expect(() => applyAction(requested, 'instructor', 'accept', { schedule })).toThrow(
      'Renew it first',
    );
  });

  test('ignores changed weekly hours', () => {
    const schedule = createSchedule({ rules: [] });
    expect(applyAction(requested, 'instructor', 'accept', { schedule }).booking.status).toBe(
      'accepted',
    );
  });
});

describe('holds', () => {
  test('a suggestion holds only the suggested time', () => {
    expect(listHeldStarts(suggested)).toEqual([NEW_START_AT]);
  });

  test('a request holds nothing from its deadline', () => {
    expect(listHeldStarts(requested, NOW + DAY_MS)).toEqual([]);
  });

  test('an open move holds both times', () => {
    expect(listHeldStarts(moving)).toEqual([START_AT, NEW_START_AT]);
  });

  test.each([
    ['instructor', 'accept-move', NEW_START_AT],
    ['instructor', 'reject-move', START_AT],
    ['learner', 'reject-move', START_AT],
  ])('%s %s leaves one held time', (actor, action, expectedStart) => {
    expect(listHeldStarts(applyAction(moving, actor, action))).toEqual([expectedStart]);
  });
});

describe('deadlines', () => {
  test.each([
    ['requested', 'expired', NOW + DAY_MS, 1],
    ['suggested', 'expired', NOW + DAY_MS, 1],
    ['moving', 'move_expired', NOW + DAY_MS, 2],
    ['accepted', 'completed', END_AT + 7 * DAY_MS, 2],
  ])('%s gives %s exactly at its deadline', (name, notification, deadline, hoursUsed) => {
    expect(getNextDeadline(AGGREGATES[name].booking)).toBe(deadline);
    expect(applyDeadlines(AGGREGATES[name], deadline - 1)).toBeNull();
    expect(applyDeadlines(AGGREGATES[name], deadline)).toMatchObject({
      notification,
      lessonPackage: { hoursUsed },
    });
  });

  test('a move expires 2 hours before the earlier start', () => {
    const { booking } = applyAction(accepted, 'learner', 'move', { startAt: NOW + DAY_MS });
    expect(booking.moveRespondBy).toBe(NOW + 22 * HOUR_MS);
  });
});

describe('package status', () => {
  test.each([
    ['instructor', 'accept', 'active'],
    ['instructor', 'decline', 'declined'],
    ['learner', 'cancel', 'cancelled'],
  ])('%s %s of the first lesson makes it %s', (actor, action, expectedStatus) => {
    const firstLesson = requestLesson({ packageHours: 5, expectedPricePence: 19000 });
    expect(applyAction(firstLesson, actor, action, REASON).lessonPackage.status).toBe(
      expectedStatus,
    );
  });

  test('restored hours make a used package active', () => {
    const lastLesson = requestPackageLesson({ hoursUsed: 4 });
    expect(applyAction(lastLesson, 'learner', 'cancel').lessonPackage.status).toBe('active');
  });
});

test.each([
  ['requested', 'instructor', ['accept', 'decline', 'suggest']],
  ['moving', 'learner', ['cancel', 'reject-move']],
  ['moving', 'instructor', ['cancel', 'accept-move', 'reject-move']],
  ['declined', 'learner', []],
])('%s offers the %s %j', (name, actor, expectedActions) => {
  expect(listAvailableActions(AGGREGATES[name].booking, actor, NOW)).toEqual(expectedActions);
});

test.each([
  ['accepted', 'upcoming', END_AT - 1],
  ['accepted', 'past', END_AT],
  ['cancelled', 'upcoming', START_AT - 1],
  ['cancelled', 'past', START_AT],
  ['suggested', 'requests', NOW],
  ['declined', 'requests', NOW + 7 * DAY_MS - 1],
  ['declined', 'past', NOW + 7 * DAY_MS],
])('%s is in the %s tab at %i', (name, expectedTab, now) => {
  expect(getLessonTab(AGGREGATES[name].booking, 'learner', now)).toBe(expectedTab);
});
