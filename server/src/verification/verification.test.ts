import { expect, test } from 'vitest';
import { createBookingScenario } from '../../test/booking-scenario.ts';
import { uploadImage } from '../../test/images.ts';
import { DEFAULT_NOW } from '../../test/test-server.ts';
import { useTestServer } from '../../test/use-test-server.ts';
import { createVerificationScenario } from '../../test/verification-scenario.ts';

const server = useTestServer({ now: DEFAULT_NOW });
const {
  findQueueEntry,
  submitChanges,
  approveBadge,
  rejectBadge,
  getListedName,
  listNotificationTitles,
} = createVerificationScenario(server);

async function createPendingInstructor() {
  const instructor = await server.createInstructor({ verifyStatus: 'incomplete' });
  return { instructor, submissionId: await submitChanges(instructor) };
}

async function signUpInstructor(email: string) {
  const { token, user } = await server.api.callRoute('signUp', {
    body: { email, password: '12345678', role: 'instructor' },
  });
  return { id: user.id, email, api: server.api.withToken(token) };
}

test('an instructor who finishes setup appears in search as soon as they are approved', async () => {
  const instructor = await signUpInstructor('dee@example.com');
  const { api } = instructor;
  const searchManchester = async () =>
    (await api.callRoute('searchInstructors', { query: { lat: 53.47, lng: -2.23 } })).items;
  await api.callRoute('setAvailability', {
    body: { rules: [{ weekday: 3, start: '09:00', end: '17:00' }] },
  });
  const submissionId = await submitChanges(instructor, {
    name: 'Dee Hall',
    type: 'PDI',
    sponsorSchool: 'Northern Driving',
    gearbox: 'auto',
    badgeNumber: '123 456',
    badgeExpiry: '2030-06-30',
    badgeImageUrl: await uploadImage(api, 'badge'),
    basePostcode: 'M13 9PL',
    radiusKm: 8,
    pricePerHourPence: 3200,
    packagePrices: { 5: 15_500, 10: 30_000, 20: 58_000 },
  });
  expect(await searchManchester()).toEqual([]);

  await approveBadge(submissionId);

  expect(await searchManchester()).toMatchObject([
    { name: 'Dee Hall', type: 'PDI', sponsorSchool: 'Northern Driving' },
  ]);
});

test('an unfinished profile is refused with its first missing field', async () => {
  const { api } = await signUpInstructor('unfinished@example.com');

  expect(await api.sendRequest('submitInstructorProfile')).toMatchObject({
    status: 400,
    body: { field: 'name' },
  });
});

test('a badge that has already expired cannot be submitted', async () => {
  const { api } = await server.createInstructor({
    verifyStatus: 'incomplete',
    badgeExpiry: '2030-01-06',
  });

  expect((await api.sendRequest('submitInstructorProfile')).body.field).toBe('badgeExpiry');
});

test('submitting twice keeps the same submission', async () => {
  const { instructor, submissionId } = await createPendingInstructor();

  expect(await submitChanges(instructor)).toBe(submissionId);
});

test('an edit after submitting is not approved with the submission', async () => {
  const { instructor, submissionId } = await createPendingInstructor();
  await instructor.api.callRoute('updateMe', { body: { name: 'Someone Else' } });

  await approveBadge(submissionId);

  expect(await getListedName(instructor)).toBe('Sam Okafor');
  expect((await instructor.api.callRoute('getInstructorProfile')).hasUnsubmittedChanges).toBe(true);
});

test('a submission that a newer one replaced cannot be approved', async () => {
  const { instructor, submissionId } = await createPendingInstructor();
  await submitChanges(instructor, { name: 'Someone Else' });

  await expect(approveBadge(submissionId)).rejects.toThrow('is superseded, not pending');
});

test('the badge link works only while the submission waits', async () => {
  const instructor = await server.createInstructor();
  const submissionId = await submitChanges(instructor, {
    badgeImageUrl: await uploadImage(instructor.api, 'badge'),
  });
  const url = (await findQueueEntry(instructor)).badge_image_url.replace(
    server.settings.publicUrl,
    server.url,
  );
  expect((await fetch(url)).headers.get('content-type')).toBe('image/jpeg');

  await approveBadge(submissionId);

  expect((await fetch(url)).status).toBe(404);
});

