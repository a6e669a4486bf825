import type { Instant } from '@kerbside/core';
import { Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';
import { ReviewEntity } from './review.entity.ts';

@Entity('review_reports')
@Unique(['reviewId', 'reporterId'])
export class ReviewReportEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => ReviewEntity, { onDelete: 'CASCADE' }) reviewId!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) reporterId!: string;
  @Column('text') reason!: string;
  @Column('boolean', { default: false }) isResolved!: boolean;
  @InstantColumn() createdAt!: Instant;
}
