import {
  createNotFoundRefusal,
  CURRENT_BOOKINGS_LOOKBACK_MS,
  idSchema,
  parseInput,
  PAST_BOOKINGS_PAGE_SIZE,
  type Booking,
  type Clock,
  type RouteResponse,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../database/database.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import {
  BOOKING_COLUMNS,
  defineRoleStatements,
  getBookingStatement,
  toJoinedBookingView,
  type JoinedBooking,
} from './booking-select.ts';

/** The cursor is the id of the last booking on the previous page. */
const cursorSchema = z.object({ cursor: idSchema });

// Each statement reads one extra past booking, which shows whether another page follows.
const firstPageStatements = defineRoleStatements<JoinedBooking>(
  'list_first_bookings',
  (userColumn) => `
    SELECT ${BOOKING_COLUMNS} FROM (
      SELECT * FROM bookings WHERE ${userColumn} = $1 AND start_at >= $2
      UNION ALL
      (SELECT * FROM bookings WHERE ${userColumn} = $1 AND start_at < $2
       ORDER BY start_at DESC, id DESC LIMIT ${PAST_BOOKINGS_PAGE_SIZE + 1})
    ) AS booking ORDER BY start_at DESC, id DESC`,
);

const nextPageStatements = defineRoleStatements<JoinedBooking>(
  'list_next_bookings',
  (userColumn) => `
    SELECT ${BOOKING_COLUMNS} FROM bookings AS booking
    WHERE ${userColumn} = $1 AND (start_at, id) < (
      SELECT start_at, id FROM bookings WHERE id = $2 AND ${userColumn} = $1)
    ORDER BY start_at DESC, id DESC LIMIT ${PAST_BOOKINGS_PAGE_SIZE + 1}`,
);

@Injectable()
export class BookingsService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async getBooking(user: Principal, bookingId: string): Promise<Booking> {
    const [booking] = await this.database.query(getBookingStatement, [bookingId]);
    if (!booking || booking[`${user.role}Id`] !== user.id) throw createNotFoundRefusal('lesson');
    return toJoinedBookingView(booking, user.role);
  }

  /** Returns every booking that can be in Upcoming or Requests, and one page of older ones. */
  async listFirstPage(user: Principal): Promise<RouteResponse<'listBookings'>> {
    const currentFrom = this.clock.now() - CURRENT_BOOKINGS_LOOKBACK_MS;
    const rows = await this.database.query(firstPageStatements[user.role], [
      user.id,
      new Date(currentFrom),
    ]);
    const currentCount = rows.filter(({ startAt }) => startAt >= currentFrom).length;
    return toBookingPage(rows, currentCount + PAST_BOOKINGS_PAGE_SIZE, user);
  }

  async listNextPage(
    user: Principal,
    query: { cursor?: string },
  ): Promise<RouteResponse<'listBookings'>> {
    const { cursor } = parseInput(cursorSchema, query);
    const rows = await this.database.query(nextPageStatements[user.role], [user.id, cursor]);
    return toBookingPage(rows, PAST_BOOKINGS_PAGE_SIZE, user);
  }
}

function toBookingPage(
  rows: JoinedBooking[],
  pageSize: number,
  user: Principal,
): RouteResponse<'listBookings'> {
  const items = rows.slice(0, pageSize).map((row) => toJoinedBookingView(row, user.role));
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > pageSize ? lastItem.id : null };
}
