import { z } from 'zod';
import { LIMITS } from '../../limits.ts';
import { createTextSchema, postcodeSchema } from './fields.ts';

/** Positions a postcode whose outcode is not in the table; ignored for any other postcode. */
export const townIdSchema = createTextSchema(100, 'Choose your nearest town');

export const townSchema = z.object({
  townId: z.string(),
  name: z.string(),
  region: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Town = z.infer<typeof townSchema>;

export const townQuerySchema = z.object({ q: createTextSchema(LIMITS.nameLength, 'Enter a town') });

export const postcodeParamsSchema = z.object({ postcode: postcodeSchema });

export const postcodeLocationSchema = z.object({
  postcode: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** True when the position is the centre of the outcode or of a town. */
  approximate: z.boolean(),
  /** The name of the nearest town. */
  town: z.string(),
});
export type PostcodeLocation = z.infer<typeof postcodeLocationSchema>;

export const placeSchema = postcodeLocationSchema.extend({
  id: z.string(),
  learnerId: z.string(),
  label: z.string(),
  address: z.string(),
  townId: z.string().nullable(),
  isDefault: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

export const placeBodySchema = z.object({
  label: createTextSchema(LIMITS.placeLabelLength, 'Name this place'),
  address: createTextSchema(LIMITS.addressLength, 'Enter the address'),
  postcode: postcodeSchema,
  townId: townIdSchema.nullish(),
  isDefault: z.boolean().optional(),
});
