import {
  getHoursLeft,
  isAwaitingResponse,
  isBookingLive,
  isPackageOpen,
  toPackageView,
  type Clock,
  type DeletionPreview,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { listOpenBookingsStatements } from '../bookings/booking-select.ts';
import { BookingTermination } from '../bookings/booking-termination.service.ts';
import { Database } from '../database/database.ts';
import { listPackagesStatements } from '../packages/package-select.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { lockCurrentUser } from '../users/lock-user.ts';
import { eraseAccount } from './erase-account.ts';

const CANCEL_REASON = 'They have deleted their Kerbside account';

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
    private readonly termination: BookingTermination,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async getPreview({ id, role }: Principal): Promise<DeletionPreview> {
    const now = this.clock.now();
    const [openBookings, packages] = await Promise.all([
      this.database.query(listOpenBookingsStatements[role], [id]),
      this.database.query(listPackagesStatements[role], [id, null]),
    ]);
    const liveBookings = openBookings.filter((booking) => isBookingLive(booking, now));
    // Cancelling a live lesson restores its hours before its package is closed.
    const unusedHoursByPackage = packages
      .filter(isPackageOpen)
      .map((source) => getHoursLeft(source) + toPackageView(source, now).hoursBooked)
      .filter((hours) => hours > 0);
    return {
      upcomingLessonCount: liveBookings.filter(({ status }) => status === 'accepted').length,
      openRequestCount: liveBookings.filter(({ status }) => isAwaitingResponse(status)).length,
      activePackageCount: unusedHoursByPackage.length,
      unusedPackageHours: unusedHoursByPackage.reduce((total, hours) => total + hours, 0),
    };
  }

  /** The erasure precedes the cancellations, so that their notifications hold no name. */
  deleteAccount(principal: Principal): Promise<void> {
    const { id: userId, role } = principal;
    return this.termination.terminateBookings(
      { userId, role, reason: CANCEL_REASON },
      async (manager) => {
        const user = await lockCurrentUser(manager, principal);
        await this.sessions.revokeSessions(manager, { userId });
        await eraseAccount(manager, user, this.clock.now());
      },
    );
  }
}
