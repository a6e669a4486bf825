import { execFileSync } from 'node:child_process';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callAction, FIVE_HOUR_PACKAGE } from '../../server/test/booking-scenario.ts';
import { uploadImage } from '../../server/test/images.ts';
import { createTestDatabase, type TestDatabase } from '../../server/test/postgres.ts';
import { startTestServer, type TestServer } from '../../server/test/test-server.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';
import { readAllRoutes } from './support/read-all-routes.ts';
import { createRouteScenario, type RouteScenario } from './support/route-scenario.ts';

const original = useTestServer();
let scenario: RouteScenario;
let imageUrls: { photoUrl: string; badgeImageUrl: string };
let restoredDatabase: TestDatabase;
let restored: TestServer;

beforeAll(async () => {
  const now = original.clock.now();
  scenario = await createRouteScenario(original);
  const { learner, instructor } = scenario;
  imageUrls = {
    photoUrl: await uploadImage(instructor.api, 'photo'),
    badgeImageUrl: await uploadImage(instructor.api, 'badge'),
  };
  await instructor.api.callRoute('updateInstructorProfile', { body: imageUrls });
  await scenario.bookLesson({ ...FIVE_HOUR_PACKAGE, startAt: scenario.getStart(10) });
  await callAction(learner, 'createReview', await scenario.createCompletedLesson(), { stars: 4 });
  await callAction(instructor, 'recordProgress', learner, { note: 'Good clutch control' });
  await scenario.createBlock();

  restoredDatabase = await createTestDatabase();
  const dump = execFileSync('pg_dump', ['--format=custom', original.settings.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', `--dbname=${restoredDatabase.url}`], { input: dump });
  restored = await startTestServer({ databaseUrl: restoredDatabase.url, now });
});

afterAll(async () => {
  await restored?.close();
  await restoredDatabase?.drop();
});

test.for(['learner', 'instructor'] as const)(
  'the %s stays signed in and reads the same data',
  async (role) => {
    const restoredApi = restored.api.withToken(scenario[role].token);

    expect(await readAllRoutes(scenario, role, restoredApi)).toEqual(
      await readAllRoutes(scenario, role),
    );
  },
);

test.for(['photoUrl', 'badgeImageUrl'] as const)('%s serves the same bytes', async (field) => {
  const headers = { authorization: `Bearer ${scenario.instructor.token}` };
  const expected = await fetch(original.url + imageUrls[field], { headers });

  const response = await fetch(restored.url + imageUrls[field], { headers });

  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    Buffer.from(await expected.arrayBuffer()),
  );
});

test('emails that were queued in the dump are sent', async () => {
  await restored.drainJobs();

  expect(restored.mail.listMessagesTo(scenario.learner.email)).toMatchObject([
    { subject: 'Sam accepted your lesson' },
    { subject: 'Sam accepted your lesson' },
  ]);
});

test('a new lesson can be booked and reviewed, which updates the rating', async () => {
  const { learner, instructor, createCompletedLesson } = await createRouteScenario(restored);

  await callAction(learner, 'createReview', await createCompletedLesson(), { stars: 5 });

  expect(await instructor.api.callRoute('getInstructorProfile')).toMatchObject({ ratingAvg: 5 });
});
