import type { Instant, PackageHours, PackageRecord, PackageStatus } from '@kerbside/core';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('packages')
@Check('packages_hours_used_check', 'hours_used BETWEEN 0 AND hours')
@Index(['instructorId', 'status'])
export class PackageEntity implements PackageRecord {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) @Index() learnerId!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) instructorId!: string;
  @Column('smallint') hours!: PackageHours;
  @Column('integer') pricePence!: number;
  @Column('real') hoursUsed!: number;
  @Column('text') status!: PackageStatus;
  @InstantColumn() createdAt!: Instant;
}
