import { Global, Module } from '@nestjs/common';
import { JobRecovery } from './job-recovery.ts';
import { JobWorkers } from './job-workers.ts';
import { JobsService } from './jobs.service.ts';

@Global()
@Module({ providers: [JobsService, JobWorkers, JobRecovery], exports: [JobsService] })
export class JobsModule {}
