import * as z from 'zod';

export const ErrorCode = z.enum([
  'unauthorized',
  'suspended',
  'not_found',
  'subscription_required',
  'not_enough_credits',
  'invalid_input',
  'too_large',
  'unsupported_media',
  'busy',
  'daily_limit',
  'refused',
  'unreadable',
  'timeout',
  'failed',
]);
export type ErrorCode = z.infer<typeof ErrorCode>;

export const ErrorDetails = z.object({
  /** When a daily limit or a rate limit lifts. */
  retryAt: z.iso.datetime().optional(),
  /** The name of a file format that was refused. */
  format: z.string().optional(),
  /** Why a file of a supported format was refused. */
  flaw: z.enum(['no_sound', 'damaged', 'joined']).optional().catch(undefined),
});
export type ErrorDetails = z.infer<typeof ErrorDetails>;

// Installed phones outlive deployments, so a code that they do not know reads as a plain failure.
export const ReceivedErrorCode = ErrorCode.catch('failed');

export const ErrorBody = z.object({
  error: ErrorDetails.extend({ code: ReceivedErrorCode, message: z.string() }),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
