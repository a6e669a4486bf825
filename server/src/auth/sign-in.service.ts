import {
  createCredentialRefusal,
  isAccountTakeover,
  type Clock,
  type ParsedRouteInput,
  type Role,
  type RouteResponse,
  type Session,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database.ts';
import { InstructorProfileEntity } from '../instructors/instructor-profile.entity.ts';
import { PlacesService } from '../places/places.service.ts';
import { RateLimiter } from '../rate-limits/rate-limiter.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { SessionsService, type SignInMethod } from '../sessions/sessions.service.ts';
import { lockUser } from '../users/lock-user.ts';
import { updateUser } from '../users/update-user.ts';
import { toUserView } from '../users/user-view.ts';
import { UserEntity } from '../users/user.entity.ts';
import { rethrowEmailConflict } from './email-conflict.ts';
import { OneTimeCodesService } from './one-time-codes.service.ts';
import { hashPassword, verifyPassword } from './passwords.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
    private readonly codes: OneTimeCodesService,
    private readonly places: PlacesService,
    private readonly rateLimiter: RateLimiter,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async signUp({ email, password, role }: ParsedRouteInput<'signUp'>['body']): Promise<Session> {
    const passwordHash = await hashPassword(password);
    return this.database.runTransaction(async (manager) => {
      const user = await this.createAccount(manager, { email, role, passwordHash });
      return this.startSession(manager, user, 'password');
    });
  }

  async signInWithPassword({
    email,
    password,
  }: ParsedRouteInput<'signIn'>['body']): Promise<Session> {
    await this.rateLimiter.countAttempt('passwordAttemptsPerEmail', email);
    const account = await this.database.manager.findOneBy(UserEntity, { email });
    const passwordHash = account?.passwordHash ?? null;
    if (!(await verifyPassword(passwordHash, password)))
      throw createCredentialRefusal('wrongPassword');
    await this.rateLimiter.resetAttempts('passwordAttemptsPerEmail', email);

    return this.database.runTransaction(async (manager) => {
      // The password may have been changed or cleared while it was being verified.
      const user = await lockUser(manager, { email });
      if (user?.passwordHash !== passwordHash) throw createCredentialRefusal('wrongPassword');
      return this.startSession(manager, user, 'password');
    });
  }

  /** `bearerToken` is set when the device is already signed in. */
  async signInWithCode(
    { email, code, role }: ParsedRouteInput<'verifyCode'>['body'],
    bearerToken: string | undefined,
  ): Promise<RouteResponse<'verifyCode'>> {
    const codeId = await this.codes.checkCode(email, code);
    const caller = await this.sessions.findPrincipal(bearerToken);
    await this.rateLimiter.resetAttempts('passwordAttemptsPerEmail', email);

    return this.database.runTransaction(async (manager) => {
      const account = await this.lockOrCreateAccount(manager, email, role);
      await this.codes.consumeCode(manager, codeId);
      const isTakeover = isAccountTakeover(toUserView(account), caller?.id);
      if (isTakeover) await this.sessions.revokeSessions(manager, { userId: account.id });
      const user = await updateUser(manager, account, {
        emailConfirmedAt: account.emailConfirmedAt ?? this.clock.now(),
        passwordHash: isTakeover ? null : account.passwordHash,
      });
      return {
        ...(await this.startSession(manager, user, 'code')),
        passwordCleared: isTakeover && account.passwordHash !== null,
      };
    });
  }

  private async startSession(
    manager: EntityManager,
    user: UserEntity,
    method: SignInMethod,
  ): Promise<Session> {
    return {
      token: await this.sessions.createSession(manager, user.id, method),
      user: toUserView(user),
      places: await this.places.listPlaces(user.id, manager),
    };
  }

  private async lockOrCreateAccount(
    manager: EntityManager,
    email: string,
    role: Role | undefined,
  ): Promise<UserEntity> {
    const account = await lockUser(manager, { email });
    if (account) return account;
    if (!role) throw createCredentialRefusal('roleRequired');
    return this.createAccount(manager, { email, role, passwordHash: null });
  }

  private async createAccount(
    manager: EntityManager,
    fields: Pick<UserEntity, 'email' | 'role' | 'passwordHash'>,
  ): Promise<UserEntity> {
    const user = await manager
      .save(manager.create(UserEntity, { ...fields, createdAt: this.clock.now() }))
      .catch(rethrowEmailConflict);
    if (user.role === 'instructor')
      await manager.insert(InstructorProfileEntity, { userId: user.id });
    return user;
  }
}
