import { z } from 'zod';
import { LIMITS } from '../../limits.ts';
import { ROLES } from '../../roles.ts';
import {
  createTextSchema,
  emailSchema,
  instantSchema,
  nameSchema,
  passwordSchema,
  phoneSchema,
} from './fields.ts';
import { placeSchema } from './places.ts';

const roleSchema = z.enum(ROLES, 'Choose Learner or Instructor');

const existingPasswordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(LIMITS.passwordMaxLength, `Password over ${LIMITS.passwordMaxLength} characters`);

const CODE_MESSAGE = `Enter the ${LIMITS.codeLength}-digit code`;
const codeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(LIMITS.codeLength, CODE_MESSAGE)
  .regex(/^\d+$/, CODE_MESSAGE);

export const userSchema = z.object({
  id: z.string(),
  role: roleSchema,
  email: z.string(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  hasProvisionalLicence: z.boolean().nullable(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  /** Emails about requests, responses, moves and cancellations. */
  bookingEmailsEnabled: z.boolean(),
  /** Emails before a request expires and before free cancellation ends. */
  reminderEmailsEnabled: z.boolean(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** As `listPlaces` returns them, so that the first search need not wait for that call. */
  places: z.array(placeSchema),
});
export type Session = z.infer<typeof sessionSchema>;

/** `passwordCleared` is true when the account's first verified code removed its password. */
export const codeSessionSchema = sessionSchema.extend({ passwordCleared: z.boolean() });

export const signUpBodySchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  role: roleSchema,
});
export const signInBodySchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export const emailBodySchema = z.object({ email: emailSchema });
export const confirmEmailBodySchema = z.object({ code: codeSchema });
export const verifyCodeBodySchema = z.object({
  email: emailSchema,
  code: codeSchema,
  role: roleSchema.optional(),
});

export const learnerDetailsSchema = z.object({
  name: nameSchema,
  phone: phoneSchema,
  hasProvisionalLicence: z.boolean('Choose Yes or Not yet'),
});

export const updateMeBodySchema = learnerDetailsSchema
  .extend({
    /** Null removes the number, which is optional for an instructor. */
    phone: phoneSchema.nullable(),
    bookingEmailsEnabled: z.boolean(),
    reminderEmailsEnabled: z.boolean(),
  })
  .partial();

export const setPasswordBodySchema = z.object({
  /** Not required if the account has no password, or this session just verified a code. */
  currentPassword: existingPasswordSchema.optional(),
  password: passwordSchema,
});

export const pushTokenBodySchema = z.object({
  token: createTextSchema(1024, 'The push token is missing'),
});

export const deletionPreviewSchema = z.object({
  upcomingLessonCount: z.number(),
  openRequestCount: z.number(),
  activePackageCount: z.number(),
  unusedPackageHours: z.number(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;
