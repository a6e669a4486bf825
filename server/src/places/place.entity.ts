import type { Instant, Place } from '@kerbside/core';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('places')
@Index('places_default_idx', ['learnerId'], { unique: true, where: 'is_default' })
export class PlaceEntity implements Place {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) @Index() learnerId!: string;
  @Column('text') label!: string;
  @Column('text') address!: string;
  @Column('text') postcode!: string;
  @Column('text', { nullable: true }) townId!: string | null;
  @Column('text') town!: string;
  @Column('double precision') lat!: number;
  @Column('double precision') lng!: number;
  @Column('boolean') approximate!: boolean;
  @Column('boolean') isDefault!: boolean;
  @InstantColumn() createdAt!: Instant;
}
