import { randomUUID } from 'node:crypto';
import {
  cancelBlockClash,
  createNotFoundRefusal,
  listBlockClashes,
  Refusal,
  restoreBlockOccurrence,
  skipBlockOccurrence,
  toBlockRecord,
  toBlockView,
  type BlockRecord,
  type Clock,
  type LondonDate,
  type ParsedRouteInput,
  type SavedBlock,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { MoreThan, type EntityManager } from 'typeorm';
import {
  listOpenBookingsStatements,
  toJoinedBookingView,
  type JoinedBooking,
} from '../bookings/booking-select.ts';
import { BookingTransactionRunner } from '../bookings/booking-transaction-runner.ts';
import type { BookingTransaction } from '../bookings/booking-transaction.ts';
import { Database } from '../database/database.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { BlockEntity } from './block.entity.ts';

type BlockBody = ParsedRouteInput<'createBlock'>['body'];
type CancelClashesBody = ParsedRouteInput<'cancelBlockClashes'>['body'];

/** Every slot query reads an instructor's future and weekly blocks, so their number is limited. */
const CURRENT_BLOCK_LIMIT = 500;

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly runner: BookingTransactionRunner,
    @InjectClock() private readonly clock: Clock,
  ) {}

  async getBlock(instructorId: string, id: string): Promise<SavedBlock> {
    const { manager } = this.database;
    return this.attachClashes(manager, await getOwnBlock(manager, instructorId, id));
  }

  createBlock(instructorId: string, body: BlockBody): Promise<SavedBlock> {
    return this.changeDiary(instructorId, async ({ manager, now }) => {
      const blockCount = await manager.countBy(BlockEntity, [
        { instructorId, endAt: MoreThan(now) },
        { instructorId, repeatsWeekly: true },
      ]);
      if (blockCount >= CURRENT_BLOCK_LIMIT) {
        throw new Refusal(
          'invalid_state',
          `You can have ${CURRENT_BLOCK_LIMIT} blocks. Remove one first.`,
        );
      }
      return this.saveBlock(
        manager,
        toBlockRecord({ ...body, id: randomUUID(), instructorId, skippedDates: [] }),
      );
    });
  }

  updateBlock(instructorId: string, id: string, body: BlockBody): Promise<SavedBlock> {
    return this.changeDiary(instructorId, async ({ manager }) => {
      const block = await getOwnBlock(manager, instructorId, id);
      return this.saveBlock(manager, toBlockRecord({ ...block, ...body }));
    });
  }

  skipOccurrence(instructorId: string, id: string, date: LondonDate): Promise<SavedBlock> {
    return this.changeDiary(instructorId, async ({ manager }) => {
      const block = await getOwnBlock(manager, instructorId, id);
      return this.saveBlock(manager, skipBlockOccurrence(block, date));
    });
  }

  restoreOccurrence(instructorId: string, id: string, date: LondonDate): Promise<SavedBlock> {
    return this.changeDiary(instructorId, async ({ manager }) => {
      const block = await getOwnBlock(manager, instructorId, id);
      return this.saveBlock(manager, restoreBlockOccurrence(block, date));
    });
  }

  deleteBlock(instructorId: string, id: string): Promise<void> {
    return this.changeDiary(instructorId, async ({ manager }) => {
      await manager.remove(await getOwnBlock(manager, instructorId, id));
    });
  }

  /** An id that no longer clashes is ignored. The result lists the clashes that remain. */
  cancelClashes(
    instructorId: string,
    id: string,
    { bookingIds, reason }: CancelClashesBody,
  ): Promise<SavedBlock> {
    return this.changeDiary(instructorId, async (transaction) => {
      const { manager, now } = transaction;
      const block = await getOwnBlock(manager, instructorId, id);
      const clashes = await this.listClashes(manager, block);
      await transaction.updateBookings(
        clashes.filter((booking) => bookingIds.includes(booking.id)),
        (aggregate) => cancelBlockClash(block, aggregate, { now, reason }),
      );
      return this.attachClashes(manager, block);
    });
  }

  /** Holds the booking lock, so a concurrent request is either refused or listed as a clash. */
  private changeDiary<Result>(
    instructorId: string,
    work: (transaction: BookingTransaction) => Promise<Result>,
  ): Promise<Result> {
    const scope = { instructorIds: [instructorId], actorId: instructorId };
    return this.runner.runTransaction(scope, (transaction) => {
      transaction.queueNotifications([{ userId: instructorId, event: 'account.updated' }]);
      return work(transaction);
    });
  }

  private async saveBlock(manager: EntityManager, block: BlockRecord): Promise<SavedBlock> {
    await manager.upsert(BlockEntity, { ...block }, ['id']);
    return this.attachClashes(manager, block);
  }

  private async attachClashes(manager: EntityManager, block: BlockRecord): Promise<SavedBlock> {
    const clashes = await this.listClashes(manager, block);
    return {
      ...toBlockView(block),
      clashes: clashes.map((booking) => toJoinedBookingView(booking, 'instructor')),
    };
  }

  private async listClashes(manager: EntityManager, block: BlockRecord): Promise<JoinedBooking[]> {
    const bookings = await this.database.runStatement(
      listOpenBookingsStatements.instructor,
      [block.instructorId],
      manager,
    );
    return listBlockClashes(block, bookings, this.clock.now());
  }
}

async function getOwnBlock(
  manager: EntityManager,
  instructorId: string,
  id: string,
): Promise<BlockEntity> {
  const block = await manager.findOneBy(BlockEntity, { id, instructorId });
  if (!block) throw createNotFoundRefusal('block');
  return block;
}
