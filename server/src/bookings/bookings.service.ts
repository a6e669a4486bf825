import {
  createNotFoundRefusal,
  CURRENT_BOOKINGS_LOOKBACK_MS,
  PAST_BOOKINGS_PAGE_SIZE,
  type Booking,
  type Clock,
  type Page,
  type Role,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { createPage, decodeCursor, getTimestampBound, type Keyset } from '../database/cursor.ts';
import { Database } from '../database/database.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import {
  buildBookingColumns,
  defineRoleStatements,
  getBookingStatement,
  toJoinedBookingView,
  type JoinedBooking,
} from './booking-select.ts';

// Each statement reads one extra past booking, which shows whether another page follows.
const firstPageStatements = defineRoleStatements<JoinedBooking>(
  'list_first_bookings',
  (role) => `
    SELECT ${buildBookingColumns({ [role]: '$1' })} FROM (
      SELECT * FROM bookings WHERE ${role}_id = $1 AND start_at >= $2
      UNION ALL
      (SELECT * FROM bookings WHERE ${role}_id = $1 AND start_at < $2
       ORDER BY start_at DESC, id DESC LIMIT ${PAST_BOOKINGS_PAGE_SIZE + 1})
    ) AS booking ORDER BY start_at DESC, id DESC`,
);

const nextPageStatements = defineRoleStatements<JoinedBooking>(
  'list_next_bookings',
  (role) => `
    SELECT ${buildBookingColumns({ [role]: '$1' })} FROM bookings AS booking
    WHERE ${role}_id = $1 AND (start_at, id) < ($2, $3)
    ORDER BY start_at DESC, id DESC LIMIT ${PAST_BOOKINGS_PAGE_SIZE + 1}`,
);

@Injectable()
export class BookingsService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async getBooking(user: Principal, bookingId: string): Promise<Booking> {
    const [booking] = await this.database.runStatement(getBookingStatement, [bookingId]);
    if (!booking || booking[`${user.role}Id`] !== user.id) throw createNotFoundRefusal('lesson');
    return toJoinedBookingView(booking, user.role);
  }

  listBookings(user: Principal, cursor: string | undefined): Promise<Page<Booking>> {
    const after = decodeCursor(cursor);
    return after ? this.listNextPage(user, after) : this.listFirstPage(user);
  }

  /** Returns every booking that can be in Upcoming or Requests, and one page of older ones. */
  private async listFirstPage({ id, role }: Principal): Promise<Page<Booking>> {
    const currentFrom = this.clock.now() - CURRENT_BOOKINGS_LOOKBACK_MS;
    const rows = await this.database.runStatement(firstPageStatements[role], [
      id,
      new Date(currentFrom),
    ]);
    const currentCount = rows.filter(({ startAt }) => startAt >= currentFrom).length;
    return toBookingPage(rows, currentCount + PAST_BOOKINGS_PAGE_SIZE, role);
  }

  private async listNextPage({ id, role }: Principal, after: Keyset): Promise<Page<Booking>> {
    const values = [id, getTimestampBound(after), after.id];
    const rows = await this.database.runStatement(nextPageStatements[role], values);
    return toBookingPage(rows, PAST_BOOKINGS_PAGE_SIZE, role);
  }
}

function toBookingPage(rows: JoinedBooking[], pageSize: number, viewer: Role): Page<Booking> {
  return createPage(
    rows.map((row) => ({ id: row.id, sortKey: [row.startAt], row })),
    pageSize,
    ({ row }) => toJoinedBookingView(row, viewer),
  );
}
