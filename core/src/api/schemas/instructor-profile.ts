import { z } from 'zod';
import { GEARBOXES, INSTRUCTOR_TYPES, VERIFY_STATUSES } from '../../instructors/instructor.ts';
import { LIMITS } from '../../limits.ts';
import { formatShortPrice } from '../../money/format-money.ts';
import {
  createTextSchema,
  dateInputSchema,
  dateSchema,
  nameSchema,
  postcodeSchema,
} from './fields.ts';
import { townIdSchema } from './places.ts';

const TIME_MESSAGE = 'Enter a time, like 09:30';
const BADGE_NUMBER_MESSAGE = 'Enter the 1 to 7 digits on your badge';
const RADIUS_MESSAGE = `Choose ${LIMITS.minRadiusKm} to ${LIMITS.maxRadiusKm} km`;

const timeOfDaySchema = z
  .string(TIME_MESSAGE)
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, TIME_MESSAGE);

export const availabilityRuleSchema = z.object({
  weekday: z.number(),
  start: z.string(),
  end: z.string(),
});

export const availabilityBodySchema = z.object({
  rules: z
    .array(
      z
        .object({
          weekday: z.int('Choose a day of the week').min(0).max(6),
          start: timeOfDaySchema,
          end: timeOfDaySchema,
        })
        .refine(({ start, end }) => start < end, {
          path: ['end'],
          error: 'End after the start time',
        }),
    )
    .max(LIMITS.availabilityRuleCount, `Use at most ${LIMITS.availabilityRuleCount} time ranges`),
});

/** The price in pence of `hours` hours, within the hourly limits. */
export function createPriceSchema(hours: number): z.ZodInt {
  const minPence = LIMITS.minPricePerHourPence * hours;
  const maxPence = LIMITS.maxPricePerHourPence * hours;
  const message = `Enter a price from ${formatShortPrice(minPence)} to ${formatShortPrice(maxPence)}`;
  return z.int(message).min(minPence, message).max(maxPence, message);
}

export const packagePricesSchema = z.object({ 5: z.number(), 10: z.number(), 20: z.number() });

export const updateInstructorBodySchema = z
  .object({
    name: nameSchema,
    type: z.enum(INSTRUCTOR_TYPES, 'Choose ADI or PDI'),
    sponsorSchool: createTextSchema(LIMITS.nameLength).nullable(),
    gearbox: z.enum(GEARBOXES, 'Choose a gearbox'),
    car: createTextSchema(LIMITS.carLength),
    bio: createTextSchema(LIMITS.bioLength),
    photoUrl: createTextSchema(200, 'Add a photo').nullable(),
    badgeNumber: z
      .string(BADGE_NUMBER_MESSAGE)
      .overwrite((text) => text.replace(/\s/g, ''))
      .regex(/^\d{1,7}$/, BADGE_NUMBER_MESSAGE),
    badgeExpiry: dateInputSchema,
    badgeImageUrl: createTextSchema(200, 'Add a photo of your badge'),
    basePostcode: postcodeSchema,
    townId: townIdSchema.nullable(),
    radiusKm: z
      .int(RADIUS_MESSAGE)
      .min(LIMITS.minRadiusKm, RADIUS_MESSAGE)
      .max(LIMITS.maxRadiusKm, RADIUS_MESSAGE),
    pricePerHourPence: createPriceSchema(1),
    packagePrices: z.object({
      5: createPriceSchema(5),
      10: createPriceSchema(10),
      20: createPriceSchema(20),
    }),
  })
  .partial();

/** The instructor's own view. Name, type, school and badge fields are a draft until approved. */
export const instructorProfileSchema = z.object({
  userId: z.string(),
  name: z.string().nullable(),
  type: z.enum(INSTRUCTOR_TYPES).nullable(),
  sponsorSchool: z.string().nullable(),
  gearbox: z.enum(GEARBOXES).nullable(),
  car: z.string(),
  bio: z.string(),
  photoUrl: z.string().nullable(),
  badgeNumber: z.string().nullable(),
  badgeExpiry: dateSchema.nullable(),
  badgeImageUrl: z.string().nullable(),
  verifyStatus: z.enum(VERIFY_STATUSES),
  rejectReason: z.string().nullable(),
  /** The expiry date of the approved submission. */
  approvedBadgeExpiry: dateSchema.nullable(),
  /** The state of a newer submission while an approved one is in force. */
  renewalStatus: z.enum(['pending_review', 'rejected']).nullable(),
  /** True when the reviewed fields differ from the latest submission. */
  hasUnsubmittedChanges: z.boolean(),
  basePostcode: z.string().nullable(),
  townId: z.string().nullable(),
  town: z.string().nullable(),
  baseLat: z.number().nullable(),
  baseLng: z.number().nullable(),
  radiusKm: z.number().nullable(),
  pricePerHourPence: z.number().nullable(),
  packagePrices: packagePricesSchema.nullable(),
  rules: z.array(availabilityRuleSchema),
  ratingAvg: z.number(),
  reviewCount: z.number(),
});
export type InstructorProfile = z.infer<typeof instructorProfileSchema>;
