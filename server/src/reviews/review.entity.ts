import type { Instant } from '@kerbside/core';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { BookingEntity } from '../bookings/booking.entity.ts';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('reviews')
@Index(['instructorId', 'createdAt', 'id'])
export class ReviewEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid', { unique: true }) @ForeignKey(() => BookingEntity) bookingId!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) @Index() learnerId!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) instructorId!: string;
  @Column('smallint') stars!: number;
  @Column('text', { default: '' }) text!: string;
  /** Set by the SQL function hide_review. A hidden review counts towards no rating. */
  @Column('boolean', { default: false }) isHidden!: boolean;
  /** Whole milliseconds, because page cursors carry this value. */
  @InstantColumn({ precision: 3 }) createdAt!: Instant;
}
