import { DAY_MS, type Clock } from '@kerbside/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LessThan } from 'typeorm';
import { Database } from '../database/database.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { DeliveryEntity } from './delivery.entity.ts';

const RETRY_PERIOD_MS = 2 * DAY_MS;

const purgeDeliveriesJob: JobDefinition = { name: 'purge_deliveries', cron: '25 * * * *' };

/** Ends the retries of an old delivery: its job succeeds once the row is gone. */
@Injectable()
export class DeliveryCleanup implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(purgeDeliveriesJob, () =>
      this.database.manager.delete(DeliveryEntity, {
        createdAt: LessThan(this.clock.now() - RETRY_PERIOD_MS),
      }),
    );
  }
}
