import { z } from 'zod';
import { BOOKING_STATUSES, DECLINE_REASONS } from '../../bookings/booking.ts';
import { LESSON_GEARBOXES } from '../../instructors/instructor.ts';
import { LIMITS } from '../../limits.ts';
import { ROLES } from '../../roles.ts';
import {
  createTextSchema,
  durationSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  packageHoursSchema,
} from './fields.ts';

const partySchema = z.object({
  name: z.string(),
  isDeleted: z.boolean(),
  /** Set only while the booking is accepted. */
  phone: z.string().nullable(),
});

export const bookingSchema = z.object({
  id: z.string(),
  learnerId: z.string(),
  instructorId: z.string(),
  packageId: z.string().nullable(),
  placeId: z.string().nullable(),
  status: z.enum(BOOKING_STATUSES),
  startAt: instantSchema,
  durationMin: durationSchema,
  pricePence: z.number(),
  valuePence: z.number(),
  respondBy: instantSchema,
  suggestedStartAt: instantSchema.nullable(),
  moveStartAt: instantSchema.nullable(),
  moveRequestedBy: z.enum(ROLES).nullable(),
  moveRespondBy: instantSchema.nullable(),
  note: z.string().nullable(),
  gearbox: z.enum(LESSON_GEARBOXES).nullable(),
  declineReason: z.string().nullable(),
  cancelReason: z.string().nullable(),
  cancelledLate: z.boolean(),
  closedAt: instantSchema.nullable(),
  closedBy: z.enum(ROLES).nullable(),
  createdAt: instantSchema,
  /** Null after account deletion. The instructor gets the nullable fields only while accepted. */
  pickup: z
    .object({
      outcode: z.string(),
      distanceKm: z.number(),
      label: z.string().nullable(),
      address: z.string().nullable(),
      postcode: z.string().nullable(),
    })
    .nullable(),
  learner: partySchema.extend({ hasProvisionalLicence: z.boolean().nullable() }),
  instructor: partySchema.extend({ photoUrl: z.string().nullable() }),
  package: z
    .object({ hours: packageHoursSchema, pricePence: z.number(), isFirstLesson: z.boolean() })
    .nullable(),
  reviewStars: z.number().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

export const createBookingBodySchema = z
  .object({
    instructorId: idSchema,
    placeId: idSchema,
    startAt: instantInputSchema,
    durationMin: durationSchema,
    expectedPricePence: z.int('The total must be whole pence').min(0),
    /** Requests a new package together with this lesson. */
    packageHours: packageHoursSchema.optional(),
    /** Deducts this lesson from an active package. */
    packageId: idSchema.optional(),
    gearbox: z.enum(LESSON_GEARBOXES, 'Choose manual or auto').optional(),
    note: createTextSchema(LIMITS.requestNoteLength).optional(),
  })
  .refine(({ packageHours, packageId }) => !(packageHours && packageId), {
    path: ['packageId'],
    error: 'Choose a new package or your current one, not both',
  });
export type CreateBookingBody = z.infer<typeof createBookingBodySchema>;

export const declineBodySchema = z
  .object({
    reason: z.enum(DECLINE_REASONS, 'Choose a reason'),
    text: createTextSchema(LIMITS.reasonLength).optional(),
  })
  .refine(
    ({ reason, text = '' }) =>
      reason !== 'other' || [...text].length >= LIMITS.otherReasonMinLength,
    {
      path: ['text'],
      error: `Write at least ${LIMITS.otherReasonMinLength} characters`,
    },
  );

export const newTimeBodySchema = z.object({ startAt: instantInputSchema });

/** `startAt` is the new time that the user saw. The call is refused if the open move has another. */
export const acceptMoveBodySchema = newTimeBodySchema.partial();

/** An instructor's cancellation reason. */
export const requiredReasonSchema = createTextSchema(LIMITS.reasonLength, 'Give a reason');

export const cancelBodySchema = z.object({
  reason: createTextSchema(LIMITS.reasonLength).optional(),
});
