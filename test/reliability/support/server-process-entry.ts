// Runs the real server in a child process. The parent sets its clock and receives its mail and push.
import { once } from 'node:events';
import { createServer } from '../../../server/src/create-server.ts';
import { TestClock } from '../../../server/test/test-doubles.ts';
import { runJobHandler } from '../../../server/test/test-server.ts';
import type { ChildMessage, Command, StartMessage } from './server-process.ts';

/** Resolves once `message` is written to the IPC channel, where it survives a kill. */
function sendToParent(message: ChildMessage): Promise<void> {
  return new Promise((resolve, reject) => {
    process.send?.(message, (error: Error | null) => (error ? reject(error) : resolve()));
  });
}

process.once('disconnect', () => process.exit(1));

const [{ settings, now }] = (await once(process, 'message')) as [StartMessage];
const clock = new TestClock(now);
const server = await createServer({
  settings,
  clock,
  mailSender: { send: (to, subject, body) => sendToParent({ mail: { to, subject, ...body } }) },
  pushSender: {
    register: async () => undefined,
    send: (userId, title, body, data) => sendToParent({ push: { userId, title, body, data } }),
  },
});
const url = await server.listen();

process.on('message', async (command: Command) => {
  if ('now' in command) clock.setTime(command.now);
  else await runJobHandler(server, command.jobName);
  await sendToParent({ reply: 'done' });
});
await sendToParent({ reply: url });
