import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database, defineStatement } from '../database/database.ts';
import { JobsService, type JobDefinition } from './jobs.service.ts';

const unlockJobsJob: JobDefinition = { name: 'unlock_abandoned_jobs', cron: '* * * * *' };

// `locked_at` is written by PostgreSQL, so it is compared with now() and not the server's clock.
// Every handler finishes or times out well within the interval.
const unlockStatement = defineStatement(
  'unlock_abandoned_jobs',
  `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
   FROM graphile_worker.jobs
   WHERE locked_at < now() - interval '2 minutes'`,
);

/** Requeues the jobs of a killed process, which graphile-worker would leave locked for 4 hours. */
@Injectable()
export class JobRecovery implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
  ) {}

  onModuleInit(): void {
    this.jobs.register(unlockJobsJob, () => this.database.query(unlockStatement, []));
  }
}
