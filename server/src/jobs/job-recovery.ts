import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, defineStatement } from '../database/database.ts';
import { JobsService, type JobDefinition } from './jobs.service.ts';

const unlockJobsJob: JobDefinition = { name: 'unlock_abandoned_jobs', cron: '* * * * *' };
const limitRetryDelaysJob: JobDefinition = { name: 'limit_retry_delays', cron: '* * * * *' };

// graphile-worker would leave the jobs of a killed process locked for 4 hours.
// `locked_at` is written by PostgreSQL, so it is compared with now() and not the server's clock.
// Every handler finishes or times out well within the interval.
const unlockStatement = defineStatement(
  'unlock_abandoned_jobs',
  `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
   FROM graphile_worker.jobs
   WHERE locked_at < now() - interval '2 minutes'`,
);

// graphile-worker's retry delay passes 5 minutes at the sixth attempt and grows to 6 hours. Lowering
// `attempts` also keeps a failing job below `max_attempts`, and so visible to the health check.
const limitRetryDelaysStatement = defineStatement(
  'limit_retry_delays',
  `SELECT FROM graphile_worker.reschedule_jobs(
     ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts > 5 AND locked_at IS NULL),
     run_at := now() + interval '4 minutes', attempts := 5)`,
);

/** Resumes jobs within minutes of a crash or a long outage. */
@Injectable()
export class JobRecovery implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(unlockJobsJob, () => this.database.runStatement(unlockStatement, []));
    this.jobs.registerJob(limitRetryDelaysJob, () =>
      this.database.runStatement(limitRetryDelaysStatement, []),
    );
  }
}
