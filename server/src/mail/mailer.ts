import type { MailBody, MailSender } from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import type { Logger } from 'pino';
import { z } from 'zod';
import { getErrorCode } from '../runtime/logger.ts';
import { InjectLogger, InjectMailSender } from '../runtime/runtime.module.ts';
import { awaitWithTimeout } from '../runtime/timeout.ts';

const SEND_TIMEOUT_MS = 45_000;

const rejectedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([550, 551, 553]),
});

/** `rejected` is a permanent refusal of the recipient; `failed` may succeed on a retry. */
type MailOutcome = 'sent' | 'rejected' | 'failed';

/** Calls the `MailSender` with a timeout, and classifies its errors. */
@Injectable()
export class Mailer {
  constructor(
    @InjectMailSender() private readonly sender: MailSender,
    @InjectLogger() private readonly logger: Logger,
  ) {}

  async sendMail(to: string, subject: string, body: MailBody): Promise<MailOutcome> {
    try {
      await awaitWithTimeout(this.sender.send(to, subject, body), SEND_TIMEOUT_MS);
      return 'sent';
    } catch (error) {
      const outcome = rejectedRecipientSchema.safeParse(error).success ? 'rejected' : 'failed';
      // SMTP error messages quote the recipient, so only the code is logged.
      this.logger.warn({ code: getErrorCode(error), outcome }, 'MailSender.send failed');
      return outcome;
    }
  }
}
