import {
  createNotFoundRefusal,
  DAY_MS,
  Refusal,
  type Clock,
  type UploadKind,
} from '@kerbside/core';
import { Injectable, StreamableFile, type OnModuleInit } from '@nestjs/common';
import type { EntityManager, FindOptionsWhere } from 'typeorm';
import { Database, defineStatement } from '../database/database.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { lockCurrentUser } from '../users/lock-user.ts';
import { processImage } from './process-image.ts';
import { getUploadUrl } from './upload-url.ts';
import { UploadEntity } from './upload.entity.ts';

const UNATTACHED_LIFETIME_MS = DAY_MS;
const URL_FIELDS: Record<UploadKind, string> = { photo: 'photoUrl', badge: 'badgeImageUrl' };

const purgeUploadsJob: JobDefinition = { name: 'purge_uploads', cron: '30 3 * * *' };

const purgeUploadsStatement = defineStatement(
  'purge_uploads',
  `DELETE FROM uploads
   WHERE created_at < $1
     AND NOT EXISTS (SELECT FROM instructor_profiles WHERE photo_upload_id = uploads.id)
     AND NOT EXISTS (SELECT FROM instructor_profiles WHERE draft_badge_upload_id = uploads.id)
     AND NOT EXISTS (SELECT FROM badge_submissions WHERE badge_upload_id = uploads.id)`,
);

@Injectable()
export class UploadsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(purgeUploadsJob, () =>
      this.database.runStatement(purgeUploadsStatement, [
        new Date(this.clock.now() - UNATTACHED_LIFETIME_MS),
      ]),
    );
  }

  /** Returns the URL of the stored image. */
  async storeImage(principal: Principal, kind: UploadKind, input: Buffer): Promise<string> {
    const content = await processImage(input, kind);
    const { id } = await this.database.runTransaction(async (manager) => {
      await lockCurrentUser(manager, principal);
      return manager.save(UploadEntity, {
        ownerId: principal.id,
        kind,
        content,
        createdAt: this.clock.now(),
      });
    });
    return getUploadUrl(kind, id);
  }

  async readImage(where: FindOptionsWhere<UploadEntity>): Promise<StreamableFile> {
    const upload = await this.database.manager.findOneBy(UploadEntity, where);
    if (!upload) throw createNotFoundRefusal('photo');
    return new StreamableFile(upload.content, { type: 'image/jpeg' });
  }

  /** Returns the id behind `url`, and refuses any URL but an upload of `kind` by `ownerId`. */
  async resolveOwnUpload(
    manager: EntityManager,
    ownerId: string,
    kind: UploadKind,
    url: string,
  ): Promise<string> {
    const uploads = await manager.find(UploadEntity, {
      select: { id: true },
      where: { ownerId, kind },
    });
    const upload = uploads.find(({ id }) => getUploadUrl(kind, id) === url);
    if (!upload)
      throw new Refusal(
        'invalid_input',
        'We could not find that photo. Add it again',
        URL_FIELDS[kind],
      );
    return upload.id;
  }
}
