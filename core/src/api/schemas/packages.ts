import { z } from 'zod';
import { PACKAGE_STATUSES } from '../../packages/package.ts';
import { idSchema, instantSchema, packageHoursSchema } from './fields.ts';

export const packageSchema = z.object({
  id: z.string(),
  learnerId: z.string(),
  learnerName: z.string(),
  instructorId: z.string(),
  instructorName: z.string(),
  hours: packageHoursSchema,
  pricePence: z.number(),
  hoursUsed: z.number(),
  /** The part of `hoursUsed` that belongs to live lessons; the rest has been taken or forfeited. */
  hoursBooked: z.number(),
  status: z.enum(PACKAGE_STATUSES),
  /** Distinguishes a closed package from a withdrawn or expired request; both are `cancelled`. */
  wasAccepted: z.boolean(),
  createdAt: instantSchema,
});
export type LessonPackage = z.infer<typeof packageSchema>;

/** `learnerId` limits an instructor's list to one student. */
export const packagesQuerySchema = z.object({ learnerId: idSchema.optional() });
