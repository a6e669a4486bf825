import {
  createNotFoundRefusal,
  listBookingNotifications,
  type BookingAggregate,
  type BookingOutcome,
  type BookingRelations,
  type Instant,
  type Notification,
  type PackageRecord,
} from '@kerbside/core';
import type { EntityManager } from 'typeorm';
import type { Database, Statement } from '../database/database.ts';
import type { NotificationsService } from '../notifications/notifications.service.ts';
import { toBookingRow } from './booking-row.ts';
import { getBookingStatement, type JoinedBooking } from './booking-select.ts';
import {
  insertBookingStatement,
  listInsertValues,
  listPackageValues,
  listUpdateValues,
  updateBookingStatement,
  upsertPackageStatement,
  type RequestIdentity,
} from './booking-writes.ts';

export type BookingParties = Pick<BookingRelations, 'learner' | 'instructor'>;

/** An open transaction that holds the user locks. Only `BookingTransactionRunner` creates one. */
export class BookingTransaction {
  private readonly pendingNotifications: Notification[] = [];

  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationsService,
    readonly manager: EntityManager,
    /** Read after the locks were granted. */
    readonly now: Instant,
  ) {}

  runStatement<Row>(statement: Statement<Row>, values: unknown[]): Promise<Row[]> {
    return this.database.runStatement(statement, values, this.manager);
  }

  async getBooking(bookingId: string): Promise<JoinedBooking> {
    const [booking] = await this.runStatement(getBookingStatement, [bookingId]);
    if (!booking) throw createNotFoundRefusal('lesson');
    return booking;
  }

  async insertBooking(
    outcome: BookingOutcome,
    parties: BookingParties,
    identity: RequestIdentity,
  ): Promise<JoinedBooking> {
    const row = { ...toBookingRow(outcome.booking, this.now), ...identity };
    if (outcome.lessonPackage) await this.savePackage(outcome.lessonPackage);
    const booking = this.notifyParties(outcome, parties);
    // Both share one round trip. If the insert fails, the rollback discards the notifications.
    await Promise.all([
      this.runStatement(insertBookingStatement, listInsertValues(row)),
      this.flushNotifications(),
    ]);
    return booking;
  }

  async updateBooking(outcome: BookingOutcome, parties: BookingParties): Promise<JoinedBooking> {
    if (outcome.lessonPackage) await this.savePackage(outcome.lessonPackage);
    await this.runStatement(
      updateBookingStatement,
      listUpdateValues(toBookingRow(outcome.booking, this.now)),
    );
    return this.notifyParties(outcome, parties);
  }

  /** Applies `getOutcome` to each booking in turn. A null outcome leaves the booking unchanged. */
  async updateBookings(
    bookings: readonly JoinedBooking[],
    getOutcome: (aggregate: BookingAggregate) => BookingOutcome | null,
  ): Promise<void> {
    // Bookings that share a package were loaded with the same copy of it.
    const updatedPackages = new Map<string | null, PackageRecord>();
    for (const booking of bookings) {
      const lessonPackage = updatedPackages.get(booking.packageId) ?? booking.lessonPackage;
      const outcome = getOutcome({ booking, lessonPackage });
      if (!outcome) continue;
      if (outcome.lessonPackage) updatedPackages.set(booking.packageId, outcome.lessonPackage);
      await this.updateBooking(outcome, booking);
    }
  }

  async savePackage(lessonPackage: PackageRecord): Promise<void> {
    await this.runStatement(upsertPackageStatement, listPackageValues(lessonPackage));
  }

  queueNotifications(notifications: Notification[]): void {
    this.pendingNotifications.push(...notifications);
  }

  /** Writes the queued notifications in one statement. They are delivered after the commit. */
  flushNotifications(): Promise<void> {
    return this.notifications.notifyUsers(this.manager, this.pendingNotifications.splice(0));
  }

  /** Returns the booking as it is after `outcome`. */
  private notifyParties(
    outcome: BookingOutcome,
    { learner, instructor }: BookingParties,
  ): JoinedBooking {
    const { booking, lessonPackage } = outcome;
    // No transition starts from `completed`, so a changed booking has no review yet.
    const joined = { ...booking, lessonPackage, learner, instructor, reviewStars: null };
    this.queueNotifications(listBookingNotifications(outcome, joined));
    return joined;
  }
}
