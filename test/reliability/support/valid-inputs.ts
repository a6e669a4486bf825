import { randomUUID } from 'node:crypto';
import { routes, toLondonDate, type Role, type RouteName, type UploadKind } from '@kerbside/core';
import type { RawInput } from '../../../server/test/api-client.ts';
import { callAction, FIVE_HOUR_PACKAGE } from '../../../server/test/booking-scenario.ts';
import { createImage, uploadImage } from '../../../server/test/images.ts';
import type { RouteScenario } from './route-scenario.ts';

type InputFactory = (scenario: RouteScenario) => RawInput | Promise<RawInput>;

export const PASSWORD = 'correct horse battery';
const PLACE = { label: 'College', address: '1 Park Lane', postcode: 'LS3 1AA' };

const createEmptyInput = () => ({});
const createEmail = () => `${randomUUID()}@example.com`;
const toInput = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });

async function createUploadInput({ instructor }: RouteScenario, kind: UploadKind) {
  const url = await uploadImage(instructor.api, kind);
  return { params: { id: url.split('/').at(-1) } };
}

/** Returns the party of the scenario for whom the route's valid input succeeds. */
export function getOwnerRole(name: RouteName): Role {
  return routes[name].access === 'instructor' || name === 'getBadgeImage'
    ? 'instructor'
    : 'learner';
}

