import { z } from 'zod';
import { createTextSchema } from './fields.ts';

const UPLOAD_KINDS = ['photo', 'badge'] as const;
export type UploadKind = (typeof UPLOAD_KINDS)[number];

export const uploadQuerySchema = z.object({ kind: z.enum(UPLOAD_KINDS, 'Choose photo or badge') });

/** `url` is a path on the API server. */
export const uploadSchema = z.object({ url: z.string() });

export const badgeLinkParamsSchema = z.object({ token: createTextSchema(100) });
