import {
  availabilityBodySchema,
  createPriceSchema,
  phoneSchema,
  poundsInputSchema,
  updateInstructorBodySchema,
} from '@kerbside/core';
import { z } from 'zod';

// Every field may be blank, so that a half-filled step can be saved. What a finished step needs is
// decided by `listUnmetRequirements`.

const fields = updateInstructorBodySchema.required().shape;

function allowBlank<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

/** Converts typed pounds to the pence for `hours` hours. */
export function createPriceInputSchema(hours: number): z.ZodType<number | null, string> {
  const priceSchema: z.ZodType<number, number> = createPriceSchema(hours);
  return allowBlank(poundsInputSchema.pipe(priceSchema));
}

export const profileStepSchema = z
  .object({
    name: allowBlank(fields.name),
    phone: allowBlank(phoneSchema),
    type: fields.type.nullable(),
    sponsorSchool: allowBlank(updateInstructorBodySchema.shape.sponsorSchool.unwrap().unwrap()),
    gearbox: fields.gearbox.nullable(),
    car: fields.car,
    bio: fields.bio,
    photoUrl: fields.photoUrl,
  })
  .transform((draft) => (draft.type === 'PDI' ? draft : { ...draft, sponsorSchool: null }));

export const documentsStepSchema = z.object({
  badgeNumber: allowBlank(fields.badgeNumber),
  badgeExpiry: fields.badgeExpiry.nullable(),
  badgeImageUrl: fields.badgeImageUrl.nullable(),
});

export const areaStepSchema = z.object({
  basePostcode: allowBlank(fields.basePostcode),
  townId: fields.townId,
  radiusKm: fields.radiusKm,
});

/** The package fields are flat, because react-hook-form treats a numeric key as an array index. */
export const hoursStepSchema = z
  .object({
    rules: availabilityBodySchema.shape.rules,
    pricePerHourPence: createPriceInputSchema(1),
    package5: createPriceInputSchema(5),
    package10: createPriceInputSchema(10),
    package20: createPriceInputSchema(20),
  })
  .transform(({ rules, pricePerHourPence, ...packages }, context) => {
    const { package5, package10, package20 } = packages;
    const packagePrices =
      package5 && package10 && package20 ? { 5: package5, 10: package10, 20: package20 } : null;
    // The three prices are stored together, so once there is any price none may be blank.
    if (pricePerHourPence ?? package5 ?? package10 ?? package20) {
      for (const [name, pence] of Object.entries(packages)) {
        if (pence === null)
          context.addIssue({ code: 'custom', path: [name], message: 'Enter a price' });
      }
    }
    return { rules, pricePerHourPence, packagePrices };
  });

export type HoursStepValues = z.input<typeof hoursStepSchema>;
