import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { fix, toNormalised } from 'postcode';
import { z } from 'zod';
import { LIMITS } from '../../limits.ts';
import { parsePounds } from '../../money/format-money.ts';
import { LESSON_DURATIONS, PACKAGE_HOURS } from '../../money/prices.ts';

/** Control characters other than tab and line breaks, and unpaired surrogates. */
const UNSUPPORTED_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/u;
const SUPPORTED_YEARS = /^20\d\d-/;
const YEAR_MESSAGE = 'Choose a date between 2000 and 2099';

/**
 * Trimmed free text, with runs of spaces and of blank lines collapsed.
 * It may be empty unless `requiredMessage` is given.
 */
export function createTextSchema(maxLength: number, requiredMessage?: string): z.ZodString {
  return z
    .string(requiredMessage ?? 'Enter some text')
    .trim()
    .overwrite((text) => text.replace(/[^\S\r\n]+/g, ' ').replace(/\n\s*\n/g, '\n\n'))
    .min(requiredMessage ? 1 : 0, requiredMessage)
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSUPPORTED_CHARACTERS.test(text), 'Remove the hidden characters');
}

/** Text that `parse` normalises. A null result is refused with `message`. */
function createParsedSchema<Output>(
  parse: (text: string) => Output | null,
  message: string,
): z.ZodType<Output, string> {
  return z
    .string(message)
    .max(40, message)
    .transform((text, context) => {
      const value = parse(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

function parsePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'GB');
  return phone?.isPossible() ? phone.number : null;
}

export const idSchema = z.uuid('We could not find that').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const nameSchema = createTextSchema(LIMITS.nameLength, 'Enter your name');

export const emailSchema = z
  .string('Enter your email')
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email')
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter a valid email, like name@example.com'));

export const passwordSchema = z
  .string('Enter a password')
  .min(LIMITS.passwordMinLength, `Password under ${LIMITS.passwordMinLength} characters`)
  .max(LIMITS.passwordMaxLength, `Password over ${LIMITS.passwordMaxLength} characters`);

/** Outputs E.164. */
export const phoneSchema = createParsedSchema(
  parsePhone,
  'Enter a phone number, like 07700 900123',
);

/** Outputs the form 'LS6 3HN'. `fix` also corrects O for 0 and I for 1. */
export const postcodeSchema = createParsedSchema(
  (text) => toNormalised(fix(text.replace(/[\s.,-]/g, ''))),
  'Enter a full postcode, like LS6 3HN',
);

/** For forms: converts typed pounds to pence. */
export const poundsInputSchema = createParsedSchema(parsePounds, 'Enter a price, like 40 or 37.50');

export const instantInputSchema = z.iso
  .datetime({ offset: true, error: 'Choose a valid date and time' })
  .regex(SUPPORTED_YEARS, YEAR_MESSAGE);

export const dateInputSchema = z.iso
  .date('Choose a valid date')
  .regex(SUPPORTED_YEARS, YEAR_MESSAGE);

export const durationSchema = z.literal(LESSON_DURATIONS, 'Choose 1, 1½ or 2 hours');
export const packageHoursSchema = z.literal(PACKAGE_HOURS, 'Choose 5, 10 or 20 hours');

// The server generates these values, so responses skip the cost of pattern matching.
export const instantSchema = z.string().meta({ format: 'date-time' });
export const dateSchema = z.string().meta({ format: 'date' });

export const cursorQuerySchema = z.object({ cursor: createTextSchema(300).optional() });

/** The response of every list route. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The body of every 4xx and 5xx response. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
