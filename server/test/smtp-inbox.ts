import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a loopback port. It rejects recipients that begin with "unknown". */
export async function startSmtpInbox() {
  const messages: (ParsedMail & { recipients: string[]; connectionId: string })[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address.startsWith('unknown') ? new Error('No such mailbox') : undefined);
    },
    onData(stream, { envelope, id: connectionId }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      // The parser rejects when a client disconnects part-way, and the message is then discarded.
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients, connectionId });
        callback();
      }, callback);
    },
  });
  // A client that times out or is killed resets its open connections.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    messages,
    listMessagesTo: (email: string) =>
      messages.filter(({ recipients }) => recipients.includes(email)),
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
