import { MINUTE_MS } from '@kerbside/core';
import { Logger, runOnce } from 'graphile-worker';
import { expect, onTestFinished, test, vi } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

/** Makes a worker lock the job `name` as of `ageMin` minutes ago, and hold it until the test ends. */
async function lockJob(name: string, ageMin: number) {
  await server.query("SELECT graphile_worker.add_job($1, run_at := now() - interval '1 hour')", [
    name,
  ]);
  let finishJob: (() => void) | undefined;
  vi.setSystemTime(Date.now() - ageMin * MINUTE_MS);
  const worker = runOnce({
    connectionString: server.settings.databaseUrl,
    useNodeTime: true,
    noHandleSignals: true,
    logger: new Logger(() => () => undefined),
    taskList: { [name]: () => new Promise<void>((resolve) => (finishJob = resolve)) },
  });
  onTestFinished(async () => {
    finishJob?.();
    await worker;
  });
  await expect.poll(() => finishJob).toBeDefined();
  vi.useRealTimers();
}

test.for([
  { name: 'running_job', ageMin: 0, isLocked: true },
  { name: 'abandoned_job', ageMin: 3, isLocked: false },
])('after recovery $name has isLocked $isLocked', async ({ name, ageMin, isLocked }) => {
  await lockJob(name, ageMin);

  await server.runJob('unlock_abandoned_jobs');

  const rows = await server.query(
    'SELECT locked_at IS NOT NULL AS "isLocked" FROM graphile_worker.jobs WHERE task_identifier = $1',
    [name],
  );
  expect(rows).toEqual([{ isLocked }]);
});

test('a job that has failed for hours is retried within five minutes', async () => {
  await server.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at := now() + interval '6 hours', attempts := 10)
     FROM graphile_worker.add_job('failing_job')`,
  );

  await server.runJob('limit_retry_delays');

  const rows = await server.query(
    `SELECT run_at < now() + interval '5 minutes' AS "isDueSoon"
     FROM graphile_worker.jobs WHERE task_identifier = 'failing_job'`,
  );
  expect(rows).toEqual([{ isDueSoon: true }]);
});
