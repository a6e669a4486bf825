import {
  addDays,
  DAY_MS,
  getLondonInstant,
  HOUR_MS,
  parseTimeOfDay,
  toIso,
  toLondonDate,
  type Instant,
} from '@kerbside/core';
import type { BookingStore, DemoBooking, LessonChoice } from './booking-store.ts';

/** Books lessons at times relative to `now`, by replaying each request and response in the past. */
export class Scheduler {
  constructor(
    readonly store: BookingStore,
    readonly now: Instant,
  ) {}

  /** Returns the London `time` ('HH:mm') on the day `dayOffset` days from today. */
  getInstant(dayOffset: number, time = '00:00'): Instant {
    return getLondonInstant(addDays(toLondonDate(this.now), dayOffset), parseTimeOfDay(time));
  }

  /** Returns the first free start at or after `earliestStart`. */
  findStart(choice: LessonChoice, earliestStart: Instant): Instant {
    const options = {
      now: this.getRequestTime(earliestStart),
      durationMin: choice.durationMin,
      earliestStart,
      limit: 1,
    };
    const [startAt] = this.store.listSlots(choice, options);
    if (startAt === undefined) {
      throw new Error(`${choice.instructor.name} has no slot after ${toIso(earliestStart)}`);
    }
    return startAt;
  }

  /** Adds a request that was sent `ageHours` ago. */
  addRequest(choice: LessonChoice, earliestStart: Instant, ageHours: number): DemoBooking {
    const requestedAt = this.now - Math.round(ageHours * HOUR_MS);
    return this.store.requestLesson(choice, this.findStart(choice, earliestStart), requestedAt);
  }

  /** Adds an accepted lesson at the first free start at or after `earliestStart`. */
  addLesson(choice: LessonChoice, earliestStart: Instant): DemoBooking {
    const requestedAt = this.getRequestTime(earliestStart);
    const booking = this.store.requestLesson(
      choice,
      this.findStart(choice, earliestStart),
      requestedAt,
    );
    this.store.applyCommand(booking, {
      action: 'accept',
      actor: 'instructor',
      now: requestedAt + HOUR_MS,
    });
    return booking;
  }

  /** Like `addLesson`, but adds nothing if the rest of that day has no free start. */
  addLessonIfFree(choice: LessonChoice, earliestStart: Instant): void {
    const startAt = this.findStart(choice, earliestStart);
    if (toLondonDate(startAt) === toLondonDate(earliestStart)) this.addLesson(choice, startAt);
  }

  private getRequestTime(startAt: Instant): Instant {
    return Math.min(startAt, this.now) - 4 * DAY_MS;
  }
}
