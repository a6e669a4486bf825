import { addDays, getLondonInstant } from '@kerbside/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';
import { createVerificationScenario } from '../../test/verification-scenario.ts';

const server = useTestServer({ now: Date.parse('2030-05-20T09:00:00Z') });
const { submitChanges, approveBadge, listNotificationTitles } = createVerificationScenario(server);

const badgeExpiry = '2030-06-30';
/** Midnight in London, during summer time. */
const expiresAt = Date.parse('2030-06-30T23:00:00Z');

async function runJobAt(instant: number) {
  server.clock.setTime(instant);
  await server.runJob('expire_badges');
}

async function getStoredStatus({ id }: { id: string }) {
  const [row] = await server.query(
    'SELECT verify_status FROM instructor_profiles WHERE user_id = $1',
    [id],
  );
  return row.verify_status;
}

test.for([
  { offsetMs: -1, expected: 'verified' },
  { offsetMs: 0, expected: 'expired' },
])(
  '$offsetMs ms from the end of the expiry date the job stores $expected',
  async ({ offsetMs, expected }) => {
    const instructor = await server.createInstructor({ badgeExpiry });

    await runJobAt(expiresAt + offsetMs);

    expect(await getStoredStatus(instructor)).toBe(expected);
  },
);

test('the profile reads as expired before the job has run', async () => {
  const { api } = await server.createInstructor({ badgeExpiry });
  server.clock.setTime(expiresAt);

  expect((await api.callRoute('getInstructorProfile')).verifyStatus).toBe('expired');
});

test('an expiry is announced once', async () => {
  const instructor = await server.createInstructor({ badgeExpiry });

  await Promise.all([runJobAt(expiresAt), runJobAt(expiresAt)]);

  expect(await listNotificationTitles(instructor)).toEqual(['Your badge has expired']);
});

test('one warning is sent 30 days before the expiry and one 7 days before', async () => {
  const instructor = await server.createInstructor({ badgeExpiry });
  const warningCounts = [];

  for (const daysLeft of [31, 30, 29, 8, 7, 6, 0]) {
    await runJobAt(getLondonInstant(addDays(badgeExpiry, -daysLeft)));
    warningCounts.push((await listNotificationTitles(instructor)).length);
  }

  expect(warningCounts).toEqual([0, 1, 1, 1, 2, 2, 2]);
});

test('an instructor whose renewal waits gets no warning', async () => {
  const instructor = await server.createInstructor({ badgeExpiry });
  await submitChanges(instructor, { badgeExpiry: '2034-06-30' });

  await runJobAt(expiresAt - 1);

  expect(await listNotificationTitles(instructor)).toEqual([]);
});

test('a badge that expires while its renewal waits leaves the profile in review', async () => {
  const instructor = await server.createInstructor({ badgeExpiry });
  await submitChanges(instructor, { badgeExpiry: '2034-06-30' });

  await runJobAt(expiresAt);

  expect(await getStoredStatus(instructor)).toBe('pending_review');
});

test('an expired instructor is verified again by a new submission', async () => {
  const instructor = await server.createInstructor({ badgeExpiry });
  await runJobAt(expiresAt);

  await approveBadge(await submitChanges(instructor, { badgeExpiry: '2034-06-30' }));

  expect(await instructor.api.callRoute('getInstructorProfile')).toMatchObject({
    verifyStatus: 'verified',
    approvedBadgeExpiry: '2034-06-30',
  });
});

test('approving a badge that expired in the queue announces the expiry instead', async () => {
  const instructor = await server.createInstructor({ badgeExpiry, verifyStatus: 'incomplete' });
  const submissionId = await submitChanges(instructor);
  server.clock.setTime(expiresAt);

  await approveBadge(submissionId);

  expect(await listNotificationTitles(instructor)).toEqual(['Your badge has expired']);
});
