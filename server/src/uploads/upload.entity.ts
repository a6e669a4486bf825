import type { Instant, UploadKind } from '@kerbside/core';
import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';
import { UserEntity } from '../users/user.entity.ts';

@Entity('uploads')
export class UploadEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) @Index() ownerId!: string;
  @Column('text') kind!: UploadKind;
  /** A resized JPEG without metadata. */
  @Column('bytea') content!: Buffer;
  @InstantColumn() createdAt!: Instant;
}
