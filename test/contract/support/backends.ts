import type { ServerFrame } from '@kerbside/core';
import { TestClock } from '../../../server/test/test-doubles.ts';
import type { TestServer } from '../../../server/test/test-server.ts';
import { MemoryServer } from '../../memory-server/memory-server.ts';
import { NOW } from './scenario.ts';

/** A server with no data, and the controls that are not part of its HTTP API. */
export interface Backend {
  url: string;
  fetch: typeof fetch;
  clock: TestClock;
  getLatestCode: (email: string) => string;
  approveBadge: (instructorId: string) => Promise<unknown>;
  runExpiryJob: () => Promise<void>;
  /** The returned array grows as frames arrive. */
  collectFrames: (token: string) => Promise<ServerFrame[]>;
}

export async function createRealBackend(server: TestServer): Promise<Backend> {
  await server.query('TRUNCATE users, rate_limits, one_time_codes CASCADE');
  return {
    url: server.url,
    fetch,
    clock: server.clock,
    getLatestCode: (email) => server.mail.getLatestCode(email),
    approveBadge: (instructorId) =>
      server.query(
        "SELECT approve_badge(id) FROM badge_submissions WHERE instructor_id = $1 AND status = 'pending'",
        [instructorId],
      ),
    runExpiryJob: () => server.runJob('expire_bookings'),
    collectFrames: async (token) => (await server.connectSocket(token)).frames as ServerFrame[],
  };
}

export function createMemoryBackend(): Backend {
  const clock = new TestClock(NOW);
  const server = new MemoryServer(clock);
  return {
    url: 'http://api.invalid',
    fetch: server.fetch,
    clock,
    getLatestCode: (email) => server.getLatestCode(email),
    approveBadge: async (instructorId) => server.approveBadge(instructorId),
    runExpiryJob: async () => server.runExpiryJob(),
    async collectFrames(token) {
      const frames: ServerFrame[] = [];
      server.events.addSubscriber(token, {
        onFrame: (frame) => frames.push(frame),
        onClose: () => {},
      });
      return frames;
    },
  };
}
