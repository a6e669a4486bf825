import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { SessionEntity } from '../sessions/session.entity.ts';
import { UserEntity } from '../users/user.entity.ts';

/** A device's push token. It is deleted with the session that saved it. */
@Entity('push_tokens')
export class PushTokenEntity {
  /** The key is a hash, because a token may exceed the size limit of an index entry. */
  @PrimaryColumn('text') tokenHash!: string;
  @Column('text') token!: string;
  @Column('uuid') @ForeignKey(() => UserEntity) @Index() userId!: string;
  @Column('uuid')
  @ForeignKey(() => SessionEntity, { onDelete: 'CASCADE' })
  @Index()
  sessionId!: string;
}
