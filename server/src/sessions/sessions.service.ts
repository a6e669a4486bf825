import { DAY_MS, HOUR_MS, type Clock, type Instant } from '@kerbside/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LessThanOrEqual, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { Database, defineStatement } from '../database/database.ts';
import { EventsService } from '../events/events.service.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from './principal.ts';
import { SessionEntity } from './session.entity.ts';
import { generateToken, hashToken } from './tokens.ts';

export type SignInMethod = 'password' | 'code';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** `lastUsedAt` is written at most this often, so that reads stay reads. */
const TOUCH_INTERVAL_MS = HOUR_MS;

const purgeSessionsJob: JobDefinition = { name: 'purge_sessions', cron: '10 3 * * *' };

const findSessionStatement = defineStatement<Principal & { lastUsedAt: Instant }>(
  'find_session',
  `SELECT users.id, users.role, sessions.id AS "sessionId", sessions.last_used_at AS "lastUsedAt"
   FROM sessions JOIN users ON users.id = sessions.user_id
   WHERE sessions.token_hash = $1`,
);

const listEndedSessionsStatement = defineStatement<{ id: string }>(
  'list_ended_sessions',
  `SELECT id FROM unnest($1::uuid[]) AS candidate (id)
   WHERE NOT EXISTS (SELECT FROM sessions WHERE id = candidate.id AND last_used_at > $2)`,
);

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly events: EventsService,
    private readonly jobs: JobsService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(purgeSessionsJob, () =>
      this.database.manager.delete(SessionEntity, {
        lastUsedAt: LessThanOrEqual(this.getExpiryCutoff()),
      }),
    );
  }

  /** Returns the bearer token. Only its hash is stored. */
  async createSession(
    manager: EntityManager,
    userId: string,
    method: SignInMethod,
  ): Promise<string> {
    const token = generateToken();
    const now = this.clock.now();
    await manager.insert(SessionEntity, {
      userId,
      tokenHash: hashToken(token),
      lastUsedAt: now,
      codeVerifiedAt: method === 'code' ? now : null,
    });
    return token;
  }

  async findPrincipal(token: string | undefined): Promise<Principal | null> {
    if (!token) return null;
    const [session] = await this.database.runStatement(findSessionStatement, [hashToken(token)]);
    if (!session || session.lastUsedAt <= this.getExpiryCutoff()) return null;
    const { lastUsedAt, ...principal } = session;
    const now = this.clock.now();
    if (now - lastUsedAt >= TOUCH_INTERVAL_MS) {
      await this.database.manager.update(SessionEntity, session.sessionId, { lastUsedAt: now });
    }
    return principal;
  }

  /** Deletes the matching sessions and their push tokens, and closes their sockets on commit. */
  async revokeSessions(
    manager: EntityManager,
    where: FindOptionsWhere<SessionEntity>,
  ): Promise<void> {
    const sessions = await manager.findBy(SessionEntity, where);
    await manager.delete(SessionEntity, where);
    await this.events.publishMessages(
      sessions.map(({ id, userId }) => ({ userId, revokedSessionId: id })),
      manager,
    );
  }

  /** Returns the principals whose session has been revoked or has expired. */
  async filterEnded(principals: Principal[]): Promise<Principal[]> {
    if (principals.length === 0) return [];
    const rows = await this.database.runStatement(listEndedSessionsStatement, [
      principals.map(({ sessionId }) => sessionId),
      new Date(this.getExpiryCutoff()),
    ]);
    const endedIds = new Set(rows.map(({ id }) => id));
    return principals.filter(({ sessionId }) => endedIds.has(sessionId));
  }

  private getExpiryCutoff(): Instant {
    return this.clock.now() - SESSION_LIFETIME_MS;
  }
}
