import { randomUUID } from 'node:crypto';
import {
  buildDashboard,
  buildDiaryWeek,
  cancelBlockClash,
  getWeekStart,
  listBlockClashes,
  restoreBlockOccurrence,
  skipBlockOccurrence,
  toBlockRecord,
  toBlockView,
  toLondonDate,
  type BlockRecord,
  type BookingRecord,
  type SavedBlock,
} from '@kerbside/core';
import {
  commitOutcome,
  getAggregate,
  getBookingView,
  getRelations,
  isStudent,
} from '../booking-records.ts';
import type { Handlers, UserContext } from '../handler-types.ts';

const compareStarts = (left: { startAt: number }, right: { startAt: number }) =>
  left.startAt - right.startAt;

function listOwnBookings({ store, user }: UserContext): BookingRecord[] {
  return store.bookings.listRows({ instructorId: user.id }).sort(compareStarts);
}

function getOwnBlock({
  store,
  user,
  params,
}: UserContext & { params: { id: string } }): BlockRecord {
  return store.blocks.getRow({ id: params.id, instructorId: user.id });
}

function listClashes(context: UserContext, block: BlockRecord): BookingRecord[] {
  return listBlockClashes(block, listOwnBookings(context), context.now);
}

function toSavedBlock(context: UserContext, block: BlockRecord): SavedBlock {
  const clashes = listClashes(context, block).map((booking) => getBookingView(context, booking));
  return { ...toBlockView(block), clashes };
}

function saveBlock(context: UserContext, block: BlockRecord): SavedBlock {
  context.store.blocks.saveRow(block);
  context.events.publishAccountUpdate(context.user.id);
  return toSavedBlock(context, block);
}

export const diaryHandlers = {
  getDashboard(context) {
    const bookings = listOwnBookings(context);
    const sources = bookings.map((booking) => ({
      ...booking,
      ...getRelations(context.store, booking),
      isReturningLearner: isStudent(context.store, booking),
      nearbyLessons: bookings.filter(
        ({ id, status }) => status === 'accepted' && id !== booking.id,
      ),
    }));
    return buildDashboard(sources, context.now);
  },

  getDiary(context) {
    const { store, now, user, query } = context;
    const source = {
      rules: store.profiles.getRow({ id: user.id }).rules,
      blocks: store.blocks.listRows({ instructorId: user.id }).sort(compareStarts),
      bookings: listOwnBookings(context).map((booking) => ({
        ...booking,
        learnerName: getRelations(store, booking).learner.name,
      })),
    };
    return buildDiaryWeek(source, getWeekStart(query.weekStart ?? toLondonDate(now)), now);
  },

  createBlock(context) {
    const block = { ...context.body, id: randomUUID(), instructorId: context.user.id };
    return saveBlock(context, toBlockRecord({ ...block, skippedDates: [] }));
  },

  getBlock: (context) => toSavedBlock(context, getOwnBlock(context)),

  updateBlock: (context) =>
    saveBlock(context, toBlockRecord({ ...getOwnBlock(context), ...context.body })),

  skipBlockOccurrence: (context) =>
    saveBlock(context, skipBlockOccurrence(getOwnBlock(context), context.body.date)),

  restoreBlockOccurrence: (context) =>
    saveBlock(context, restoreBlockOccurrence(getOwnBlock(context), context.body.date)),

  deleteBlock(context) {
    context.store.blocks.deleteRows({ id: getOwnBlock(context).id });
    context.events.publishAccountUpdate(context.user.id);
  },

  cancelBlockClashes(context) {
    const { store, now, body } = context;
    const block = getOwnBlock(context);
    for (const booking of listClashes(context, block)) {
      if (!body.bookingIds.includes(booking.id)) continue;
      const aggregate = getAggregate(store, booking);
      commitOutcome(context, cancelBlockClash(block, aggregate, { now, reason: body.reason }));
    }
    return saveBlock(context, block);
  },
} satisfies Partial<Handlers>;
