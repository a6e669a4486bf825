import {
  applyBookingCommand,
  createBookingRequest,
  getRequestTotal,
  listFreeSlots,
  listHolds,
  toIso,
  toPublicCoordinates,
  type BookingCommand,
  type BookingOutcome,
  type BookingRecord,
  type CreateBookingBody,
  type Instant,
  type PackageRecord,
  type RequestUsage,
  type Schedule,
  type SlotOptions,
  type TimeRange,
} from '@kerbside/core';
import type { DemoInstructor, DemoLearner, DemoPlace } from './people.ts';
import { createId } from './random.ts';

interface Parties {
  learner: DemoLearner;
  instructor: DemoInstructor;
}

export interface DemoBooking extends Parties {
  record: BookingRecord;
}

export interface LessonChoice
  extends Parties, Pick<CreateBookingBody, 'durationMin' | 'packageHours' | 'packageId' | 'note'> {
  place?: DemoPlace;
}

const NO_OPEN_REQUESTS: RequestUsage = {
  isReturningLearner: false,
  isEmailConfirmed: true,
  pairCount: 0,
  newInstructorCount: 0,
  unconfirmedLearnerCount: 0,
};

/** Holds the demo's bookings in memory. Every change goes through the rules in core. */
export class BookingStore {
  readonly bookings: DemoBooking[] = [];
  readonly packages = new Map<string, PackageRecord>();

  listSlots(parties: Parties, options: SlotOptions): Instant[] {
    return listFreeSlots(this.buildSchedule(parties), options);
  }

  requestLesson(choice: LessonChoice, startAt: Instant, now: Instant): DemoBooking {
    const { learner, instructor, place = learner.defaultPlace, ...fields } = choice;
    const body: CreateBookingBody = {
      ...fields,
      instructorId: instructor.id,
      placeId: place.id,
      startAt: toIso(startAt),
      expectedPricePence: getRequestTotal(instructor, choice),
    };
    const outcome = createBookingRequest(body, {
      now,
      createId,
      learnerId: learner.id,
      instructor: { ...instructor, ...toPublicCoordinates(instructor.base) },
      place,
      lessonPackage: this.findPackage(choice.packageId),
      schedule: this.buildSchedule(choice),
      usage: NO_OPEN_REQUESTS,
    });
    const booking = { learner, instructor, record: outcome.booking };
    this.bookings.push(booking);
    this.savePackage(outcome);
    return booking;
  }

  applyCommand(booking: DemoBooking, command: Omit<BookingCommand, 'schedule'>): void {
    const outcome = applyBookingCommand(
      { booking: booking.record, lessonPackage: this.findPackage(booking.record.packageId) },
      { ...command, schedule: this.buildSchedule(booking, booking) },
    );
    booking.record = outcome.booking;
    this.savePackage(outcome);
  }

  private findPackage(packageId?: string | null): PackageRecord | null {
    return this.packages.get(packageId ?? '') ?? null;
  }

  private savePackage({ lessonPackage }: BookingOutcome): void {
    if (lessonPackage) this.packages.set(lessonPackage.id, lessonPackage);
  }

  private buildSchedule({ learner, instructor }: Parties, excluded?: DemoBooking): Schedule {
    const listHeldRanges = (isIncluded: (booking: DemoBooking) => boolean): TimeRange[] =>
      this.bookings
        .filter((booking) => booking !== excluded && isIncluded(booking))
        .flatMap(({ record }) => listHolds(record));
    return {
      rules: instructor.rules,
      blocks: instructor.blocks,
      badgeExpiry: instructor.badgeExpiry,
      instructorLessons: listHeldRanges((booking) => booking.instructor === instructor),
      learnerLessons: listHeldRanges((booking) => booking.learner === learner),
    };
  }
}
