import type { Clock, Instant, MailBody, MailSender, PushData, PushSender } from '@kerbside/core';

/** A clock that moves only when a test moves it. */
export class TestClock implements Clock {
  constructor(private instant: Instant) {}

  now(): Instant {
    return this.instant;
  }

  setTime(instant: Instant): void {
    this.instant = instant;
  }

  advanceTime(durationMs: number): void {
    this.instant += durationMs;
  }
}

export type RecordedMail = MailBody & { to: string; subject: string };

export class RecordingMailSender implements MailSender {
  readonly messages: RecordedMail[] = [];

  async send(to: string, subject: string, body: MailBody): Promise<void> {
    this.messages.push({ to, subject, ...body });
  }

  listMessagesTo(email: string): RecordedMail[] {
    return this.messages.filter(({ to }) => to === email);
  }

  getLatestCode(email: string): string {
    const code = this.listMessagesTo(email)
      .at(-1)
      ?.text.match(/^\d{6}$/m)?.[0];
    if (!code) throw new Error(`The latest email to ${email} holds no one-time code`);
    return code;
  }
}

export interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  data: PushData;
}

export class RecordingPushSender implements PushSender {
  readonly tokens: string[] = [];
  readonly messages: RecordedPush[] = [];

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    this.messages.push({ userId, title, body, data });
  }

  listMessagesTo(userId: string): RecordedPush[] {
    return this.messages.filter((message) => message.userId === userId);
  }
}
