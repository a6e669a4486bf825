import { randomUUID } from 'node:crypto';
import { BOOKING_STATUSES, DAY_MS, type BookingStatus, type Review } from '@kerbside/core';
import { beforeEach, describe, expect, test } from 'vitest';
import type { TestUser } from '../../test/factories.ts';
import { insertBooking } from '../../test/insert-booking.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

let instructor: TestUser;
let learner: TestUser;
beforeEach(async () => {
  instructor = await server.createInstructor();
  learner = await server.createLearner({ name: 'Maya Patel' });
});

async function addLesson(status: BookingStatus = 'completed', author = learner) {
  const startAt = server.clock.now() - DAY_MS;
  return (
    await insertBooking(server, {
      instructorId: instructor.id,
      learnerId: author.id,
      startAt,
      status,
    })
  ).id;
}

const sendReview = (id: string, body: object = { stars: 5 }, author = learner) =>
  author.api.sendRequest('createReview', { params: { id }, body });
const addReview = async (stars: number, author = learner): Promise<Review> =>
  (await sendReview(await addLesson('completed', author), { stars }, author)).body;
const getProfile = () =>
  instructor.api.callRoute('getInstructor', { params: { id: instructor.id } });
const listReviews = (cursor?: string) =>
  instructor.api.callRoute('listReviews', { params: { id: instructor.id }, query: { cursor } });

describe('writing a review', () => {
  test('publishes the text under a first name only', async () => {
    await sendReview(await addLesson(), { stars: 4, text: " It's <b>great</b> 🚗 " });

    expect((await listReviews()).items).toEqual([
      {
        id: expect.any(String),
        instructorId: instructor.id,
        authorFirstName: 'Maya',
        stars: 4,
        text: "It's <b>great</b> 🚗",
        createdAt: new Date(server.clock.now()).toISOString(),
      },
    ]);
  });

  test('concurrent reviews by different learners all count towards the rating', async () => {
    await Promise.all(
      [5, 5, 5, 4, 4, 2].map(async (stars) => addReview(stars, await server.createLearner())),
    );

    expect(await getProfile()).toMatchObject({
      ratingAvg: 4.17,
      reviewCount: 6,
      starCounts: [0, 1, 0, 2, 3],
    });
  });

  test('racing reviews of one lesson store one review', async () => {
    const lessonId = await addLesson();

    const responses = await Promise.all([1, 2, 3, 4].map(() => sendReview(lessonId)));

    expect(responses.filter(({ body }) => body.code === 'already_reviewed')).toHaveLength(3);
    expect(await getProfile()).toMatchObject({ reviewCount: 1 });
  });

  test.each(BOOKING_STATUSES.filter((status) => status !== 'completed'))(
    'is refused for a %s lesson',
    async (status) => {
      expect(await sendReview(await addLesson(status))).toMatchObject({
        status: 409,
        body: { code: 'invalid_state' },
      });
    },
  );

  test("responds 404 for another learner's lesson", async () => {
    const lessonId = await addLesson('completed', await server.createLearner());

    expect((await sendReview(lessonId)).status).toBe(404);
  });

  test.each([0, 6, 4.5])('is refused with %s stars', async (stars) => {
    expect(await sendReview(await addLesson(), { stars })).toMatchObject({
      status: 400,
      body: { field: 'stars' },
    });
  });

  test("refreshes the instructor's open app", async () => {
    const socket = await server.connectSocket(instructor.token);
    const bookingId = await addLesson();

    await sendReview(bookingId);

    expect(await socket.waitForEvent('booking.updated')).toMatchObject({ bookingId });
  });
});

test('paging returns every review once, newest first, across equal timestamps', async () => {
  const expected: Review[] = [];
  for (let index = 0; index < 23; index++) {
    if (index % 4 === 0) server.clock.advanceTime(1);
    expected.unshift(await addReview(5));
  }

  const listed: Review[] = [];
  let cursor: string | undefined;
  do {
    const page = await listReviews(cursor);
    listed.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(listed.map(({ createdAt }) => createdAt)).toEqual(
    expected.map(({ createdAt }) => createdAt),
  );
  expect(listed).toEqual(expect.arrayContaining(expected));
});

describe('moderation', () => {
  const reportReview = (id: string, reason: string, reporter = instructor) =>
    reporter.api.sendRequest('reportReview', { params: { id }, body: { reason } });
  const listReports = (id: string) =>
    server.query('SELECT * FROM reported_reviews WHERE review_id = $1', [id]);

  test('the console view shows one report per reporter', async () => {
    const { id } = await addReview(1);
    await reportReview(id, 'Untrue');
    await reportReview(id, 'Abusive');
    server.clock.advanceTime(1);
    await reportReview(id, 'Spam', await server.createLearner());

    expect(await listReports(id)).toMatchObject([
      {
        instructor_name: instructor.name,
        stars: 1,
        reasons: ['Abusive', 'Spam'],
        reported_by_instructor: true,
      },
    ]);
  });

  test('a report alone hides nothing', async () => {
    await reportReview((await addReview(1)).id, 'Untrue');

    expect((await listReviews()).items).toHaveLength(1);
  });

  test('hide_review removes the review and corrects the rating', async () => {
    const [visible, hidden] = [await addReview(5), await addReview(1)];

    await server.query('SELECT hide_review($1)', [hidden.id]);

    expect((await listReviews()).items).toEqual([visible]);
    expect(await getProfile()).toMatchObject({
      ratingAvg: 5,
      reviewCount: 1,
      starCounts: [0, 0, 0, 0, 1],
    });
  });

  test('a lesson with a hidden review cannot be reviewed again', async () => {
    const lessonId = await addLesson();
    await server.query('SELECT hide_review($1)', [(await sendReview(lessonId)).body.id]);

    expect((await sendReview(lessonId)).body.code).toBe('already_reviewed');
  });

  test('keep_review dismisses the reports', async () => {
    const { id } = await addReview(1);
    await reportReview(id, 'Untrue');

    await server.query('SELECT keep_review($1)', [id]);

    expect(await listReports(id)).toEqual([]);
  });

  test('keep_review restores a hidden review', async () => {
    const { id } = await addReview(2);
    await server.query('SELECT hide_review($1)', [id]);

    await server.query('SELECT keep_review($1)', [id]);

    expect(await getProfile()).toMatchObject({ ratingAvg: 2, reviewCount: 1 });
  });

  test('hide_review raises an error for an unknown id', async () => {
    await expect(server.query('SELECT hide_review($1)', [randomUUID()])).rejects.toThrow(
      'does not exist',
    );
  });

  test('reporting an unknown review responds 404', async () => {
    expect((await reportReview(randomUUID(), 'Spam')).status).toBe(404);
  });
});
