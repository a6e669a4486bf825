import { randomInt } from 'node:crypto';
import {
  createCredentialRefusal,
  HOUR_MS,
  isCodeUsable,
  LIMITS,
  MAX_CODE_ATTEMPTS,
  Refusal,
  SECOND_MS,
  type Clock,
  type Instant,
} from '@kerbside/core';
import { Injectable, ServiceUnavailableException, type OnModuleInit } from '@nestjs/common';
import { LessThan, MoreThan, type EntityManager } from 'typeorm';
import { renderBrandedEmail } from '../branding/branded-page.ts';
import { Database } from '../database/database.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { Mailer } from '../mail/mailer.ts';
import { RateLimitRefusal } from '../rate-limits/rate-limit-refusal.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { OneTimeCodeEntity } from './one-time-code.entity.ts';
import { hashPassword, verifyPassword } from './passwords.ts';

const MAX_CODES_PER_HOUR = 5;
const RESEND_INTERVAL_MS = LIMITS.codeResendSeconds * SECOND_MS;

const purgeCodesJob: JobDefinition = { name: 'purge_one_time_codes', cron: '15 * * * *' };

/** `recentCodes` are those of the last hour, newest first. */
function assertCanIssue(recentCodes: OneTimeCodeEntity[], now: Instant): void {
  const oldestCounted = recentCodes[MAX_CODES_PER_HOUR - 1];
  if (oldestCounted) {
    throw new RateLimitRefusal(
      'Too many codes for this email',
      oldestCounted.createdAt + HOUR_MS - now,
    );
  }
  const [latest] = recentCodes;
  const remainingMs = latest && !latest.isUsed ? latest.createdAt + RESEND_INTERVAL_MS - now : 0;
  if (remainingMs > 0) throw new RateLimitRefusal('We have just sent you a code', remainingMs);
}

@Injectable()
export class OneTimeCodesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly mailer: Mailer,
    @InjectClock() private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(purgeCodesJob, () =>
      this.database.manager.delete(OneTimeCodeEntity, {
        createdAt: LessThan(this.clock.now() - HOUR_MS),
      }),
    );
  }

  /** Sends within the request, because a queued email would have to store the code unhashed. */
  async sendCode(email: string): Promise<void> {
    const code = String(randomInt(10 ** LIMITS.codeLength)).padStart(LIMITS.codeLength, '0');
    const { id } = await this.storeCode(email, await hashPassword(code));
    const body = renderBrandedEmail({
      heading: 'Your Kerbside code',
      paragraphs: [`Enter this code in the app within ${LIMITS.codeLifetimeMin} minutes.`],
      code,
      footer: 'Never share this code. If you did not ask for it, you can ignore this email.',
    });
    const outcome = await this.mailer.sendMail(email, `${code} is your Kerbside code`, body);
    if (outcome === 'sent') return;

    // An unsent code neither replaces the previous one nor counts towards the limits.
    await this.database.manager.delete(OneTimeCodeEntity, id);
    throw outcome === 'rejected'
      ? new Refusal('invalid_input', 'We cannot deliver to that email. Check the spelling', 'email')
      : new ServiceUnavailableException('We could not send the email. Try again in a moment');
  }

  /** Returns the id to pass to `consumeCode`, or throws a `Refusal`. Call it outside transactions. */
  async checkCode(email: string, code: string): Promise<number> {
    const repository = this.database.manager.getRepository(OneTimeCodeEntity);
    const latest = await repository.findOne({ where: { email }, order: { id: 'DESC' } });
    if (!latest || !isCodeUsable(latest, this.clock.now())) {
      throw createCredentialRefusal('expiredCode');
    }
    // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
    const { id } = latest;
    const { affected } = await repository.increment(
      { id, attemptCount: LessThan(MAX_CODE_ATTEMPTS) },
      'attemptCount',
      1,
    );
    if (!affected) throw createCredentialRefusal('tooManyCodeAttempts');
    if (!(await verifyPassword(latest.codeHash, code))) {
      throw createCredentialRefusal('wrongCode');
    }
    await repository.decrement({ id }, 'attemptCount', 1);
    return id;
  }

  async consumeCode(manager: EntityManager, id: number): Promise<void> {
    const { affected } = await manager.update(
      OneTimeCodeEntity,
      { id, isUsed: false },
      { isUsed: true },
    );
    if (!affected) throw createCredentialRefusal('expiredCode');
  }

  private storeCode(email: string, codeHash: string): Promise<OneTimeCodeEntity> {
    return this.database.runTransaction(async (manager) => {
      // The email may have no user row to lock.
      await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
      const now = this.clock.now();
      const repository = manager.getRepository(OneTimeCodeEntity);
      const recentCodes = await repository.find({
        where: { email, createdAt: MoreThan(now - HOUR_MS) },
        order: { id: 'DESC' },
      });
      assertCanIssue(recentCodes, now);
      return repository.save({ email, codeHash, createdAt: now });
    });
  }
}
