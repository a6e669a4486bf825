import type { Instant } from '@kerbside/core';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

/**
 * One row per learner whom an instructor has ever accepted. Only a trigger on `bookings` writes it,
 * so that listing students does not read years of lessons.
 */
@Entity('students')
export class StudentEntity {
  @PrimaryColumn('uuid') @ForeignKey(() => UserEntity) instructorId!: string;
  @PrimaryColumn('uuid') @ForeignKey(() => UserEntity) learnerId!: string;
  /** The total duration of completed lessons. */
  @Column('integer') minutesDriven!: number;
  /** The start of the latest completed lesson. */
  @InstantColumn({ nullable: true }) lastLessonAt!: Instant | null;
}
