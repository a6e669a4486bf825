import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../../server/test/api-client.ts';
import { createBookingScenario } from '../../server/test/booking-scenario.ts';
import { startSmtpInbox } from '../../server/test/smtp-inbox.ts';
import { SocketClient } from '../../server/test/socket-client.ts';
import { startTcpProxy } from '../../server/test/tcp-proxy.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';
import { holdUserLock, waitForLockWaiters } from './support/locks.ts';
import { forkTypeScript } from './support/server-process.ts';

const GOING_AWAY_CLOSE_CODE = 1001;

/** Creates the test data. It runs no jobs. */
const observer = useTestServer();

/** Starts the production entry point, which uses the system clock and SMTP. */
async function startProductionServer() {
  const inbox = await startSmtpInbox();
  const mailProxy = await startTcpProxy(inbox.url, 25);
  const { databaseUrl, mailFrom, publicUrl } = observer.settings;
  const child = forkTypeScript(new URL('../../server/src/main.ts', import.meta.url), {
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailProxy.url,
      MAIL_FROM: mailFrom,
      PUBLIC_URL: publicUrl,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await mailProxy.close();
    await inbox.close();
  });
  const [firstLine] = await once(createInterface(child.stdout!), 'line');
  observer.clock.setTime(Date.now());
  return { child, exitCode, inbox, mailProxy, url: firstLine.match(/http:\S+/)[0] };
}

test('SIGTERM lets a running booking finish, closes the sockets and exits with 0', async () => {
  const { child, exitCode, url } = await startProductionServer();
  const { learner, instructor, buildBody } = await createBookingScenario(observer);
  const socket = await SocketClient.connect(url, instructor.token);

  const { response } = await holdUserLock(observer.pool, instructor.id, async () => {
    const pendingResponse = new ApiClient(url, learner.token).sendRequest('createBooking', {
      body: buildBody(),
    });
    await waitForLockWaiters(observer.pool, 1);
    child.kill('SIGTERM');
    const isServing = () =>
      new ApiClient(url).callRoute('getHealth').then(
        () => true,
        () => false,
      );
    await expect.poll(isServing).toBe(false);
    return { response: pendingResponse };
  });

  expect(await response).toMatchObject({ status: 200, body: { status: 'requested' } });
  expect((await response).headers.get('connection')).toBe('close');
  expect(await socket.closed).toBe(GOING_AWAY_CLOSE_CODE);
  expect(await exitCode).toBe(0);
});

test('SIGTERM lets a running email finish, and leaves no job locked', async () => {
  await observer.drainJobs();
  const { child, exitCode, inbox, mailProxy } = await startProductionServer();
  const { instructor, requestLesson } = await createBookingScenario(observer);
  const listLockedJobs = () =>
    observer.query(
      'SELECT task_identifier AS name FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
    );
  mailProxy.pauseTraffic();
  await requestLesson();
  await expect.poll(listLockedJobs).toContainEqual({ name: 'send_mail' });

  child.kill('SIGTERM');
  mailProxy.resumeTraffic();

  expect(await exitCode).toBe(0);
  expect(inbox.listMessagesTo(instructor.email)).toHaveLength(1);
  expect(await listLockedJobs()).toEqual([]);
});
