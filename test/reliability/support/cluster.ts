import type { Instant } from '@kerbside/core';
import pg from 'pg';
import { expect, inject, vi } from 'vitest';
import { listInvariantViolations } from '../../../server/test/booking-invariants.ts';
import {
  createInstructor,
  createLearner,
  type InstructorOptions,
  type LearnerOptions,
} from '../../../server/test/factories.ts';
import { createTestDatabase } from '../../../server/test/postgres.ts';
import {
  RecordingMailSender,
  RecordingPushSender,
  TestClock,
} from '../../../server/test/test-doubles.ts';
import { createTestSettings, getStartInstant } from '../../../server/test/test-server.ts';
import { startServerProcess, type ServerProcess } from './server-process.ts';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/**
 * Starts two server processes with job workers on one new database. Learners call `learnerServer`
 * and instructors call `instructorServer`, so that everything between them crosses processes.
 */
export async function startCluster() {
  const database = await createTestDatabase(inject('templateDatabase'));
  const settings = {
    ...createTestSettings(database.url),
    runJobs: true,
    logLevel: 'error' as const,
  };
  const pool = new pg.Pool({ connectionString: database.url, max: 2 });
  // Dropping the database terminates connections that are still closing.
  pool.on('error', () => undefined);
  const clock = new TestClock(getStartInstant(process.env.SERVER_START_DATE));
  const senders = { mail: new RecordingMailSender(), push: new RecordingPushSender() };
  const servers: ServerProcess[] = [];

  async function startServer(): Promise<ServerProcess> {
    const server = await startServerProcess({ settings, now: clock.now() }, senders);
    servers.push(server);
    return server;
  }

  async function query(sql: string, values?: unknown[]): Promise<any[]> {
    return (await pool.query(sql, values)).rows;
  }

  const [learnerServer, instructorServer] = await Promise.all([startServer(), startServer()]);
  return {
    ...senders,
    pool,
    clock,
    learnerServer,
    instructorServer,
    startServer,
    query,
    createLearner: (options?: LearnerOptions) =>
      createLearner({ pool, clock, url: learnerServer.url }, options),
    createInstructor: (options?: InstructorOptions) =>
      createInstructor({ pool, clock, url: instructorServer.url }, options),
    listViolations: () => listInvariantViolations(pool, clock.now()),
    runJobOnBoth: (name: string) =>
      Promise.all([learnerServer.runJob(name), instructorServer.runJob(name)]),

    async setClocks(now: Instant): Promise<void> {
      clock.setTime(now);
      await Promise.all([learnerServer.setClock(now), instructorServer.setClock(now)]);
    },

    async waitForDeliveries(timeout = 60_000): Promise<void> {
      await vi.waitFor(
        async () => expect(await query('SELECT channel, title FROM deliveries')).toEqual([]),
        { timeout, interval: 200 },
      );
    },

    async close(): Promise<void> {
      await Promise.all(servers.map((server) => server.killProcess()));
      await pool.end();
      await database.drop();
    },
  };
}
