import type { MailSender } from '@kerbside/core';
import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { Settings } from '../runtime/settings.ts';

const SMTP_TIMEOUT_MS = 10_000;
/** Short, because an open connection delays the exit of a process that is shutting down. */
const IDLE_CONNECTION_TIMEOUT_MS = 2_000;
const ENCODED_WORD_LENGTH = 52;

/** Nodemailer sends ASCII as it is, so a mail client would decode an RFC 2047 word in a name. */
function escapeEncodedWords(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'Q', ENCODED_WORD_LENGTH) : subject;
}

export function createSmtpMailSender(settings: Pick<Settings, 'smtpUrl' | 'mailFrom'>): MailSender {
  const transport = createTransport({
    url: settings.smtpUrl,
    pool: true,
    // Unlimited, so that a sign-in code never queues behind the mail workers.
    maxConnections: Infinity,
    // One retry covers an idle connection that the mail server has just closed.
    maxRequeues: 1,
    idleTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(to, subject, { text, html, calendar }) {
      await transport.sendMail({
        from: settings.mailFrom,
        // An address object is never parsed as a list of recipients.
        to: { name: '', address: to },
        subject: escapeEncodedWords(subject),
        text,
        html,
        icalEvent: calendar && { ...calendar, filename: 'lesson.ics' },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
