import { z } from 'zod';
import { GEARBOXES, INSTRUCTOR_TYPES, LESSON_GEARBOXES } from '../../instructors/instructor.ts';
import { BOOKING_HORIZON_DAYS } from '../../slots/free-slots.ts';
import { cursorQuerySchema, durationSchema, idSchema, instantSchema } from './fields.ts';
import { packagePricesSchema } from './instructor-profile.ts';

/** The initial search radius, followed by each step of "Widen search". */
export const SEARCH_RADII_KM = [5, 10, 20, 40, 80] as const;

export const SEARCH_SORTS = ['distance', 'price', 'rating'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

function createNumberParamSchema(
  name: string,
  min: number,
  max: number,
): z.ZodCoercedNumber<number> {
  const message = `${name} must be from ${min} to ${max}`;
  return z.coerce.number<number>(message).min(min, message).max(max, message);
}

export const searchQuerySchema = cursorQuerySchema.extend({
  lat: createNumberParamSchema('Latitude', -90, 90),
  lng: createNumberParamSchema('Longitude', -180, 180),
  radiusKm: createNumberParamSchema('Radius in km', 1, Math.max(...SEARCH_RADII_KM)).default(
    SEARCH_RADII_KM[0],
  ),
  gearbox: z.enum(LESSON_GEARBOXES, 'Choose manual or auto').optional(),
  type: z.enum(INSTRUCTOR_TYPES, 'Choose ADI or PDI').optional(),
  minRating: createNumberParamSchema('Rating', 1, 5).optional(),
  availableThisWeek: z.union([z.boolean(), z.stringbool()], 'Choose true or false').optional(),
  sort: z.enum(SEARCH_SORTS, 'Sort by distance, price or rating').default('distance'),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

const instructorSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
  type: z.enum(INSTRUCTOR_TYPES),
  sponsorSchool: z.string().nullable(),
  gearbox: z.enum(GEARBOXES),
  /** 0 when `reviewCount` is 0. */
  ratingAvg: z.number(),
  reviewCount: z.number(),
  pricePerHourPence: z.number(),
  town: z.string(),
  /** The base position rounded to about 1 km. */
  lat: z.number(),
  lng: z.number(),
});
export type InstructorSummary = z.infer<typeof instructorSummarySchema>;

export const searchResultSchema = instructorSummarySchema.extend({
  distanceKm: z.number(),
  /** False when the search position is outside the instructor's own service radius. */
  coversPickup: z.boolean(),
  /** The first free one-hour slot. */
  nextFreeAt: instantSchema.nullable(),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const publicInstructorSchema = instructorSummarySchema.extend({
  bio: z.string(),
  car: z.string(),
  radiusKm: z.number(),
  packagePrices: packagePricesSchema,
  /** Five review counts; index 0 is one star. */
  starCounts: z.array(z.number()),
});
export type PublicInstructor = z.infer<typeof publicInstructorSchema>;

export const slotsQuerySchema = z.object({
  durationMin: z.coerce.number<number>().pipe(durationSchema).default(60),
  days: createNumberParamSchema('Days', 1, BOOKING_HORIZON_DAYS).int().default(14),
  /** Ignores this booking's own holds, for a party who is choosing another time. */
  forBookingId: idSchema.optional(),
});

export const slotsSchema = z.object({ starts: z.array(instantSchema) });
