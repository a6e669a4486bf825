import { DAY_MS, getSkillLevels, SKILLS, type BookingStatus } from '@kerbside/core';
import { beforeEach, describe, expect, test } from 'vitest';
import type { TestUser } from '../../test/factories.ts';
import { insertBooking } from '../../test/insert-booking.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();
const skill = SKILLS[0]!.id;

let instructor: TestUser;
let learner: TestUser;
let bookingId: string;
beforeEach(async () => {
  instructor = await server.createInstructor({ name: 'Sam Okafor' });
  learner = await server.createLearner();
  bookingId = await addLesson(instructor, -1);
});

async function addLesson(
  { id: instructorId }: TestUser,
  dayOffset: number,
  status: BookingStatus = 'completed',
) {
  const startAt = server.clock.now() + dayOffset * DAY_MS;
  return (await insertBooking(server, { instructorId, learnerId: learner.id, startAt, status })).id;
}

const recordProgress = (body: object, author = instructor) =>
  author.api.sendRequest('recordProgress', { params: { id: learner.id }, body });
const getProgress = () => learner.api.callRoute('getProgress');

test('the learner sees the ratings and the note of a lesson', async () => {
  await recordProgress({
    bookingId,
    ratings: [{ skill, level: 3 }],
    note: 'Check mirrors earlier',
  });

  expect((await getProgress()).entries).toMatchObject([
    { bookingId, skill: null, level: null, note: 'Check mirrors earlier' },
    { bookingId, skill, level: 3, note: '', createdAt: new Date(server.clock.now()).toISOString() },
  ]);
});

test('a new rating sets the level and keeps the earlier entries', async () => {
  for (const level of [1, 4, 5, 2]) await recordProgress({ ratings: [{ skill, level }] });

  const { entries } = await getProgress();

  expect(entries.map(({ level }) => level)).toEqual([2, 5, 4, 1]);
  expect(getSkillLevels(entries).get(skill)).toBe(2);
});

test("recording refreshes the learner's open app", async () => {
  const socket = await server.connectSocket(learner.token);

  await recordProgress({ note: 'Good clutch control' });

  expect(await socket.waitForEvent('account.updated')).toEqual({ id: expect.any(String) });
});

test('the history leaves out lessons that were never accepted', async () => {
  await addLesson(instructor, 3, 'requested');

  expect((await getProgress()).lessons).toMatchObject([{ id: bookingId }]);
});

describe('with two instructors', () => {
  let earlierBookingId: string;
  beforeEach(async () => {
    const earlierInstructor = await server.createInstructor({ name: 'Jo Hale' });
    earlierBookingId = await addLesson(earlierInstructor, -30);
    await recordProgress({ note: 'From Jo' }, earlierInstructor);
    await recordProgress({ note: 'From Sam' });
  });

  test('the learner sees both', async () => {
    expect(await getProgress()).toMatchObject({
      entries: [{ note: 'From Sam' }, { note: 'From Jo' }],
      lessons: [{ instructorName: 'Sam Okafor' }, { instructorName: 'Jo Hale' }],
    });
  });

  test('an instructor sees only their own records', async () => {
    expect(
      await instructor.api.callRoute('getStudent', { params: { id: learner.id } }),
    ).toMatchObject({
      hoursDriven: 1,
      entries: [{ note: 'From Sam' }],
      lessons: [{ id: bookingId }],
    });
  });

  test("a note cannot be attached to the other instructor's lesson", async () => {
    expect(await recordProgress({ bookingId: earlierBookingId, note: 'Note' })).toMatchObject({
      status: 404,
      body: { field: 'bookingId' },
    });
  });
});

describe('an instructor who has not accepted the learner', () => {
  let requestedInstructor: TestUser;
  beforeEach(async () => {
    requestedInstructor = await server.createInstructor();
    await addLesson(requestedInstructor, 3, 'requested');
  });

  test('cannot read their progress', async () => {
    expect(
      (await requestedInstructor.api.sendRequest('getStudent', { params: { id: learner.id } }))
        .status,
    ).toBe(404);
  });

  test('cannot record progress', async () => {
    expect((await recordProgress({ note: 'Note' }, requestedInstructor)).status).toBe(404);
  });
});

test.each([
  [{ note: '  ' }, 'Rate a skill or write a note'],
  [{ ratings: [{ skill: 'drifting', level: 3 }] }, 'Choose a skill from the list'],
  [{ ratings: [{ skill, level: 6 }] }, 'Choose a level from 1 to 5'],
])('%j is refused', async (body, message) => {
  expect(await recordProgress(body)).toMatchObject({ status: 400, body: { message } });
});
