import { DAY_MS, HOUR_MS } from '@kerbside/core';
import { beforeAll, expect, test } from 'vitest';
import { DEFAULT_NOW } from '../../server/test/test-server.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';
import { buildDemo } from './build-demo.ts';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins.ts';
import { insertDemoOnce } from './seed.ts';

const server = useTestServer({ now: DEFAULT_NOW });

beforeAll(() => insertDemoOnce(server.settings.databaseUrl, DEFAULT_NOW));

async function signIn({ email }: { email: string }) {
  const { token } = await server.api.callRoute('signIn', {
    body: { email, password: DEMO_PASSWORD },
  });
  return server.api.withToken(token);
}

test('the instructor login has requests, lessons today and lessons to mark', async () => {
  const api = await signIn(DEMO_LOGINS.instructor);
  const dashboard = await api.callRoute('getDashboard');
  expect(dashboard.requests).toHaveLength(4);
  expect(dashboard.today).toHaveLength(3);
  expect(dashboard.toMark).toHaveLength(2);
});

test('the learner login has a part-used package', async () => {
  const api = await signIn(DEMO_LOGINS.learner);
  const { items } = await api.callRoute('listPackages', { query: {} });
  expect(items).toMatchObject([{ status: 'active', hours: 10, hoursUsed: 4.5 }]);
});

test('the applicant login is in the review queue', async () => {
  expect(await server.query('SELECT email FROM review_queue')).toEqual([
    { email: DEMO_LOGINS.applicant.email },
  ]);
});

test('seeding again adds nothing', async () => {
  const countsBefore = await server.query('SELECT count(*) FROM bookings');
  await insertDemoOnce(server.settings.databaseUrl, DEFAULT_NOW + DAY_MS);
  expect(await server.query('SELECT count(*) FROM bookings')).toEqual(countsBefore);
});

// Steps of 27 hours cover every weekday at a different time of day, and end on a clock change.
test.each([0, 1, 2, 3, 4, 5, 6])(
  'the demo has four waiting requests on day %i of the week',
  (dayIndex) => {
    const { bookings } = buildDemo(Date.parse('2030-03-25T02:30:00Z') + dayIndex * 27 * HOUR_MS);
    expect(bookings.filter(({ status }) => status === 'requested')).toHaveLength(4);
  },
);
