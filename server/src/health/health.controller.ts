import { routes } from '@kerbside/core';
import { Controller, ServiceUnavailableException } from '@nestjs/common';
import { Database, defineStatement } from '../database/database.ts';
import { EventListener } from '../events/event-listener.ts';
import { Endpoint, type EndpointOutput } from '../http/endpoint.ts';
import { awaitWithTimeout } from '../runtime/timeout.ts';

const CHECK_TIMEOUT_MS = 3_000;

// Every job is due within seconds of its creation. PostgreSQL writes `created_at`, hence now().
const checkDatabaseStatement = defineStatement<{ stuckJobCount: number; isWritable: boolean }>(
  'check_database',
  `SELECT count(*) AS "stuckJobCount", current_setting('transaction_read_only') = 'off' AS "isWritable"
   FROM graphile_worker.jobs
   WHERE attempts < max_attempts AND least(created_at, run_at) < now() - interval '5 minutes'`,
);

@Controller()
export class HealthController {
  constructor(
    private readonly database: Database,
    private readonly listener: EventListener,
  ) {}

  /** A degraded server still answers 200, because phones and load balancers read a 503 as offline. */
  @Endpoint(routes.getHealth)
  async getHealth(): Promise<EndpointOutput<typeof routes.getHealth>> {
    const check = this.database.runStatement(checkDatabaseStatement, []);
    const [row] = await awaitWithTimeout(check, CHECK_TIMEOUT_MS).catch((cause) => {
      throw new ServiceUnavailableException('The database is unreachable', { cause });
    });
    if (!row?.isWritable) throw new ServiceUnavailableException('The database is read-only');

    const { stuckJobCount } = row;
    const isRelayingEvents = this.listener.isListening;
    const status = stuckJobCount === 0 && isRelayingEvents ? 'ok' : 'degraded';
    return { status, stuckJobCount, isRelayingEvents };
  }
}
