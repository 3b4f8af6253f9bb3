import { LIMITS, MEGABYTE } from '@multitool/contract';
import * as z from 'zod';

export const MediaSettings = z.object({
  MEDIA_DIR: z.string().default('.data/media'),
  /** How much one user's uploads may take up at a time. */
  UPLOAD_QUOTA_MB: z.coerce
    .number()
    .int()
    .min(LIMITS.audioBytes / MEGABYTE)
    .default(500),
});
export type MediaSettings = z.infer<typeof MediaSettings>;

/** S3-compatible storage, in place of the server's own disk. */
export const S3Settings = z.object({
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  /** Without it, the bucket is at Amazon. */
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
});
export type S3Settings = z.infer<typeof S3Settings>;
