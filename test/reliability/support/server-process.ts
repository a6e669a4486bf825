import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import type { Instant } from '@kerbside/core';
import type { Settings } from '../../../server/src/runtime/settings.ts';
import { ApiClient } from '../../../server/test/api-client.ts';
import type { TestUser } from '../../../server/test/factories.ts';
import type {
  RecordedMail,
  RecordedPush,
  RecordingMailSender,
  RecordingPushSender,
} from '../../../server/test/test-doubles.ts';

export interface StartMessage {
  settings: Settings;
  now: Instant;
}
export type Command = { now: Instant } | { jobName: string };
export type ChildMessage = { reply: string } | { mail: RecordedMail } | { push: RecordedPush };
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

const TYPESCRIPT_LOADER = new URL('../../../scripts/register-typescript.mjs', import.meta.url);

export function forkTypeScript(file: URL, options: ForkOptions = {}): ChildProcess {
  const execArgv = ['--conditions=source', '--import', TYPESCRIPT_LOADER.href];
  return fork(file, { ...options, execArgv });
}

/** Starts a server in its own process, and appends what it sends to `senders`. */
export async function startServerProcess(
  start: StartMessage,
  senders: { mail: RecordingMailSender; push: RecordingPushSender },
) {
  const child = forkTypeScript(new URL('server-process-entry.ts', import.meta.url));
  const closed = once(child, 'close');
  const replies = new EventEmitter();
  child.on('message', (message: ChildMessage) => {
    if ('mail' in message) senders.mail.messages.push(message.mail);
    else if ('push' in message) senders.push.messages.push(message.push);
    else replies.emit('reply', message.reply);
  });

  async function sendMessage(message: StartMessage | Command): Promise<string> {
    child.send(message);
    const unexpectedExit = closed.then(([exitCode]) => {
      throw new Error(`The server process exited with code ${exitCode}`);
    });
    const [reply] = await Promise.race([once(replies, 'reply'), unexpectedExit]);
    return reply;
  }

  const url = await sendMessage(start);
  return {
    url,
    /** Returns `user` with an API client that calls this process. */
    bindUser: <User extends TestUser>(user: User): User => ({
      ...user,
      api: new ApiClient(url, user.token),
    }),
    setClock: (now: Instant) => sendMessage({ now }),
    runJob: (jobName: string) => sendMessage({ jobName }),
    async killProcess(): Promise<void> {
      child.kill('SIGKILL');
      await closed;
    },
  };
}
