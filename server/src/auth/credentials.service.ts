import {
  createCredentialRefusal,
  PASSWORD_RESET_WINDOW_MS,
  type Clock,
  type ParsedRouteInput,
  type User,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { MoreThan, Not } from 'typeorm';
import { Database } from '../database/database.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { SessionEntity } from '../sessions/session.entity.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { lockCurrentUser } from '../users/lock-user.ts';
import { updateUser } from '../users/update-user.ts';
import { toUserView } from '../users/user-view.ts';
import { UsersService } from '../users/users.service.ts';
import { rethrowEmailConflict } from './email-conflict.ts';
import { OneTimeCodesService } from './one-time-codes.service.ts';
import { hashPassword, verifyPassword } from './passwords.ts';

async function assertCurrentPassword(
  passwordHash: string,
  currentPassword: string | undefined,
): Promise<void> {
  if (!currentPassword) throw createCredentialRefusal('missingCurrentPassword');
  if (!(await verifyPassword(passwordHash, currentPassword))) {
    throw createCredentialRefusal('wrongCurrentPassword');
  }
}

/** Changes the password and email of a signed-in user. */
@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
    private readonly codes: OneTimeCodesService,
    private readonly users: UsersService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async setPassword(
    principal: Principal,
    { password, currentPassword }: ParsedRouteInput<'setPassword'>['body'],
  ): Promise<User> {
    const passwordHash = await hashPassword(password);
    return this.database.runTransaction(async (manager) => {
      const user = await lockCurrentUser(manager, principal);
      const hasRecentCode = await manager.existsBy(SessionEntity, {
        id: principal.sessionId,
        codeVerifiedAt: MoreThan(this.clock.now() - PASSWORD_RESET_WINDOW_MS),
      });
      if (user.passwordHash && !hasRecentCode)
        await assertCurrentPassword(user.passwordHash, currentPassword);
      await manager.update(SessionEntity, principal.sessionId, { codeVerifiedAt: null });
      await this.sessions.revokeSessions(manager, {
        userId: user.id,
        id: Not(principal.sessionId),
      });
      return toUserView(await updateUser(manager, user, { passwordHash }));
    });
  }

  correctEmail(principal: Principal, email: string): Promise<User> {
    return this.database.runTransaction(async (manager) => {
      const user = await lockCurrentUser(manager, principal);
      if (user.emailConfirmedAt !== null) {
        throw createCredentialRefusal('emailConfirmed');
      }
      return toUserView(await updateUser(manager, user, { email }).catch(rethrowEmailConflict));
    });
  }

  async confirmEmail(principal: Principal, code: string): Promise<User> {
    const { email } = await this.users.getUser(principal.id);
    const codeId = await this.codes.checkCode(email, code);
    return this.database.runTransaction(async (manager) => {
      const user = await lockCurrentUser(manager, principal);
      // The code proves only the address that it was sent to.
      if (user.email !== email) throw createCredentialRefusal('expiredCode');
      await this.codes.consumeCode(manager, codeId);
      const now = this.clock.now();
      await manager.update(SessionEntity, principal.sessionId, { codeVerifiedAt: now });
      const emailConfirmedAt = user.emailConfirmedAt ?? now;
      return toUserView(await updateUser(manager, user, { emailConfirmedAt }));
    });
  }
}
