import type {
  AvailabilityRule,
  Gearbox,
  InstructorProfile,
  InstructorType,
  LondonDate,
  VerifyStatus,
} from '@kerbside/core';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UploadEntity } from '../uploads/upload.entity.ts';
import { UserEntity } from '../users/user.entity.ts';

/** Created with the account and deleted with it. */
@Entity('instructor_profiles')
@Index(['photoUploadId'])
@Index(['draftBadgeUploadId'])
@Index(['approvedBadgeNumber'], { unique: true, where: "verify_status = 'verified'" })
// TypeORM cannot declare an index with expressions or included columns.
@Index('instructor_profiles_position_idx', { synchronize: false })
@Index('instructor_profiles_price_idx', { synchronize: false })
@Index('instructor_profiles_rating_idx', { synchronize: false })
export class InstructorProfileEntity {
  @PrimaryColumn('uuid') @ForeignKey(() => UserEntity) userId!: string;

  // Editable without review.
  @Column('text', { nullable: true }) gearbox!: Gearbox | null;
  @Column('text', { default: '' }) car!: string;
  @Column('text', { default: '' }) bio!: string;
  @Column('uuid', { nullable: true }) @ForeignKey(() => UploadEntity) photoUploadId!: string | null;
  @Column('smallint', { nullable: true }) radiusKm!: number | null;
  @Column('integer', { nullable: true }) pricePerHourPence!: number | null;
  @Column('jsonb', { nullable: true }) packagePrices!: InstructorProfile['packagePrices'];
  /** The weekly hours. They are always read and replaced as a whole. */
  @Column('jsonb', { default: [] }) rules!: AvailabilityRule[];

  // The private base.
  @Column('text', { nullable: true }) basePostcode!: string | null;
  @Column('text', { nullable: true }) townId!: string | null;
  @Column('double precision', { nullable: true }) baseLat!: number | null;
  @Column('double precision', { nullable: true }) baseLng!: number | null;

  // The base as learners see it. `position` is `toEarthPoint` of the public coordinates.
  @Column('text', { nullable: true }) town!: string | null;
  @Column('double precision', { nullable: true }) publicLat!: number | null;
  @Column('double precision', { nullable: true }) publicLng!: number | null;
  @Column('cube', { nullable: true }) position!: number[] | null;

  // The draft of the next submission, visible to the instructor only. Its name is `users.name`.
  @Column('text', { nullable: true }) draftType!: InstructorType | null;
  @Column('text', { nullable: true }) draftSponsorSchool!: string | null;
  @Column('text', { nullable: true }) draftBadgeNumber!: string | null;
  @Column('date', { nullable: true }) draftBadgeExpiry!: LondonDate | null;
  @Column('uuid', { nullable: true }) @ForeignKey(() => UploadEntity) draftBadgeUploadId!:
    string | null;

  // Copied from the approved submission by the SQL function approve_badge.
  @Column('text', { nullable: true }) approvedName!: string | null;
  @Column('text', { nullable: true }) approvedType!: InstructorType | null;
  @Column('text', { nullable: true }) approvedSponsorSchool!: string | null;
  @Column('integer', { nullable: true }) approvedBadgeNumber!: number | null;
  @Column('date', { nullable: true }) approvedBadgeExpiry!: LondonDate | null;

  @Column('text', { default: 'incomplete' }) verifyStatus!: VerifyStatus;
  @Column('text', { nullable: true }) rejectReason!: string | null;
  /** The smallest of `BADGE_WARNING_DAYS` that has been sent for the approved badge. */
  @Column('smallint', { nullable: true }) badgeWarningDays!: number | null;

  @Column('double precision', { default: 0 }) ratingAvg!: number;
  @Column('integer', { default: 0 }) reviewCount!: number;
  /** Index 0 counts one-star reviews. */
  @Column('integer', { array: true, default: [0, 0, 0, 0, 0] }) starCounts!: number[];
}
