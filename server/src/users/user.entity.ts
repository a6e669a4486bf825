import type { Instant, Role } from '@kerbside/core';
import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

export const USER_EMAIL_INDEX = 'users_email_idx';

/** A deleted account remains as a tombstone, with `deletedAt` set and every personal column null. */
@Entity('users')
@Index(USER_EMAIL_INDEX, ['email'], { unique: true, where: 'email IS NOT NULL' })
export class UserEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') role!: Role;
  @Column('text', { nullable: true }) email!: string | null;
  /** For an instructor this is a draft; learners see `InstructorProfileEntity.approvedName`. */
  @Column('text', { nullable: true }) name!: string | null;
  @Column('text', { nullable: true }) phone!: string | null;
  @Column('boolean', { nullable: true }) hasProvisionalLicence!: boolean | null;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  @InstantColumn({ nullable: true }) emailConfirmedAt!: Instant | null;
  @Column('boolean', { default: true }) bookingEmailsEnabled!: boolean;
  @Column('boolean', { default: true }) reminderEmailsEnabled!: boolean;
  @InstantColumn() createdAt!: Instant;
  @InstantColumn({ nullable: true }) deletedAt!: Instant | null;
}