test('a badge number is verified for one account, whatever its leading zeros', async () => {
  const [holder, claimant] = [await server.createInstructor(), await server.createInstructor()];
  await approveBadge(await submitChanges(holder, { badgeNumber: '4242' }));
  const submissionId = await submitChanges(claimant, { badgeNumber: '004242' });

  expect((await findQueueEntry(claimant)).number_held_by).toBe(holder.email);
  await expect(approveBadge(submissionId)).rejects.toThrow('belongs to another verified account');
});

test('an approval is announced once, even if its job repeats', async () => {
  const { instructor, submissionId } = await createPendingInstructor();

  await approveBadge(submissionId);
  await server.runJob('apply_badge_decision', { submissionId });

  expect(await listNotificationTitles(instructor)).toEqual(['Your badge is verified']);
});

test('a rejection reaches the open app with its reason', async () => {
  const { instructor, submissionId } = await createPendingInstructor();
  const socket = await server.connectSocket(instructor.token);

  await rejectBadge(submissionId, 'The photo is blurred');
  await server.drainJobs();

  const event = await socket.waitForEvent('account.updated', ({ title }) => title !== undefined);
  expect(event.body).toContain('The photo is blurred');
  expect(await instructor.api.callRoute('getInstructorProfile')).toMatchObject({
    verifyStatus: 'rejected',
    rejectReason: 'The photo is blurred',
  });
});

test('a rejection needs a reason', async () => {
  const { submissionId } = await createPendingInstructor();

  await expect(rejectBadge(submissionId, ' ')).rejects.toThrow(
    'reason must have 1 to 300 characters',
  );
});

test('a rejected instructor can submit again', async () => {
  const { instructor, submissionId } = await createPendingInstructor();
  await rejectBadge(submissionId);

  expect(await instructor.api.callRoute('submitInstructorProfile')).toMatchObject({
    verifyStatus: 'pending_review',
    rejectReason: null,
  });
});

test('the approved submission stays listed while a renewal waits', async () => {
  const instructor = await server.createInstructor();

  await submitChanges(instructor, { name: 'Sam Hall' });

  expect(await getListedName(instructor)).toBe('Sam Okafor');
  expect((await instructor.api.callRoute('getInstructorProfile')).renewalStatus).toBe(
    'pending_review',
  );
});

test('a rejected renewal unlists nobody and cancels nothing', async () => {
  const { instructor, bookLesson, getBooking } = await createBookingScenario(server);
  const lesson = await bookLesson();

  await rejectBadge(await submitChanges(instructor, { name: 'Sam Hall' }));
  await server.drainJobs();

  expect(await getListedName(instructor)).toBe('Sam Okafor');
  expect((await getBooking(lesson)).status).toBe('accepted');
  expect((await instructor.api.callRoute('getInstructorProfile')).renewalStatus).toBe('rejected');
});

test('an approved renewal replaces the listed details', async () => {
  const instructor = await server.createInstructor();

  await approveBadge(await submitChanges(instructor, { name: 'Sam Hall' }));

  expect(await getListedName(instructor)).toBe('Sam Hall');
});

test('rejecting an approved submission unlists the instructor before any job runs', async () => {
  const { instructor, submissionId } = await createPendingInstructor();
  await approveBadge(submissionId);

  await rejectBadge(submissionId);

  expect(await getListedName(instructor)).toBeUndefined();
});

test('rejecting an approved submission cancels live bookings', async () => {
  const { instructor, submissionId } = await createPendingInstructor();
  await approveBadge(submissionId);
  const { bookLesson, getBooking } = await createBookingScenario(server, { instructor });
  const lesson = await bookLesson();

  await rejectBadge(submissionId);
  await server.drainJobs();

  expect(await getBooking(lesson)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'This instructor is no longer verified on Kerbside',
    instructor: { name: 'Sam Okafor' },
  });
});
