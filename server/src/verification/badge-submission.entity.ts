import type { Instant, InstructorType, LondonDate } from '@kerbside/core';
import { Column, Entity, ForeignKey, Generated, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UploadEntity } from '../uploads/upload.entity.ts';
import { UserEntity } from '../users/user.entity.ts';

/** What the reviewer decides on. The submitted details never change. */
@Entity('badge_submissions')
@Index(['instructorId', 'sequence'])
@Index(['badgeUploadId'])
@Index(['instructorId', 'status'], { unique: true, where: "status IN ('pending', 'approved')" })
export class BadgeSubmissionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('integer') @Generated('increment') sequence!: number;
  @Column('uuid') @ForeignKey(() => UserEntity) instructorId!: string;
  @Column('text') name!: string;
  @Column('text') type!: InstructorType;
  @Column('text', { nullable: true }) sponsorSchool!: string | null;
  @Column('text') badgeNumber!: string;
  @Column('date') badgeExpiry!: LondonDate;
  @Column('uuid') @ForeignKey(() => UploadEntity) badgeUploadId!: string;
  /** The secret in `reviewUrl`. */
  @Column('text', { unique: true }) reviewToken!: string;
  /** Stored in full, because the `review_queue` view cannot read PUBLIC_URL. */
  @Column('text') reviewUrl!: string;
  /** `revoked` is rejected after approval; `superseded` is replaced by a newer submission. */
  @Column('text', { default: 'pending' })
  status!: 'pending' | 'approved' | 'rejected' | 'revoked' | 'superseded';
  @Column('text', { nullable: true }) rejectReason!: string | null;
  /** True from the reviewer's decision until the server has told the instructor. */
  @Column('boolean', { default: false }) isDecisionUnannounced!: boolean;
  @InstantColumn() submittedAt!: Instant;
}
