import { Injectable } from '@nestjs/common';
import type { TaskList } from 'graphile-worker';
import type { EntityManager } from 'typeorm';
import { Database, defineStatement } from '../database/database.ts';

/** Each queue has its own workers, so a slow mail server cannot delay push or expiry. */
export type QueueName = 'default' | 'mail' | 'push';

export interface JobDefinition<Payload = void> {
  readonly name: string;
  readonly queue?: QueueName;
  /** A crontab pattern in UTC. Each tick runs on one server only. */
  readonly cron?: string;
  /** Never set; it carries the payload type. Payloads hold ids and no personal data. */
  readonly payload?: Payload;
}

interface RegisteredJob {
  name: string;
  queue: QueueName;
  cron?: string;
  handlePayload(payload: unknown): Promise<unknown>;
}

export function createTaskList(jobs: RegisteredJob[]): TaskList {
  const taskList: TaskList = {};
  for (const job of jobs) {
    // The result is discarded, because graphile-worker gives a returned array a special meaning.
    taskList[job.name] = async (payload) => {
      await job.handlePayload(payload);
    };
  }
  return taskList;
}

const addJobStatement = defineStatement(
  'add_job',
  'SELECT FROM graphile_worker.add_job($1, $2::json, run_at := now() + make_interval(secs => $3))',
);

@Injectable()
export class JobsService {
  private readonly jobsByName = new Map<string, RegisteredJob>();

  constructor(private readonly database: Database) {}

  /** Call from `onModuleInit`. A handler that throws is retried, so it must be idempotent. */
  registerJob<Payload>(
    job: JobDefinition<Payload>,
    handlePayload: (payload: Payload) => Promise<unknown>,
  ): void {
    const { name, queue = 'default', cron } = job;
    if (this.jobsByName.has(name)) throw new Error(`Job "${name}" is already registered`);
    this.jobsByName.set(name, { name, queue, cron, handlePayload });
  }

  /** The job becomes visible to workers when the transaction of `manager` commits. */
  async enqueueJob<Payload>(
    manager: EntityManager,
    job: JobDefinition<Payload>,
    payload: Payload,
    delaySeconds = 0,
  ): Promise<void> {
    const values = [job.name, JSON.stringify(payload ?? {}), delaySeconds];
    await this.database.runStatement(addJobStatement, values, manager);
  }

  listJobs(): RegisteredJob[] {
    return [...this.jobsByName.values()];
  }
}
