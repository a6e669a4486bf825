import {
  buildDeletionPreview,
  DELETION_CANCEL_REASON,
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

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
    private readonly termination: BookingTermination,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async getPreview({ id, role }: Principal): Promise<DeletionPreview> {
    const [openBookings, packages] = await Promise.all([
      this.database.runStatement(listOpenBookingsStatements[role], [id]),
      this.database.runStatement(listPackagesStatements[role], [id, null]),
    ]);
    return buildDeletionPreview(openBookings, packages, this.clock.now());
  }

  /** The erasure precedes the cancellations, so that their notifications hold no name. */
  deleteAccount(principal: Principal): Promise<void> {
    const { id: userId, role } = principal;
    return this.termination.terminateBookings(
      { userId, role, reason: DELETION_CANCEL_REASON },
      async (manager) => {
        const user = await lockCurrentUser(manager, principal);
        await this.sessions.revokeSessions(manager, { userId });
        await eraseAccount(manager, user, this.clock.now());
      },
    );
  }
}
