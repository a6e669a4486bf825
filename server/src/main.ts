import { createServer } from './create-server.ts';
import { createSmtpMailSender } from './mail/smtp-mail-sender.ts';
import { runCommand } from './runtime/run-command.ts';
import { parseSettings } from './runtime/settings.ts';

await runCommand(async () => {
  const settings = parseSettings(process.env);
  const server = await createServer({
    settings,
    clock: { now: Date.now },
    mailSender: createSmtpMailSender(settings),
  });
  const url = await server.listen();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Kerbside is listening at ${url}`);
});
