import type { CalendarEntry, Instant } from '@kerbside/core';
import { Column, Entity, ForeignKey, Generated, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

/** An outbox row: one push or email that is not yet sent. Its job holds only the row's id. */
@Entity('deliveries')
@Index(['bookingId'])
export class DeliveryEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') channel!: 'push' | 'mail';
  /** The id of the matching socket event. */
  @Column('uuid') eventId!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) userId!: string;
  @Column('uuid', { nullable: true }) aboutUserId!: string | null;
  @Column('uuid', { nullable: true }) bookingId!: string | null;
  @Column('text') title!: string;
  @Column('text') body!: string;
  @Column('jsonb', { nullable: true }) calendar!: CalendarEntry | null;
  /** A reminder is dropped as soon as its booking changes. */
  @Column('boolean') isReminder!: boolean;
  @InstantColumn() createdAt!: Instant;
  /** Orders the deliveries of one booking. */
  @Column('bigint') @Generated('increment') sequence!: string;
}
