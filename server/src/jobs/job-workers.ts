import { setTimeout as delay } from 'node:timers/promises';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { Logger as WorkerLogger, parseCronItems, run, type Runner } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_OPTIONS } from '../database/connection-options.ts';
import { CONNECT_TIMEOUT_MS } from '../database/data-source.ts';
import { InjectLogger, InjectSettings } from '../runtime/runtime.module.ts';
import type { Settings } from '../runtime/settings.ts';
import { createTaskList, JobsService, type QueueName } from './jobs.service.ts';

const QUEUES: { name: QueueName; concurrency: number }[] = [
  { name: 'default', concurrency: 3 },
  { name: 'mail', concurrency: 5 },
  { name: 'push', concurrency: 10 },
];
// Each queue holds one connection for LISTEN. Handlers use TypeORM's pool, not this one.
const POOL_SIZE = QUEUES.length + 2;
const RESTART_DELAY_MS = 2_000;

type Queue = (typeof QUEUES)[number];

/** Runs the registered jobs in this process, unless `settings.runJobs` is false. */
@Injectable()
export class JobWorkers implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly pool: pg.Pool;
  private readonly runners = new Set<Runner>();
  private isStopping = false;

  constructor(
    private readonly jobs: JobsService,
    @InjectSettings() private readonly settings: Settings,
    @InjectLogger() private readonly logger: Logger,
  ) {
    this.pool = new pg.Pool({
      connectionString: settings.databaseUrl,
      application_name: 'kerbside-jobs',
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      ...CONNECTION_OPTIONS,
    });
    const logError = (error: Error): void =>
      logger.warn({ err: error }, 'Job queue connection failed');
    this.pool.on('error', logError).on('connect', (client) => client.on('error', logError));
  }

  async onApplicationBootstrap(): Promise<void> {
    if (this.settings.runJobs) await Promise.all(QUEUES.map((queue) => this.startRunner(queue)));
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.isStopping = true;
    await Promise.allSettled([...this.runners].map((runner) => runner.stop()));
    await this.pool.end();
  }

  private async startRunner(queue: Queue): Promise<void> {
    const jobs = this.jobs.listJobs().filter((job) => job.queue === queue.name);
    if (jobs.length === 0) return;
    const runner = await run({
      pgPool: this.pool,
      concurrency: queue.concurrency,
      noHandleSignals: true,
      taskList: createTaskList(jobs),
      // The job key stops ticks from accumulating while a job is failing or workers are busy.
      parsedCronItems: parseCronItems(
        jobs.flatMap(({ name, cron }) =>
          cron ? { task: name, match: cron, options: { jobKey: name } } : [],
        ),
      ),
      // Without batching, a status update that fails in an outage is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new WorkerLogger(() => (level, message) => {
        this.logger[level === 'error' ? 'error' : 'debug']({ queue: queue.name }, message);
      }),
    });
    if (this.isStopping) return runner.stop();
    this.runners.add(runner);
    void this.restartAfterExit(queue, runner);
  }

  /** A runner exits by itself when a database outage prevents it from recording a job's result. */
  private async restartAfterExit(queue: Queue, runner: Runner): Promise<void> {
    await Promise.allSettled([runner.promise]);
    this.runners.delete(runner);
    while (!this.isStopping) {
      try {
        return await this.startRunner(queue);
      } catch (error) {
        this.logger.error({ err: error, queue: queue.name }, 'Job runner failed to restart');
        await delay(RESTART_DELAY_MS);
      }
    }
  }
}
