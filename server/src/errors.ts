import type { ErrorCode, ErrorDetails } from '@multitool/contract';

/**
 * A failure that the phone is told about by its code. The message reaches responses and logs,
 * so it never holds a user's or a model's text.
 */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function isBusy(error: unknown): boolean {
  return error instanceof AppError && error.code === 'busy';
}

/** The media store would not take a file. An operator must hear of it, and the phone may retry. */
export class StoreError extends Error {
  override readonly name = 'StoreError';
}

/** A reason not to start, in words that tell the operator what to do. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
