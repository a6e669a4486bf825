import type { MailSender } from '@kerbside/core';
import { createTransport } from 'nodemailer';
import type { Settings } from '../runtime/settings.ts';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailSender(settings: Pick<Settings, 'smtpUrl' | 'mailFrom'>): MailSender {
  const transport = createTransport({
    url: settings.smtpUrl,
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
        subject,
        text,
        html,
        icalEvent: calendar && { ...calendar, filename: 'lesson.ics' },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
