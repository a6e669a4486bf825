import { randomUUID } from 'node:crypto';
import {
  buildProgressEntries,
  createNotFoundRefusal,
  DELETED_USER_NAMES,
  getDrivingTotals,
  getHoursLeft,
  includesSearchText,
  isBookingLive,
  STUDENT_PAGE_SIZE,
  toInstant,
  toIso,
  toIsoOrNull,
  type Progress,
  type Student,
  type StudentDetail,
} from '@kerbside/core';
import { findApprovedName, isStudent, listAcceptedBookings } from '../booking-records.ts';
import type { Handlers, UserContext } from '../handler-types.ts';
import { paginateItems } from '../paging.ts';
import type { Store } from '../store.ts';

function getProgress(store: Store, where: { learnerId: string; instructorId?: string }): Progress {
  return {
    entries: store.progressEntries.listRows(where).reverse(),
    lessons: listAcceptedBookings(store, where)
      .sort((left, right) => right.startAt - left.startAt)
      .map((booking) => ({
        ...booking,
        startAt: toIso(booking.startAt),
        instructorName:
          findApprovedName(store, booking.instructorId) ?? DELETED_USER_NAMES.instructor,
      })),
  };
}

function getStudentPair({ store, user }: UserContext, learnerId: string) {
  const pair = { learnerId, instructorId: user.id };
  if (!isStudent(store, pair)) throw createNotFoundRefusal('student');
  return pair;
}

function getStudent(context: UserContext, learnerId: string): StudentDetail {
  const { store, now } = context;
  const pair = getStudentPair(context, learnerId);
  const lessons = listAcceptedBookings(store, pair).sort(
    (left, right) => left.startAt - right.startAt,
  );
  const balances = store.packages.listRows({ ...pair, status: 'active' }).map(getHoursLeft);
  return {
    ...getProgress(store, pair),
    id: learnerId,
    name: store.users.findRow({ id: learnerId })?.name ?? DELETED_USER_NAMES.learner,
    nextLessonAt: toIsoOrNull(
      lessons.find((lesson) => isBookingLive(lesson, now))?.startAt ?? null,
    ),
    lastLessonAt: toIsoOrNull(
      lessons.findLast(({ status }) => status === 'completed')?.startAt ?? null,
    ),
    hoursDriven: getDrivingTotals(lessons).hoursDriven,
    packageHoursLeft: balances.length > 0 ? balances.reduce((total, hours) => total + hours) : null,
  };
}

function getStudentSortKey({ nextLessonAt, lastLessonAt }: Student): number[] {
  return nextLessonAt ? [0, toInstant(nextLessonAt)] : [1, -toInstant(lastLessonAt ?? 0)];
}

export const progressHandlers = {
  getProgress: ({ store, user }) => getProgress(store, { learnerId: user.id }),

  listStudents(context) {
    const { store, user, query } = context;
    const lessons = listAcceptedBookings(store, { instructorId: user.id });
    const students = [...new Set(lessons.map(({ learnerId }) => learnerId))]
      .map((learnerId) => getStudent(context, learnerId))
      .filter(({ name }) => includesSearchText(name, query.q ?? ''));
    return paginateItems(students, { ...query, pageSize: STUDENT_PAGE_SIZE }, getStudentSortKey);
  },

  getStudent: (context) => getStudent(context, context.params.id),

  recordProgress(context) {
    const { store, events, now, params, body } = context;
    const pair = getStudentPair(context, params.id);
    const entries = buildProgressEntries(body, {
      ...pair,
      isLearnerDeleted: store.users.findRow(params) === null,
      booking: store.bookings.findRow({ id: body.bookingId }),
    });
    for (const entry of entries)
      store.progressEntries.saveRow({ ...entry, id: randomUUID(), createdAt: toIso(now) });
    events.publishAccountUpdate(pair.learnerId, pair.instructorId);
    return getStudent(context, params.id);
  },
} satisfies Partial<Handlers>;
