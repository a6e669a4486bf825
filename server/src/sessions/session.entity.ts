import type { Instant } from '@kerbside/core';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('sessions')
export class SessionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) @Index() userId!: string;
  @Column('text', { unique: true }) tokenHash!: string;
  @InstantColumn() lastUsedAt!: Instant;
  /** When this session last verified a one-time code. */
  @InstantColumn({ nullable: true }) codeVerifiedAt!: Instant | null;
}
