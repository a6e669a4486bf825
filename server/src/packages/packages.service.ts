import {
  closePackage,
  createNotFoundRefusal,
  listBookedLessons,
  listPackageClosedNotifications,
  toPackageView,
  type Clock,
  type LessonPackage,
  type PackageSource,
  type RouteResponse,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { BookingTransactionRunner } from '../bookings/booking-transaction-runner.ts';
import { Database } from '../database/database.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { getPackageStatement, listPackagesStatements } from './package-select.ts';

@Injectable()
export class PackagesService {
  constructor(
    private readonly database: Database,
    private readonly runner: BookingTransactionRunner,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async listPackages(user: Principal, learnerId?: string): Promise<RouteResponse<'listPackages'>> {
    const sources = await this.database.runStatement(listPackagesStatements[user.role], [
      user.id,
      learnerId,
    ]);
    const now = this.clock.now();
    return { items: sources.map((source) => toPackageView(source, now)), nextCursor: null };
  }

  async closePackage(user: Principal, packageId: string): Promise<LessonPackage> {
    const { instructorId, learnerId } = await this.getPackage(user, packageId);
    const scope = { instructorIds: [instructorId], learnerId, actorId: user.id };
    return this.runner.runTransaction(scope, async (transaction) => {
      const { now, manager } = transaction;
      const source = await this.getPackage(user, packageId, manager);
      const closedPackage = closePackage(source, listBookedLessons(source, now).length);
      await transaction.savePackage(closedPackage);
      transaction.queueNotifications(listPackageClosedNotifications(source, user.role));
      return toPackageView({ ...source, ...closedPackage }, now);
    });
  }

  private async getPackage(
    user: Principal,
    packageId: string,
    manager?: EntityManager,
  ): Promise<PackageSource> {
    const [source] = await this.database.runStatement(
      getPackageStatement,
      [packageId, user.id],
      manager,
    );
    if (!source) throw createNotFoundRefusal('package');
    return source;
  }
}
