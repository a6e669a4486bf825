import type { Instant } from '@kerbside/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** Only the newest code of an email is valid. Older rows count towards the hourly limit. */
@Entity('one_time_codes')
@Index(['email'])
export class OneTimeCodeEntity {
  @PrimaryGeneratedColumn() id!: number;
  @Column('text') email!: string;
  @Column('text') codeHash!: string;
  @Column('smallint', { default: 0 }) attemptCount!: number;
  @Column('boolean', { default: false }) isUsed!: boolean;
  @InstantColumn() createdAt!: Instant;
}
