import { createNotFoundRefusal } from '../api/request-checks.ts';
import type { CreateBookingBody } from '../api/schemas/bookings.ts';
import type { Place } from '../api/schemas/places.ts';
import { getDistanceKm, roundDistanceKm, type Coordinates } from '../geo/distance.ts';
import {
  isBookable,
  type Gearbox,
  type LessonGearbox,
  type VerifyStatus,
} from '../instructors/instructor.ts';
import { formatPrice } from '../money/format-money.ts';
import { getLessonPrice, getPackageShare, type PackagePrices } from '../money/prices.ts';
import { deductPackageHours, type PackageRecord } from '../packages/package.ts';
import { Refusal } from '../refusal.ts';
import type { Schedule } from '../slots/free-slots.ts';
import { toInstant, type Instant } from '../time/instant.ts';
import { CLEARED_MOVE, type BookingRecord } from './booking.ts';
import { getRespondBy } from './deadlines.ts';
import { assertWithinRequestLimits, type RequestUsage } from './request-limits.ts';
import { assertSlotFree } from './slot-checks.ts';

import type { BookingOutcome } from './transitions.ts';

export const INSTRUCTOR_UNAVAILABLE_MESSAGE = 'This instructor is not taking bookings';

export interface InstructorPrices {
  pricePerHourPence: number;
  packagePrices: PackagePrices;
}

export interface RequestContext {
  now: Instant;
  createId: () => string;
  learnerId: string;
  /** `lat` and `lng` are the public, rounded position. */
  instructor: InstructorPrices & Coordinates & { verifyStatus: VerifyStatus; gearbox: Gearbox };
  /** The rows with the body's `placeId` and `packageId`, whoever owns them. */
  place: Pick<Place, 'learnerId' | 'label' | 'address' | 'postcode' | 'lat' | 'lng'> | null;
  lessonPackage: PackageRecord | null;
  schedule: Schedule;
  usage: RequestUsage;
}

/** Returns the total that the Booking screen shows and sends as `expectedPricePence`. */
export function getRequestTotal(
  prices: InstructorPrices,
  choice: Pick<CreateBookingBody, 'durationMin' | 'packageHours' | 'packageId'>,
): number {
  if (choice.packageId) return 0;
  if (choice.packageHours) return prices.packagePrices[choice.packageHours];
  return getLessonPrice(prices.pricePerHourPence, choice.durationMin);
}

export function formatPriceChange(totalPence: number): string {
  return `The price has changed to ${formatPrice(totalPence)}`;
}

export function assertLearnerNamed(name: string | null): void {
  if (name === null)
    throw new Refusal('invalid_state', 'Add your name before you request a lesson');
}

/** For an idempotency key that is reused with a different body. */
export function createIdempotencyRefusal(): Refusal {
  return new Refusal('idempotency_conflict', 'This request was already sent with other details');
}

function resolvePackage(body: CreateBookingBody, context: RequestContext): PackageRecord | null {
  const { learnerId, lessonPackage } = context;
  if (body.packageHours) {
    return {
      id: context.createId(),
      learnerId,
      instructorId: body.instructorId,
      hours: body.packageHours,
      pricePence: context.instructor.packagePrices[body.packageHours],
      hoursUsed: body.durationMin / 60,
      status: 'requested',
      createdAt: context.now,
    };
  }
  if (!body.packageId) return null;
  if (lessonPackage?.learnerId !== learnerId || lessonPackage.instructorId !== body.instructorId) {
    throw createNotFoundRefusal('package', 'packageId');
  }
  return deductPackageHours(lessonPackage, body.durationMin);
}

function resolveGearbox(offered: Gearbox, requested?: LessonGearbox): LessonGearbox | null {
  if (offered === 'both') return requested ?? null;
  if (requested && requested !== offered) {
    throw new Refusal('invalid_input', 'This instructor does not offer that gearbox', 'gearbox');
  }
  return offered;
}

/** Builds a new `requested` booking and its package. Throws a `Refusal` if a rule forbids it. */
export function createBookingRequest(
  body: CreateBookingBody,
  context: RequestContext,
): BookingOutcome {
  const { now, learnerId, instructor, place, schedule } = context;
  const { durationMin } = body;
  const startAt = toInstant(body.startAt);

  const { verifyStatus } = instructor;
  const { badgeExpiry, rules } = schedule;
  if (!isBookable({ verifyStatus, badgeExpiry, ruleCount: rules.length }, now)) {
    throw new Refusal('instructor_unavailable', INSTRUCTOR_UNAVAILABLE_MESSAGE);
  }
  if (place?.learnerId !== learnerId) {
    throw new Refusal('not_found', 'Choose one of your pickup places', 'placeId');
  }
  const lessonPackage = resolvePackage(body, context);
  assertSlotFree({ schedule, actor: 'learner', now, startAt, durationMin });
  const totalPence = getRequestTotal(instructor, body);
  if (totalPence !== body.expectedPricePence) {
    throw new Refusal('price_changed', formatPriceChange(totalPence), 'expectedPricePence');
  }
  assertWithinRequestLimits(context.usage);

  const booking: BookingRecord = {
    id: context.createId(),
    learnerId,
    instructorId: body.instructorId,
    status: 'requested',
    startAt,
    durationMin,
    respondBy: getRespondBy(now, startAt),
    packageId: lessonPackage?.id ?? null,
    startsPackage: body.packageHours !== undefined,
    pricePence: lessonPackage ? 0 : totalPence,
    valuePence: lessonPackage ? getPackageShare(lessonPackage, durationMin) : totalPence,
    note: body.note || null,
    gearbox: resolveGearbox(instructor.gearbox, body.gearbox),
    placeId: body.placeId,
    pickupLabel: place.label,
    pickupAddress: place.address,
    pickupPostcode: place.postcode,
    pickupDistanceKm: roundDistanceKm(getDistanceKm(instructor, place)),
    suggestedStartAt: null,
    ...CLEARED_MOVE,
    declineReason: null,
    cancelReason: null,
    cancelledLate: false,
    acceptedAt: null,
    closedAt: null,
    closedBy: null,
    calendarSequence: 0,
    createdAt: now,
  };
  return { booking, lessonPackage, notification: 'requested', recipients: ['instructor'] };
}
