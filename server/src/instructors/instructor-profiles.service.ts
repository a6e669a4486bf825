import {
  createSignedOutRefusal,
  type AvailabilityRule,
  type Clock,
  type InstructorProfile,
  type ParsedRouteInput,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { loadGazetteer } from '../postcodes/bundled-data.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { UploadEntity } from '../uploads/upload.entity.ts';
import { UploadsService } from '../uploads/uploads.service.ts';
import { lockCurrentUser } from '../users/lock-user.ts';
import { UserEntity } from '../users/user.entity.ts';
import { toBaseColumns } from './base-columns.ts';
import { InstructorProfileEntity } from './instructor-profile.entity.ts';
import { getProfileStatement, toProfileView, type ProfileRow } from './profile-view.ts';

type ProfileBody = ParsedRouteInput<'updateInstructorProfile'>['body'];
type ProfileColumns = Partial<InstructorProfileEntity>;

function locateBase(body: ProfileBody, current: ProfileRow): ProfileColumns {
  const location = loadGazetteer().locateChange(
    { postcode: current.basePostcode, townId: current.townId },
    { postcode: body.basePostcode, townId: body.townId },
    'basePostcode',
  );
  return location ? toBaseColumns(location) : {};
}

@Injectable()
export class InstructorProfilesService {
  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationsService,
    private readonly uploads: UploadsService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async loadRow(userId: string, manager?: EntityManager): Promise<ProfileRow> {
    const [row] = await this.database.runStatement(getProfileStatement, [userId], manager);
    if (!row) throw createSignedOutRefusal();
    return row;
  }

  async getProfile(userId: string, manager?: EntityManager): Promise<InstructorProfile> {
    return toProfileView(await this.loadRow(userId, manager), this.clock.now());
  }

  /** Runs `change` under the instructor's lock, refreshes their devices and returns the result. */
  changeProfile(
    principal: Principal,
    change: (manager: EntityManager, current: ProfileRow) => Promise<unknown>,
  ): Promise<InstructorProfile> {
    return this.database.runTransaction(async (manager) => {
      const { id: userId } = await lockCurrentUser(manager, principal);
      await change(manager, await this.loadRow(userId, manager));
      await this.notifications.notifyUsers(manager, [{ userId, event: 'account.updated' }]);
      return this.getProfile(userId, manager);
    });
  }

  updateProfile(principal: Principal, body: ProfileBody): Promise<InstructorProfile> {
    const { id: userId } = principal;
    return this.changeProfile(principal, async (manager, current) => {
      const photoUploadId =
        body.photoUrl &&
        (await this.uploads.resolveOwnUpload(manager, userId, 'photo', body.photoUrl));
      const draftBadgeUploadId =
        body.badgeImageUrl &&
        (await this.uploads.resolveOwnUpload(manager, userId, 'badge', body.badgeImageUrl));
      // TypeORM leaves columns whose value is undefined unchanged.
      await manager.save(InstructorProfileEntity, {
        userId,
        gearbox: body.gearbox,
        car: body.car,
        bio: body.bio,
        photoUploadId,
        radiusKm: body.radiusKm,
        pricePerHourPence: body.pricePerHourPence,
        packagePrices: body.packagePrices,
        draftType: body.type,
        draftSponsorSchool: body.sponsorSchool,
        draftBadgeNumber: body.badgeNumber,
        draftBadgeExpiry: body.badgeExpiry,
        draftBadgeUploadId,
        ...locateBase(body, current),
      });
      if (body.name) await manager.update(UserEntity, userId, { name: body.name });
      const isPhotoReplaced =
        photoUploadId !== undefined && photoUploadId !== current.photoUploadId;
      if (isPhotoReplaced && current.photoUploadId)
        await manager.delete(UploadEntity, current.photoUploadId);
    });
  }

  setAvailability(principal: Principal, rules: AvailabilityRule[]): Promise<InstructorProfile> {
    const sortedRules = rules.toSorted(
      (first, second) => first.weekday - second.weekday || first.start.localeCompare(second.start),
    );
    return this.changeProfile(principal, (manager) =>
      manager.update(InstructorProfileEntity, principal.id, { rules: sortedRules }),
    );
  }
}
