import { DAY_MS, ROLES, SKILLS, type Role } from '@kerbside/core';
import { expect, test } from 'vitest';
import {
  callAction,
  createBookingScenario,
  FIVE_HOUR_PACKAGE,
} from '../../test/booking-scenario.ts';
import { uploadImage } from '../../test/images.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

// Every personal value of the deleted user, and all free text about them, matches this pattern.
const PERSONAL_DATA = 'zyxwv|7700900999|LS99 9ZZ';
const text = 'About Zyxwv';

/** Returns the tables of any schema that have a row matching the regular expression. */
async function findTablesMatching(pattern: string) {
  const tables = await server.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const matches: string[] = [];
  for (const { name } of tables) {
    const rows = await server.query(`SELECT FROM ${name} AS record WHERE record::text ~* $1`, [
      pattern,
    ]);
    if (rows.length > 0) matches.push(name.replace('public.', ''));
  }
  return matches.sort();
}

/** Uses every feature, and leaves all notifications queued and one request overdue. */
async function createUserWithHistory(role: Role) {
  const details = {
    name: 'Zyxwv Zyxwvson',
    email: 'zyxwv@example.com',
    phone: '+447700900999',
    address: '1 Zyxwv Road',
    postcode: 'LS99 9ZZ',
  };
  const user = await (role === 'learner' ? server.createLearner : server.createInstructor)(details);
  const { learner, instructor, bookLesson, requestLesson, getStart } = await createBookingScenario(
    server,
    { [role]: user },
  );

  const lesson = await bookLesson({ ...FIVE_HOUR_PACKAGE, startAt: getStart(2), note: text });
  await callAction(instructor, 'declineBooking', await requestLesson(), { reason: 'other', text });
  await callAction(learner, 'cancelBooking', await bookLesson(), { reason: text });
  await bookLesson({ startAt: getStart(20), note: text });
  server.clock.advanceTime(3 * DAY_MS);
  await callAction(instructor, 'completeBooking', lesson);
  const review = await callAction(learner, 'createReview', lesson, { stars: 2, text });
  await callAction(instructor, 'reportReview', review, { reason: text });
  await callAction(instructor, 'recordProgress', learner, {
    note: text,
    ratings: [{ skill: SKILLS[0]?.id, level: 2 }],
  });
  await requestLesson({ startAt: getStart(21), note: text });
  await user.api.callRoute('savePushToken', { body: { token: 'zyxwv-device' } });
  await user.api.callRoute('requestCode', { body: { email: user.email } });
  await user.api.sendRequest('signIn', { body: { email: user.email, password: 'incorrect' } });
  if (role === 'instructor') {
    await user.api.callRoute('updateInstructorProfile', {
      body: { bio: text, photoUrl: await uploadImage(user.api, 'photo') },
    });
    await user.api.callRoute('createBlock', {
      body: { startAt: getStart(30), endAt: getStart(31), note: text },
    });
  }
  server.clock.advanceTime(DAY_MS);
  return user;
}

test.for(ROLES)('no table holds personal data of a deleted %s', async (role) => {
  const user = await createUserWithHistory(role);
  expect(await findTablesMatching(PERSONAL_DATA)).toEqual(
    expect.arrayContaining([
      'bookings',
      'deliveries',
      'one_time_codes',
      'progress_entries',
      'push_tokens',
      'review_reports',
      'reviews',
      'users',
    ]),
  );

  await user.api.callRoute('deleteMe');

  expect(await findTablesMatching(PERSONAL_DATA)).toEqual([]);
});

test.for([
  {
    role: 'learner',
    expected: ['bookings', 'deliveries', 'packages', 'reviews', 'students', 'users'],
  },
  {
    role: 'instructor',
    expected: [
      'bookings',
      'deliveries',
      'packages',
      'progress_entries',
      'reviews',
      'students',
      'users',
    ],
  },
] as const)(
  "only the other party's history refers to a deleted $role",
  async ({ role, expected }) => {
    const user = await createUserWithHistory(role);

    await user.api.callRoute('deleteMe');

    expect(await findTablesMatching(user.id)).toEqual(expected);
  },
);

test.for(ROLES)('the log holds no personal data of a %s', async (role) => {
  const user = await createUserWithHistory(role);
  await server.drainJobs();

  await user.api.callRoute('deleteMe');

  expect(server.logLines.join()).not.toMatch(new RegExp(PERSONAL_DATA, 'i'));
});
