import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

test('a job that was just queued is not stuck', async () => {
  await server.query("SELECT graphile_worker.add_job('purge_sessions')");

  expect(await server.api.callRoute('getHealth')).toEqual({
    status: 'ok',
    stuckJobCount: 0,
    isRelayingEvents: true,
  });
});

test('a job that has been due for over five minutes is reported as stuck', async () => {
  await server.query(
    "SELECT graphile_worker.add_job('purge_sessions', run_at := now() - interval '6 minutes')",
  );

  expect(await server.api.callRoute('getHealth')).toMatchObject({
    status: 'degraded',
    stuckJobCount: 1,
  });
});
