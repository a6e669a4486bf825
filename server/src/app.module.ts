import { Module, StandardSchemaSerializerInterceptor, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';
import { AccountDeletionModule } from './account-deletion/account-deletion.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BlocksModule } from './blocks/blocks.module.ts';
import { BookingsModule } from './bookings/bookings.module.ts';
import { DashboardModule } from './dashboard/dashboard.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { DiaryModule } from './diary/diary.module.ts';
import { EventsModule } from './events/events.module.ts';
import { HealthModule } from './health/health.module.ts';
import { AccessGuard } from './http/access.guard.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { InstructorsModule } from './instructors/instructors.module.ts';
import { JobsModule } from './jobs/jobs.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { PackagesModule } from './packages/packages.module.ts';
import { PlacesModule } from './places/places.module.ts';
import { PostcodesModule } from './postcodes/postcodes.module.ts';
import { ProgressModule } from './progress/progress.module.ts';
import { RateLimitsModule } from './rate-limits/rate-limits.module.ts';
import { ReviewsModule } from './reviews/reviews.module.ts';
import { RuntimeModule, type Runtime } from './runtime/runtime.module.ts';
import { SearchModule } from './search/search.module.ts';
import { SessionsModule } from './sessions/sessions.module.ts';
import { UploadsModule } from './uploads/uploads.module.ts';
import { UsersModule } from './users/users.module.ts';
import { VerificationModule } from './verification/verification.module.ts';

@Module({
  imports: [
    AccountDeletionModule,
    AuthModule,
    BlocksModule,
    BookingsModule,
    DashboardModule,
    DiaryModule,
    EventsModule,
    HealthModule,
    InstructorsModule,
    JobsModule,
    NotificationsModule,
    PackagesModule,
    PlacesModule,
    PostcodesModule,
    ProgressModule,
    RateLimitsModule,
    ReviewsModule,
    SearchModule,
    SessionsModule,
    UploadsModule,
    UsersModule,
    VerificationModule,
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