/** Prepares one successful call of every route. A new route fails to compile until it is listed. */
export const VALID_INPUTS: Record<RouteName, InputFactory> = {
  signUp: () => ({ body: { email: createEmail(), password: PASSWORD, role: 'learner' } }),
  signIn: async ({ server }) => {
    const { email } = await server.createLearner({ password: PASSWORD });
    return { body: { email, password: PASSWORD } };
  },
  requestCode: ({ learner }) => ({ body: { email: learner.email } }),
  verifyCode: async ({ learner, requestCode }) => ({
    body: { email: learner.email, code: await requestCode() },
  }),
  signOut: createEmptyInput,
  getMe: createEmptyInput,
  updateMe: () => ({ body: { name: 'Maya Shah' } }),
  getDeletionPreview: createEmptyInput,
  deleteMe: createEmptyInput,
  setPassword: () => ({ body: { password: PASSWORD } }),
  correctEmail: async ({ server, learner }) => {
    await server.query('UPDATE users SET email_confirmed_at = NULL WHERE id = $1', [learner.id]);
    return { body: { email: createEmail() } };
  },
  confirmEmail: async ({ requestCode }) => ({ body: { code: await requestCode() } }),
  savePushToken: () => ({ body: { token: randomUUID() } }),
  deletePushToken: async ({ learner }) => {
    const body = { token: randomUUID() };
    await learner.api.callRoute('savePushToken', { body });
    return { body };
  },
  sendTestNotification: createEmptyInput,

  lookUpPostcode: () => ({ params: { postcode: PLACE.postcode } }),
  searchTowns: () => ({ query: { q: 'Belfast' } }),
  listPlaces: createEmptyInput,
  createPlace: () => ({ body: PLACE }),
  updatePlace: ({ learner }) => toInput({ id: learner.placeId }, PLACE),
  deletePlace: ({ learner }) => toInput({ id: learner.placeId }),

  getInstructorProfile: createEmptyInput,
  updateInstructorProfile: () => ({
    body: { packagePrices: { 5: 18_000, 10: 35_000, 20: 68_000 } },
  }),
  setAvailability: () => ({ body: { rules: [{ weekday: 1, start: '09:00', end: '17:00' }] } }),
  submitInstructorProfile: createEmptyInput,
  createUpload: async () => ({
    query: { kind: 'photo' },
    file: await createImage().jpeg().toBuffer(),
  }),
  getPhoto: (scenario) => createUploadInput(scenario, 'photo'),
  getBadgeImage: (scenario) => createUploadInput(scenario, 'badge'),
  getBadgeImageForReview: async ({ server }) => {
    const { id } = await server.createInstructor({ verifyStatus: 'pending_review' });
    const sql = 'SELECT review_token AS token FROM badge_submissions WHERE instructor_id = $1';
    const [params] = await server.query(sql, [id]);
    return { params };
  },
  searchInstructors: () => ({ query: { lat: 53.82, lng: -1.58 } }),
  getInstructor: ({ instructor }) => toInput(instructor),
  listSlots: ({ instructor }) => toInput(instructor),

  createBooking: ({ buildBody }) => ({ body: buildBody() }),
  listBookings: createEmptyInput,
  getBooking: async ({ requestLesson }) => toInput(await requestLesson()),
  acceptBooking: async ({ requestLesson }) => toInput(await requestLesson()),
  declineBooking: async ({ requestLesson }) =>
    toInput(await requestLesson(), { reason: 'fully_booked' }),
  suggestTime: async ({ requestLesson, getStart }) =>
    toInput(await requestLesson(), { startAt: getStart(8) }),
  acceptSuggestion: async ({ createSuggestion }) => toInput(await createSuggestion()),
  rejectSuggestion: async ({ createSuggestion }) => toInput(await createSuggestion()),
  cancelBooking: async ({ bookLesson }) => toInput(await bookLesson(), { reason: 'Unwell' }),
  requestMove: async ({ bookLesson, getStart }) =>
    toInput(await bookLesson(), { startAt: getStart(8) }),
  acceptMove: async ({ createMove }) => toInput(await createMove()),
  rejectMove: async ({ createMove }) => toInput(await createMove()),
  completeBooking: async ({ createEndedLesson }) => toInput(await createEndedLesson()),
  markNoShow: async ({ createEndedLesson }) => toInput(await createEndedLesson()),
  listPackages: createEmptyInput,
  closePackage: async ({ learner, bookLesson }) => {
    const { packageId } = await callAction(
      learner,
      'cancelBooking',
      await bookLesson(FIVE_HOUR_PACKAGE),
    );
    return toInput({ id: packageId });
  },

  getDashboard: createEmptyInput,
  getDiary: ({ getStart }) => ({ query: { weekStart: toLondonDate(getStart(7)) } }),
  createBlock: ({ blockBody }) => ({ body: blockBody }),
  getBlock: async ({ createBlock }) => toInput(await createBlock()),
  updateBlock: async ({ createBlock, blockBody }) =>
    toInput(await createBlock(), { ...blockBody, note: 'MOT' }),
  deleteBlock: async ({ createBlock }) => toInput(await createBlock()),
  skipBlockOccurrence: async ({ createBlock, getStart }) =>
    toInput(await createBlock(), { date: toLondonDate(getStart(14)) }),
  restoreBlockOccurrence: async ({ createBlock, getStart }) =>
    toInput(await createBlock(), { date: toLondonDate(getStart(14)) }),
  cancelBlockClashes: async ({ bookLesson, createBlock }) => {
    const { id } = await bookLesson();
    return toInput(await createBlock(), { bookingIds: [id], reason: 'The car is in for repair' });
  },

  getProgress: createEmptyInput,
  listStudents: createEmptyInput,
  getStudent: async ({ bookLesson }) => toInput({ id: (await bookLesson()).learnerId }),
  recordProgress: async ({ learner, createCompletedLesson }) =>
    toInput(learner, {
      bookingId: (await createCompletedLesson()).id,
      ratings: [{ skill: 'safety_checks', level: 3 }],
    }),

  createReview: async ({ createCompletedLesson }) =>
    toInput(await createCompletedLesson(), { stars: 5 }),
  listReviews: ({ instructor }) => toInput(instructor),
  reportReview: async ({ learner, createCompletedLesson }) => {
    const review = await callAction(learner, 'createReview', await createCompletedLesson(), {
      stars: 1,
    });
    return toInput(review, { reason: 'Not about a lesson' });
  },

  getHealth: createEmptyInput,
  openApp: createEmptyInput,
  openBooking: async ({ bookLesson }) => toInput(await bookLesson()),
};
