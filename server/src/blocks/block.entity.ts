import type { BlockRecord, Instant, LondonDate } from '@kerbside/core';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('blocks')
@Index('blocks_period_idx', { synchronize: false })
export class BlockEntity implements BlockRecord {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) instructorId!: string;
  @InstantColumn() startAt!: Instant;
  @InstantColumn() endAt!: Instant;
  @Column('text', { default: '' }) note!: string;
  @Column('boolean', { default: false }) repeatsWeekly!: boolean;
  @Column('date', { nullable: true }) repeatUntil!: LondonDate | null;
  @Column('text', { array: true, default: [] }) skippedDates!: LondonDate[];
}
