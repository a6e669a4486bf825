import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { InstructorsModule } from '../instructors/instructors.module.ts';
import { UploadsModule } from '../uploads/uploads.module.ts';
import { BadgeDecisions } from './badge-decisions.ts';
import { BadgeExpiry } from './badge-expiry.ts';
import { SubmissionsService } from './submissions.service.ts';
import { VerificationController } from './verification.controller.ts';

@Module({
  imports: [BookingsModule, InstructorsModule, UploadsModule],
  controllers: [VerificationController],
  providers: [BadgeDecisions, BadgeExpiry, SubmissionsService],
})
export class VerificationModule {}
