// The development counterpart of server/src/main.ts. start.ts supplies its environment.
import { createServer, type Server } from '../server/src/create-server.ts';
import { createSmtpMailSender } from '../server/src/mail/smtp-mail-sender.ts';
import { runCommand } from '../server/src/runtime/run-command.ts';
import { parseSettings } from '../server/src/runtime/settings.ts';
import { createLocalPushSender } from './local-push-sender.ts';

await runCommand(async () => {
  const settings = parseSettings(process.env);
  const server: Server = await createServer({
    settings,
    clock: { now: Date.now },
    mailSender: createSmtpMailSender(settings),
    pushSender: createLocalPushSender((userId, frame) => server.publishFrame(userId, frame)),
  });
  const url = await server.listen();
  console.log(`The API is listening at ${url}`);
  // Ctrl-C delivers several signals: from the terminal, the watcher and start.ts.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.close();
});
