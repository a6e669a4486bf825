import { routes } from '@kerbside/core';
import { Controller, ServiceUnavailableException } from '@nestjs/common';
import { Database, defineStatement } from '../database/database.ts';
import { Endpoint } from '../http/endpoint.ts';
import { awaitWithTimeout } from '../runtime/timeout.ts';

const CHECK_TIMEOUT_MS = 3_000;

// Every job is due when it is created. `created_at` is written by PostgreSQL, hence now().
const countStuckJobsStatement = defineStatement<{ count: number }>(
  'count_stuck_jobs',
  `SELECT count(*) FROM graphile_worker.jobs
   WHERE attempts < max_attempts AND least(created_at, run_at) < now() - interval '5 minutes'`,
);

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  /** Stuck jobs still answer 200, because phones and load balancers read a 503 as offline. */
  @Endpoint(routes.getHealth)
  async getHealth(): Promise<{ status: 'ok' | 'degraded'; stuckJobCount: number }> {
    try {
      const [row] = await awaitWithTimeout(
        this.database.query(countStuckJobsStatement, []),
        CHECK_TIMEOUT_MS,
      );
      const stuckJobCount = row?.count ?? 0;
      return { status: stuckJobCount === 0 ? 'ok' : 'degraded', stuckJobCount };
    } catch (cause) {
      throw new ServiceUnavailableException('The database is unreachable', { cause });
    }
  }
}
