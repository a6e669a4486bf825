import { Module, StandardSchemaSerializerInterceptor, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';
import { DatabaseModule } from './database/database.module.ts';
import { EventsModule } from './events/events.module.ts';
import { HealthModule } from './health/health.module.ts';
import { AccessGuard } from './http/access.guard.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { JobsModule } from './jobs/jobs.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { RateLimitsModule } from './rate-limits/rate-limits.module.ts';
import { RuntimeModule, type Runtime } from './runtime/runtime.module.ts';
import { SessionsModule } from './sessions/sessions.module.ts';

@Module({
  imports: [
    EventsModule,
    HealthModule,
    JobsModule,
    NotificationsModule,
    RateLimitsModule,
    SessionsModule,
  ],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  static register(runtime: Runtime): DynamicModule {
    return {
      module: AppModule,
      imports: [RuntimeModule.register(runtime), DatabaseModule.register(runtime.settings)],
    };
  }
}
