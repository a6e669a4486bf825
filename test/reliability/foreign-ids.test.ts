import { describe, expect, test } from 'vitest';
import { callAction, FIVE_HOUR_PACKAGE, sendAction } from '../../server/test/booking-scenario.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';
import { listInputFields } from './support/input-fields.ts';
import { createRouteScenario, ROUTES } from './support/route-scenario.ts';

const server = useTestServer();

async function createUnrelatedScenarios() {
  return { own: await createRouteScenario(server), foreign: await createRouteScenario(server) };
}

describe("someone else's id", () => {
  test('is tested below for every id field of a body or query', () => {
    const idFields = ROUTES.flatMap((route) =>
      listInputFields(route)
        .filter(({ part, format }) => part !== 'params' && format === 'uuid')
        .map(({ path }) => `${route.name}.${path.join('.')}`),
    );

    expect(idFields.toSorted()).toEqual([
      'cancelBlockClashes.bookingIds.0',
      'createBooking.instructorId',
      'createBooking.packageId',
      'createBooking.placeId',
      'listPackages.learnerId',
      'listSlots.forBookingId',
      'recordProgress.bookingId',
    ]);
  });

  test('in bookingIds cancels nothing', async () => {
    const { own, foreign } = await createUnrelatedScenarios();
    const lesson = await foreign.bookLesson();

    await callAction(own.instructor, 'cancelBlockClashes', await own.createBlock(), {
      bookingIds: [lesson.id],
      reason: 'Holiday',
    });

    expect(await foreign.getBooking(lesson)).toMatchObject({ status: 'accepted' });
  });

  test('in instructorId is refused when it belongs to a learner', async () => {
    const { own, foreign } = await createUnrelatedScenarios();

    const response = await own.sendRequest({ instructorId: foreign.learner.id });

    expect(response).toMatchObject({ status: 404, body: { field: 'instructorId' } });
  });

  test('in packageId is refused, even with the same instructor', async () => {
    const own = await createRouteScenario(server);
    const foreign = await createRouteScenario(server, { instructor: own.instructor });
    const { packageId } = await foreign.bookLesson(FIVE_HOUR_PACKAGE);

    const response = await own.sendRequest({ packageId, startAt: own.getStart(8) });

    expect(response).toMatchObject({ status: 404, body: { field: 'packageId' } });
  });

  test('in placeId is refused', async () => {
    const { own, foreign } = await createUnrelatedScenarios();

    const response = await own.sendRequest({ placeId: foreign.learner.placeId });

    expect(response).toMatchObject({ status: 404, body: { field: 'placeId' } });
  });

  test.for(['learner', 'instructor'] as const)(
    'in learnerId lists no packages to another %s',
    async (role) => {
      const { own, foreign } = await createUnrelatedScenarios();
      await foreign.bookLesson(FIVE_HOUR_PACKAGE);

      const { items } = await own[role].api.callRoute('listPackages', {
        query: { learnerId: foreign.learner.id },
      });

      expect(items).toEqual([]);
    },
  );

  test('in forBookingId is refused', async () => {
    const { own, foreign } = await createUnrelatedScenarios();
    const { id, instructorId } = await foreign.bookLesson();

    const response = await own.learner.api.sendRequest('listSlots', {
      params: { id: instructorId },
      query: { forBookingId: id },
    });

    expect(response).toMatchObject({ status: 404, body: { field: 'forBookingId' } });
  });

  test('in bookingId is refused', async () => {
    const { own, foreign } = await createUnrelatedScenarios();
    await own.bookLesson();
    const { id: bookingId } = await foreign.createCompletedLesson();

    const response = await sendAction(own.instructor, 'recordProgress', own.learner, {
      bookingId,
      note: 'Good work',
    });

    expect(response).toMatchObject({ status: 404, body: { field: 'bookingId' } });
  });
});

describe('undeclared body fields', () => {
  test('cannot change a role or confirm an email', async () => {
    const { id, api } = await server.createLearner({ emailConfirmed: false });
    const body = { role: 'instructor', emailConfirmed: true, emailConfirmedAt: server.clock.now() };

    await api.sendRequest('updateMe', { body });

    expect(await api.callRoute('getMe')).toMatchObject({
      id,
      role: 'learner',
      emailConfirmed: false,
    });
  });

  test('cannot verify or rate a new instructor', async () => {
    const credentials = {
      email: 'new@example.com',
      password: 'a long password',
      role: 'instructor',
    };

    const { body } = await server.api.sendRequest('signUp', {
      body: { ...credentials, verifyStatus: 'verified', ratingAvg: 5 },
    });

    const profile = await server.api.withToken(body.token).callRoute('getInstructorProfile');
    expect(profile).toMatchObject({ verifyStatus: 'incomplete', ratingAvg: 0 });
  });

  test('cannot set the status, price or learner of a booking', async () => {
    const { own, foreign } = await createUnrelatedScenarios();
    const body = {
      ...own.buildBody(),
      status: 'accepted',
      pricePence: 1,
      learnerId: foreign.learner.id,
    };

    const response = await own.learner.api.sendRequest('createBooking', { body });

    expect(response.body).toMatchObject({
      status: 'requested',
      pricePence: 4000,
      learnerId: own.learner.id,
    });
  });

  test('cannot move a place to another learner', async () => {
    const { own, foreign } = await createUnrelatedScenarios();

    const place = await callAction(
      own.learner,
      'updatePlace',
      { id: own.learner.placeId },
      { learnerId: foreign.learner.id },
    );

    expect(place.learnerId).toBe(own.learner.id);
  });

  test('cannot give a review to another instructor', async () => {
    const { own, foreign } = await createUnrelatedScenarios();
    const body = { stars: 1, instructorId: foreign.instructor.id };

    const review = await callAction(
      own.learner,
      'createReview',
      await own.createCompletedLesson(),
      body,
    );

    expect(review.instructorId).toBe(own.instructor.id);
  });
});
