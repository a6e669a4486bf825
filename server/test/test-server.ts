import { getLondonInstant, parseTimeOfDay, type Instant, type MailSender } from '@kerbside/core';
import { Logger, runTaskListOnce } from 'graphile-worker';
import pg from 'pg';
import { createServer, type Server } from '../src/create-server.ts';
import { createTaskList, JobsService } from '../src/jobs/jobs.service.ts';
import type { Settings } from '../src/runtime/settings.ts';
import { ApiClient } from './api-client.ts';
import {
  createInstructor,
  createLearner,
  type InstructorOptions,
  type LearnerOptions,
} from './factories.ts';
import { SocketClient } from './socket-client.ts';
import { RecordingMailSender, RecordingPushSender, TestClock } from './test-doubles.ts';

/** Monday 7 January 2030, 09:00 in both London and UTC. */
export const DEFAULT_NOW: Instant = Date.parse('2030-01-07T09:00:00Z');
const PINO_ERROR_LEVEL = 50;

/** Returns 09:00 in London on `date`, or `DEFAULT_NOW` without one. */
export function getStartInstant(date: string | undefined): Instant {
  return date ? getLondonInstant(date, parseTimeOfDay('09:00')) : DEFAULT_NOW;
}

export function createTestSettings(databaseUrl: string): Settings {
  return {
    databaseUrl,
    databasePoolSize: 4,
    smtpUrl: 'smtp://mail.invalid',
    mailFrom: 'Kerbside <lessons@kerbside.example>',
    publicUrl: 'https://kerbside.example',
    host: '127.0.0.1',
    port: 0,
    runJobs: false,
    logLevel: 'info',
  };
}

/** Calls a job's handler directly. */
export async function runJobHandler(server: Server, name: string, payload?: object): Promise<void> {
  const jobs = server.app.get(JobsService).listJobs();
  const job = jobs.find((candidate) => candidate.name === name);
  if (!job) throw new Error(`No job is registered as "${name}"`);
  await job.handlePayload(payload);
}

export interface TestServerOptions {
  now?: Instant;
  settings?: Partial<Settings>;
  /** Replaces the recording sender. */
  mailSender?: MailSender;
  /** Starts the server without a `PushSender`. */
  withoutPush?: boolean;
  /** Keeps logged errors off the console, for tests that provoke them. */
  expectsErrors?: boolean;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on a free loopback port, against a migrated database. */
export async function startTestServer(options: TestServerOptions & { databaseUrl: string }) {
  const { databaseUrl } = options;
  const settings: Settings = { ...createTestSettings(databaseUrl), ...options.settings };
  const clock = new TestClock(options.now ?? DEFAULT_NOW);
  const mail = new RecordingMailSender();
  const push = new RecordingPushSender();
  const logLines: string[] = [];
  const server = await createServer({
    settings,
    clock,
    mailSender: options.mailSender ?? mail,
    pushSender: options.withoutPush ? undefined : push,
    logDestination: {
      write(line) {
        logLines.push(line);
        if (!options.expectsErrors && JSON.parse(line).level >= PINO_ERROR_LEVEL)
          console.error(line);
      },
    },
  });
  const url = await server.listen();
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
  // Dropping the database terminates connections that are still closing.
  pool.on('error', () => undefined);
  const context = { pool, clock, url };
  const jobs = server.app.get(JobsService);

  return {
    ...server,
    ...context,
    settings,
    mail,
    push,
    logLines,
    api: new ApiClient(url),
    createLearner: (overrides?: LearnerOptions) => createLearner(context, overrides),
    createInstructor: (overrides?: InstructorOptions) => createInstructor(context, overrides),
    connectSocket: (token: string) => SocketClient.connect(url, token),
    query: async (sql: string, values?: unknown[]): Promise<any[]> =>
      (await pool.query(sql, values)).rows,
    runJob: (name: string, payload?: object) => runJobHandler(server, name, payload),

    /** Runs every queued job once, including those that are waiting for a retry. */
    async drainJobs(): Promise<void> {
      const logger = new Logger(() => (level, message) => {
        if (level === 'error' && !options.expectsErrors) console.error(message);
      });
      const client = await pool.connect();
      try {
        await client.query(
          `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
           FROM graphile_worker.jobs WHERE attempts > 0`,
        );
        await runTaskListOnce(
          { logger, noHandleSignals: true },
          createTaskList(jobs.listJobs()),
          client,
        );
      } finally {
        client.release();
      }
    },

    async close(): Promise<void> {
      await server.close();
      await pool.end();
    },
  };
}
