import {
  addDays,
  canReviewBooking,
  listWeekOccurrences,
  toLondonDate,
  type Booking,
  type Role,
} from '@kerbside/core';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins.ts';
import type { TestServer } from '../../server/test/test-server.ts';
import { getIsoTime, START_INSTANT } from '../flows/support/fixtures.ts';
import { LessonFactory } from '../flows/support/lessons.ts';

const LONG_LEARNER_NAME = 'Alexandria Featherstonehaugh-Montgomerie';
const LONG_INSTRUCTOR_NAME = 'Christopher Oluwaseun Wolstenholme-Price';
/** These towns are far from every demo instructor, and from each other. */
const LERWICK = { postcode: 'ZE1 0AA', town: 'Lerwick', lat: 60.153, lng: -1.149 };
const STORNOWAY = { postcode: 'HS1 2AA', town: 'Stornoway', lat: 58.209, lng: -6.387 };
const PORTREE = { postcode: 'IV51 9EH', town: 'Portree', lat: 57.413, lng: -6.194 };

export type GalleryData = Awaited<ReturnType<typeof createGalleryData>>;

/** Creates two people with 40-character names, with a package, a review, a request and a clash. */
async function createLongNamePair(server: TestServer) {
  const learner = await server.createLearner({ name: LONG_LEARNER_NAME, ...PORTREE });
  const instructor = await server.createInstructor({
    name: LONG_INSTRUCTOR_NAME,
    type: 'PDI',
    gearbox: 'both',
    ...PORTREE,
  });
  const lessons = new LessonFactory(server, learner, instructor);

  server.clock.setTime(Date.parse(getIsoTime(-5, '09:00')));
  const completed = await lessons.createCompleted({
    startAt: getIsoTime(-2, '10:00'),
    packageHours: 20,
    expectedPricePence: 72_000,
  });
  await learner.api.callRoute('createReview', {
    params: { id: completed.id },
    body: { stars: 5, text: 'Patient and clear.' },
  });
  await instructor.api.callRoute('recordProgress', {
    params: { id: learner.id },
    body: {
      bookingId: completed.id,
      ratings: [{ skill: 'independent_driving', level: 4 }],
      note: 'A confident first drive.',
    },
  });
  const unratedLesson = await lessons.createCompleted({ startAt: getIsoTime(-1, '16:00') });
  server.clock.setTime(START_INSTANT);

  const lesson = await lessons.createAccepted({ startAt: getIsoTime(3, '10:00') });
  await lessons.createRequested({ startAt: getIsoTime(3, '16:00') });
  await instructor.api.callRoute('createBlock', {
    body: { startAt: getIsoTime(3, '00:00'), endAt: getIsoTime(4, '00:00'), note: 'Day off' },
  });
  return { learner, instructor, lesson, unratedLesson };
}

/** Skips next week's occurrence of each weekly block. */
async function skipWeeklyBlocks(api: TestServer['api']) {
  const { blocks, weekStart } = await api.callRoute('getDiary');
  for (const block of blocks.filter(({ repeatsWeekly }) => repeatsWeekly)) {
    const [occurrence] = listWeekOccurrences(block, addDays(weekStart, 7));
    await api.callRoute('skipBlockOccurrence', {
      params: { id: block.id },
      body: { date: toLondonDate(occurrence!.range.start) },
    });
  }
}

/** Signs in to the seeded demo, and adds the accounts for the states that it lacks. */
export async function createGalleryData(server: TestServer) {
  const signIn = (email: string) =>
    server.api.callRoute('signIn', { body: { email, password: DEMO_PASSWORD } });
  const signUp = (role: Role) =>
    server.api.callRoute('signUp', {
      body: { email: `new.${role}@example.com`, password: DEMO_PASSWORD, role },
    });

  const longNames = await createLongNamePair(server);
  const learner = await signIn(DEMO_LOGINS.learner.email);
  const instructor = await signIn(DEMO_LOGINS.instructor.email);
  await skipWeeklyBlocks(server.api.withToken(instructor.token));
  const learnerWithoutPlace = await server.createLearner({ hasProvisionalLicence: false });
  await learnerWithoutPlace.api.callRoute('deletePlace', {
    params: { id: learnerWithoutPlace.placeId },
  });
  const { items: bookings } = await server.api
    .withToken(learner.token)
    .callRoute('listBookings', { query: {} });

  function findBookingId(predicate: (booking: Booking) => boolean): string {
    const booking = bookings.find(predicate);
    if (!booking) throw new Error(`No booking of the demo learner matches ${predicate}`);
    return booking.id;
  }

  return {
    accounts: {
      learner,
      instructor,
      learnerWithoutPlace,
      applicant: await signIn(DEMO_LOGINS.applicant.email),
      signedUpLearner: await signUp('learner'),
      signedUpInstructor: await signUp('instructor'),
      emptyLearner: await server.createLearner({
        email: 'maya@example.com',
        emailConfirmed: false,
        ...LERWICK,
      }),
      emptyInstructor: await server.createInstructor(PORTREE),
      rejectedInstructor: await server.createInstructor({ verifyStatus: 'rejected' }),
      unsubmittedInstructor: await server.createInstructor({ verifyStatus: 'incomplete' }),
      renamedInstructor: await server.createInstructor(STORNOWAY),
      submittingInstructor: await server.createInstructor({
        verifyStatus: 'incomplete',
        email: 'sam@example.com',
        emailConfirmed: false,
      }),
      longNameLearner: longNames.learner,
      longNameInstructor: longNames.instructor,
    },
    ids: {
      learner: learner.user.id,
      instructor: instructor.user.id,
      longNameLearner: longNames.learner.id,
      longNameInstructor: longNames.instructor.id,
      longNameLesson: longNames.lesson.id,
      unratedLesson: longNames.unratedLesson.id,
      requestedLesson: findBookingId(({ status }) => status === 'requested'),
      suggestedLesson: findBookingId(({ status }) => status === 'suggested'),
      declinedLesson: findBookingId(({ status }) => status === 'declined'),
      acceptedLesson: findBookingId(
        ({ status, moveStartAt }) => status === 'accepted' && !moveStartAt,
      ),
      movingLesson: findBookingId(({ moveStartAt }) => moveStartAt !== null),
      completedLesson: findBookingId(canReviewBooking),
      missing: '00000000-0000-4000-8000-000000000000',
    },
  };
}
