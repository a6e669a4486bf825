import { DAY_MS, MINUTE_MS, toIso, type BookingRecord } from '@kerbside/core';
import { beforeEach, expect, test } from 'vitest';
import { insertRow, type TestUser } from '../../test/factories.ts';
import { insertBooking } from '../../test/insert-booking.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

let instructor: TestUser;
beforeEach(async () => {
  instructor = await server.createInstructor();
});

/** The lesson is completed if `dayOffset` is negative, and accepted otherwise. */
function addLesson(learnerId: string, dayOffset: number, overrides: Partial<BookingRecord> = {}) {
  const startAt = server.clock.now() + dayOffset * DAY_MS;
  const status = dayOffset < 0 ? 'completed' : 'accepted';
  return insertBooking(server, {
    instructorId: instructor.id,
    learnerId,
    startAt,
    status,
    ...overrides,
  });
}

async function addStudent(name: string, dayOffset: number, overrides?: Partial<BookingRecord>) {
  return addLesson((await server.createLearner({ name })).id, dayOffset, overrides);
}

const listStudents = (query = {}) => instructor.api.callRoute('listStudents', { query });
const listNames = async (query = {}) => (await listStudents(query)).items.map(({ name }) => name);

test('a student is anyone ever accepted by this instructor', async () => {
  await addStudent('Requested', 2, { status: 'requested' });
  await addStudent('Declined', 3, { status: 'declined' });
  await addStudent('Elsewhere', 4, { instructorId: (await server.createInstructor()).id });
  await addStudent('Cancelled', 5, { status: 'cancelled', acceptedAt: server.clock.now() });

  expect(await listNames()).toEqual(['Cancelled']);
});

test('a row totals completed lessons and names the next one', async () => {
  const { learnerId, startAt } = await addStudent('Maya Patel', -5, { durationMin: 90 });
  await addLesson(learnerId, -9);
  await addLesson(learnerId, -2, { status: 'no_show' });
  await addLesson(learnerId, 2, { status: 'requested' });
  const nextLesson = await addLesson(learnerId, 3);
  await addLesson(learnerId, 10);

  expect((await listStudents()).items).toEqual([
    {
      id: learnerId,
      name: 'Maya Patel',
      hoursDriven: 2.5,
      lastLessonAt: toIso(startAt),
      nextLessonAt: toIso(nextLesson.startAt),
      packageHoursLeft: null,
    },
  ]);
});

test('completing a lesson adds to the hours driven', async () => {
  const { id } = await addStudent('Maya Patel', -1, { status: 'accepted', durationMin: 120 });

  await server.query("UPDATE bookings SET status = 'completed' WHERE id = $1", [id]);

  expect((await listStudents()).items).toMatchObject([{ hoursDriven: 2 }]);
});

test.each([
  [59, true],
  [60, false],
])('%i minutes into an hour, the lesson is next: %s', async (minutes, isNext) => {
  const { startAt } = await addStudent('Maya Patel', 1);
  server.clock.setTime(startAt + minutes * MINUTE_MS);

  expect((await listStudents()).items).toMatchObject([
    { nextLessonAt: isNext ? toIso(startAt) : null },
  ]);
});

test("the balance counts only this instructor's active packages", async () => {
  const { learnerId } = await addStudent('Maya Patel', 1);
  const addPackage = (instructorId: string, status: string) =>
    insertRow(server.pool, 'packages', {
      learner_id: learnerId,
      instructor_id: instructorId,
      status,
      hours: 10,
      hours_used: 3.5,
      price_pence: 37_000,
      created_at: new Date(server.clock.now()),
    });
  await addPackage(instructor.id, 'active');
  await addPackage(instructor.id, 'cancelled');
  await addPackage((await server.createInstructor()).id, 'active');

  expect((await listStudents()).items).toMatchObject([{ packageHoursLeft: 6.5 }]);
});

test('students sort by next lesson, then by most recent lesson', async () => {
  await addStudent('Last month', -30);
  await addStudent('Next week', 7);
  await addStudent('Yesterday', -1);
  await addStudent('Tomorrow', 1);

  expect(await listNames()).toEqual(['Tomorrow', 'Next week', 'Yesterday', 'Last month']);
});

test.each([undefined, 'student'])('paging with q=%s returns every student once', async (q) => {
  const expected = Array.from({ length: 35 }, (_, index) => `Student ${index}`);
  await Promise.all(expected.map((name) => addStudent(name, -1)));

  const { items, nextCursor } = await listStudents({ q });
  const names = [...items.map(({ name }) => name), ...(await listNames({ q, cursor: nextCursor }))];

  expect(names.sort()).toEqual(expected.sort());
});

test.each(['SIOBHAN', "o'brien", 'obrien', ' Siobhán O '])(
  'the query "%s" finds Siobhán O’Brien',
  async (q) => {
    await addStudent('Siobhán O’Brien', -1);
    await addStudent('Maya Patel', -2);

    expect(await listNames({ q })).toEqual(['Siobhán O’Brien']);
  },
);
