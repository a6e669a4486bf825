import { Module } from '@nestjs/common';
import { BookingActionsController } from './booking-actions.controller.ts';
import { BookingActionsService } from './booking-actions.service.ts';
import { BookingJobs } from './booking-jobs.ts';
import { BookingRequestsService } from './booking-requests.service.ts';
import { BookingTermination } from './booking-termination.service.ts';
import { BookingTransactionRunner } from './booking-transaction-runner.ts';
import { BookingsController } from './bookings.controller.ts';
import { BookingsService } from './bookings.service.ts';

@Module({
  controllers: [BookingsController, BookingActionsController],
  providers: [
    BookingActionsService,
    BookingJobs,
    BookingRequestsService,
    BookingsService,
    BookingTermination,
    BookingTransactionRunner,
  ],
  exports: [BookingTermination, BookingTransactionRunner],
})
export class BookingsModule {}
