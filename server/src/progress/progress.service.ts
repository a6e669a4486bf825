import {
  buildProgressEntries,
  createNotFoundRefusal,
  type Clock,
  type ParsedRouteInput,
  type Progress,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { BookingEntity } from '../bookings/booking.entity.ts';
import { Database, defineStatement } from '../database/database.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { lockUserPair } from '../users/lock-user-pair.ts';
import { ProgressEntryEntity } from './progress-entry.entity.ts';
import { buildProgressColumns, toProgress, type ProgressRow } from './progress-query.ts';
import { StudentEntity } from './student.entity.ts';

const progressStatement = defineStatement<ProgressRow>(
  'get_progress',
  `SELECT ${buildProgressColumns('$1')}`,
);

@Injectable()
export class ProgressService {
  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationsService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async getProgress(learnerId: string): Promise<Progress> {
    const [row] = await this.database.runStatement(progressStatement, [learnerId]);
    return toProgress(row ?? { entries: null, lessons: null });
  }

  recordProgress(
    instructor: Principal,
    learnerId: string,
    body: ParsedRouteInput<'recordProgress'>['body'],
  ): Promise<void> {
    const instructorId = instructor.id;
    return this.database.runTransaction(async (manager) => {
      if (!(await manager.existsBy(StudentEntity, { instructorId, learnerId }))) {
        throw createNotFoundRefusal('student');
      }
      const { otherUser: learner } = await lockUserPair(manager, instructor, learnerId);
      const booking = body.bookingId
        ? await manager.findOneBy(BookingEntity, { id: body.bookingId })
        : null;
      const entries = buildProgressEntries(body, {
        instructorId,
        learnerId,
        isLearnerDeleted: learner === null,
        booking,
      });
      const createdAt = this.clock.now();
      await manager.insert(
        ProgressEntryEntity,
        entries.map((entry) => ({ ...entry, createdAt })),
      );
      await this.notifications.notifyUsers(
        manager,
        [learnerId, instructorId].map((userId) => ({ userId, event: 'account.updated' })),
      );
    });
  }
}
