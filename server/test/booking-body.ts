import { getLessonPrice, type CreateBookingBody } from '@kerbside/core';

/** The default price of a test instructor. */
const HOURLY_PRICE_PENCE = 4000;

/** Returns a request for one hour at the learner's own place, with the price that `fields` imply. */
export function createBookingBody(
  learner: { placeId: string },
  instructor: { id: string },
  fields: Partial<CreateBookingBody> & Pick<CreateBookingBody, 'startAt'>,
): CreateBookingBody {
  const { durationMin = 60, packageId } = fields;
  return {
    instructorId: instructor.id,
    placeId: learner.placeId,
    durationMin,
    expectedPricePence: packageId ? 0 : getLessonPrice(HOURLY_PRICE_PENCE, durationMin),
    ...fields,
  };
}
