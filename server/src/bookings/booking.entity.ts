import type { BookingStatus, Instant, LessonDuration, LessonGearbox, Role } from '@kerbside/core';
import { Column, Entity, Exclusion, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { PackageEntity } from '../packages/package.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import {
  LEARNER_CANCELLATION_CONDITION,
  OPEN_BOOKING_CONDITION,
  PENDING_BOOKING_CONDITION,
  type BookingRow,
} from './booking-row.ts';

@Entity('bookings')
@Exclusion(
  'bookings_held_excl',
  'USING gist (instructor_id WITH =, held WITH &&) WHERE (NOT isempty(held))',
)
@Index(['instructorId', 'startAt'])
@Index(['learnerId', 'startAt', 'instructorId'])
@Index(['learnerId', 'idempotencyKey'], { unique: true, where: 'idempotency_key IS NOT NULL' })
@Index(['packageId'], { where: 'package_id IS NOT NULL' })
@Index('bookings_instructor_open_idx', { synchronize: false })
@Index('bookings_pending_idx', ['instructorId'], { where: PENDING_BOOKING_CONDITION })
@Index('bookings_learner_open_idx', ['learnerId', 'instructorId'], {
  where: OPEN_BOOKING_CONDITION,
})
@Index('bookings_learner_cancellation_idx', ['instructorId', 'startAt'], {
  where: LEARNER_CANCELLATION_CONDITION,
})
@Index(['instructorId', 'deadlineAt'], { where: 'deadline_at IS NOT NULL' })
@Index(['deadlineAt'], { where: 'deadline_at IS NOT NULL' })
@Index(['remindAt'], { where: 'remind_at IS NOT NULL' })
export class BookingEntity implements BookingRow {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) learnerId!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) instructorId!: string;
  @Column('uuid', { nullable: true }) @ForeignKey(() => PackageEntity) packageId!: string | null;
  @Column('boolean', { default: false }) startsPackage!: boolean;
  @Column('text') status!: BookingStatus;
  @InstantColumn() startAt!: Instant;
  @Column('smallint') durationMin!: LessonDuration;
  @Column('integer') pricePence!: number;
  @Column('integer') valuePence!: number;
  @Column('text', { nullable: true }) note!: string | null;
  @Column('text', { nullable: true }) gearbox!: LessonGearbox | null;

  /** Not a foreign key: deleting a place changes no lesson. */
  @Column('uuid', { nullable: true }) placeId!: string | null;
  @Column('text', { nullable: true }) pickupLabel!: string | null;
  @Column('text', { nullable: true }) pickupAddress!: string | null;
  @Column('text', { nullable: true }) pickupPostcode!: string | null;
  @Column('double precision', { nullable: true }) pickupDistanceKm!: number | null;

  @InstantColumn() respondBy!: Instant;
  @InstantColumn({ nullable: true }) suggestedStartAt!: Instant | null;
  @InstantColumn({ nullable: true }) moveStartAt!: Instant | null;
  @Column('text', { nullable: true }) moveRequestedBy!: Role | null;
  @InstantColumn({ nullable: true }) moveRespondBy!: Instant | null;
  @Column('text', { nullable: true }) declineReason!: string | null;
  @Column('text', { nullable: true }) cancelReason!: string | null;
  @Column('boolean', { default: false }) cancelledLate!: boolean;
  @InstantColumn({ nullable: true }) acceptedAt!: Instant | null;
  @InstantColumn({ nullable: true }) closedAt!: Instant | null;
  @Column('text', { nullable: true }) closedBy!: Role | null;
  @Column('integer', { default: 0 }) calendarSequence!: number;
  @InstantColumn() createdAt!: Instant;

  /** The times that the booking holds, buffer included. */
  @Column('tstzmultirange', { default: '{}', select: false }) held!: string;
  /** When the expiry job must next change the booking. */
  @InstantColumn({ nullable: true }) deadlineAt!: Instant | null;
  /** When the booking's reminder is due; null once it is sent. */
  @InstantColumn({ nullable: true }) remindAt!: Instant | null;
  @Column('text', { nullable: true }) idempotencyKey!: string | null;
  @Column('text', { nullable: true }) requestHash!: string | null;
}
