import { hash } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource, LessThan } from 'typeorm';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { RateLimitRefusal } from './rate-limit-refusal.ts';
import { RateLimitEntity } from './rate-limit.entity.ts';

/** The limits per network leave room for a college behind one address. */
export const RATE_LIMITS = {
  signUpsPerNetwork: { limit: 300, windowMin: 60, reason: 'Too many sign-ups from your network' },
  signInsPerNetwork: { limit: 1000, windowMin: 60, reason: 'Too many sign-ins from your network' },
  codesPerNetwork: { limit: 500, windowMin: 60, reason: 'Too many codes from your network' },
  passwordAttemptsPerEmail: { limit: 10, windowMin: 15, reason: 'Too many wrong passwords' },
  credentialChangesPerUser: { limit: 20, windowMin: 60, reason: 'Too many changes' },
  uploadsPerUser: { limit: 30, windowMin: 60, reason: 'Too many uploads' },
  submissionsPerUser: { limit: 20, windowMin: 60, reason: 'Too many submissions' },
  testNotificationsPerUser: { limit: 10, windowMin: 60, reason: 'Too many test notifications' },
};
type RateLimitName = keyof typeof RATE_LIMITS;

const purgeRateLimitsJob: JobDefinition = { name: 'purge_rate_limits', cron: '20 * * * *' };

/**
 * Fixed-window counters in PostgreSQL, shared by all servers. Subjects are stored hashed. The
 * library measures windows with the system time.
 */
@Injectable()
export class RateLimiter implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(purgeRateLimitsJob, () =>
      this.dataSource.manager.delete(RateLimitEntity, { expire: LessThan(String(Date.now())) }),
    );
  }

  /** Counts one use by `subject`, or throws a `RateLimitRefusal`. Call it outside transactions. */
  async countAttempt(name: RateLimitName, subject: string): Promise<void> {
    try {
      await this.createLimiter(name).consume(hash('sha256', subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw new RateLimitRefusal(RATE_LIMITS[name].reason, error.msBeforeNext);
    }
  }

  async resetAttempts(name: RateLimitName, subject: string): Promise<void> {
    await this.createLimiter(name).delete(hash('sha256', subject));
  }

  private createLimiter(name: RateLimitName): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: RATE_LIMITS[name].limit,
      duration: RATE_LIMITS[name].windowMin * 60,
    });
  }
}
