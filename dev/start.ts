// The entry point of `npm run dev`. Options: --phone serves a phone, --reset recreates the demo.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { MailDev } from 'maildev';
import { runCommand } from '../server/src/runtime/run-command.ts';
import { prepareDatabase } from './database.ts';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins.ts';
import { spawnExpo, type ExpoProject } from './expo.ts';
import { assertPortsFree, getLanAddress, LOOPBACK_HOST, PORTS } from './network.ts';

function spawnApi(
  environment: Record<'DATABASE_URL' | 'PUBLIC_URL' | 'HOST', string>,
): ChildProcess {
  const entryPath = fileURLToPath(new URL('api.ts', import.meta.url));
  return spawn(
    process.execPath,
    [...process.execArgv, '--watch', '--watch-preserve-output', entryPath],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        LOG_LEVEL: 'warn',
        ...process.env,
        ...environment,
        PORT: String(PORTS.API_PORT),
        SMTP_URL: `smtp://${LOOPBACK_HOST}:${PORTS.SMTP_PORT}`,
        MAIL_FROM: 'Kerbside <hello@example.com>',
      },
    },
  );
}

function spawnApp(project: ExpoProject, apiUrl: string): ChildProcess {
  const args = [
    'start',
    project === 'phone' ? '--lan' : '--localhost',
    '--port',
    String(PORTS.APP_PORT),
  ];
  return spawnExpo(project, args, { EXPO_PUBLIC_API_URL: apiUrl });
}

function printSummary(project: ExpoProject, apiUrl: string): void {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ description, email }) => `  ${description.padEnd(22)}${email}`,
  );
  console.log(`
Kerbside is starting. Press Ctrl-C to stop it.

  App                   ${project === 'phone' ? 'scan the QR code below' : `http://localhost:${PORTS.APP_PORT}`}
  API                   ${apiUrl}
  Mail inbox            http://${LOOPBACK_HOST}:${PORTS.INBOX_PORT}

${logins.join('\n')}
  Password              ${DEMO_PASSWORD}

Each browser tab signs in separately. "npm run dev:reset" recreates the demo, dated from today.
`);
}

/** Waits for a signal or for any child to exit, and then stops all of them. */
async function superviseProcesses(children: ChildProcess[]): Promise<void> {
  const stopAll = (): void => children.forEach((child) => child.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopAll);
  const exits = children.map((child) => once(child, 'exit'));
  const [exitCode] = await Promise.race(exits);
  process.exitCode = exitCode ?? 0;
  stopAll();
  await Promise.all(exits);
}

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      phone: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
    },
  });
  const project = values.phone ? 'phone' : 'browser';
  const apiHost = values.phone ? getLanAddress() : LOOPBACK_HOST;
  const apiUrl = `http://${apiHost}:${PORTS.API_PORT}`;

  await assertPortsFree();
  const databaseUrl = await prepareDatabase(values);
  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: PORTS.SMTP_PORT,
    webIp: LOOPBACK_HOST,
    web: PORTS.INBOX_PORT,
    silent: true,
  });
  await inbox.start();
  printSummary(project, apiUrl);
  await superviseProcesses([
    spawnApi({ DATABASE_URL: databaseUrl, PUBLIC_URL: apiUrl, HOST: apiHost }),
    spawnApp(project, apiUrl),
  ]);
  await inbox.stop();
});
