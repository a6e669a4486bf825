import { afterAll, beforeAll, expect, test } from 'vitest';
import { startCluster } from '../support/cluster.ts';
import { BookingLoad } from './booking-load.ts';

const KILL_COUNT = 20;
const BOOKINGS_BETWEEN_KILLS = 15;
// A killed server's jobs are unlocked by the first sweep after they have been locked for 2 minutes.
const RECOVERY_TIMEOUT_MS = 240_000;
const RUN_TIMEOUT_MS = 900_000;

const cluster = await startCluster();
const servers = [cluster.learnerServer, cluster.instructorServer];
const load = new BookingLoad(cluster, servers);

beforeAll(async () => {
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    // The replacement starts first, so that the load is at its peak when the kill arrives.
    const replacement = await cluster.startServer();
    await load.runDuring(async () => {
      await load.waitForBookings(BOOKINGS_BETWEEN_KILLS);
      await servers.shift()?.killProcess();
      servers.push(replacement);
      await load.waitForBookings(BOOKINGS_BETWEEN_KILLS);
    });
  }
  await cluster.waitForDeliveries(RECOVERY_TIMEOUT_MS);
  console.log(`${load.bookings.length} bookings, ${load.interruptedCallCount} interrupted calls`);
}, RUN_TIMEOUT_MS);
afterAll(cluster.close);

const listAcknowledgedIds = () => load.bookings.map(({ id }) => id).toSorted();

test('the kills interrupted running calls', () => {
  expect(load.interruptedCallCount).toBeGreaterThan(0);
});

test('the stored bookings are exactly the acknowledged ones, in their acknowledged status', async () => {
  const rows = await cluster.query('SELECT id, status FROM bookings');

  const toStatusMap = (bookings: { id: string; status: string }[]) =>
    new Map(bookings.map(({ id, status }) => [id, status]));
  expect(toStatusMap(rows)).toEqual(toStatusMap(load.bookings));
});

test('no lessons overlap and every package has the right hours', async () => {
  expect(await cluster.listViolations()).toEqual([]);
});

test.for([
  { event: 'request', titlePattern: /^New request/ },
  { event: 'response', titlePattern: /accepted your lesson|declined your request/ },
])('every $event has one push id, and no rolled-back one has any', ({ titlePattern }) => {
  const pushes = cluster.push.messages.filter(({ title }) => titlePattern.test(title));

  const bookingIdsByEventId = new Map(pushes.map(({ data }) => [data.id, data.bookingId]));
  expect([...bookingIdsByEventId.values()].toSorted()).toEqual(listAcknowledgedIds());
});

test('every request was emailed, and no rolled-back one was', () => {
  const emails = cluster.mail.messages.filter(({ subject }) => subject.startsWith('New request'));

  const bookingIds = new Set(emails.map(({ text }) => text.match(/bookings\/([\w-]+)/)?.[1]));
  expect([...bookingIds].toSorted()).toEqual(listAcknowledgedIds());
});
