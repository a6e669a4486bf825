import type { Instant, ProgressEntry } from '@kerbside/core';
import { Column, Entity, ForeignKey, Generated, Index, PrimaryGeneratedColumn } from 'typeorm';
import { BookingEntity } from '../bookings/booking.entity.ts';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('progress_entries')
@Index(['learnerId', 'createdAt'])
@Index(['instructorId', 'learnerId'])
export class ProgressEntryEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) learnerId!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) instructorId!: string;
  @Column('uuid', { nullable: true }) @ForeignKey(() => BookingEntity) bookingId!: string | null;
  @Column('text', { nullable: true }) skill!: ProgressEntry['skill'];
  @Column('smallint', { nullable: true }) level!: ProgressEntry['level'];
  @Column('text', { default: '' }) note!: string;
  @InstantColumn() createdAt!: Instant;
  /** Orders entries that share `createdAt`. */
  @Column('bigint', { select: false }) @Generated('increment') sequence!: string;
}
