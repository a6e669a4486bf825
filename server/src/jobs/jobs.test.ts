import { expect, onTestFinished, test, vi } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';
import { Database } from '../database/database.ts';
import { JobsService } from './jobs.service.ts';

const server = useTestServer({ settings: { runJobs: true } });

/** Blocks every call of `sender.send` until the test ends. */
function blockSender(sender: { send(...parameters: any[]): Promise<void> }) {
  const blocked = new Promise<void>((resolve) => onTestFinished(() => resolve()));
  const send = vi.spyOn(sender, 'send').mockReturnValue(blocked);
  onTestFinished(() => send.mockRestore());
  return send;
}

async function sendTestNotifications(count: number) {
  const user = await server.createLearner();
  for (let index = 0; index < count; index++) await user.api.callRoute('sendTestNotification');
  return user;
}

function listQueuedJobs(name: string) {
  return server.query('SELECT locked_at FROM graphile_worker.jobs WHERE task_identifier = $1', [
    name,
  ]);
}

test('a mail server that hangs does not delay push', async () => {
  blockSender(server.mail);

  const user = await sendTestNotifications(10);

  await expect.poll(() => server.push.listMessagesTo(user.id)).toHaveLength(10);
});

test('other jobs run while every mail and push worker is blocked', async () => {
  blockSender(server.mail);
  blockSender(server.push);
  await sendTestNotifications(10);

  await server.app
    .get(JobsService)
    .enqueueJob(server.app.get(Database).manager, { name: 'purge_sessions' }, undefined);

  await expect.poll(() => listQueuedJobs('purge_sessions')).toEqual([]);
});

test('a PushSender that hangs times out and is not called again', async () => {
  await expect.poll(() => listQueuedJobs('send_push')).toEqual([]);
  const send = blockSender(server.push);

  await sendTestNotifications(1);

  await expect.poll(() => listQueuedJobs('send_push')).toEqual([]);
  expect(send).toHaveBeenCalledTimes(1);
});
