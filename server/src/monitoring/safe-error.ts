import { AppError } from '../errors.ts';

/** All that may be told of an error, in a log or to Sentry. */
export interface SafeError {
  type: string;
  /** Ours, or a library's: a SQLSTATE, `ENOSPC`, `FST_ERR_…`. */
  code?: string;
  message: string;
  stack: string;
}

const WITHHELD = '(message withheld)';
const CODE = /^\w{1,40}$/;

/** Parsers, drivers and SDKs quote their input in messages, so only our own are passed on. */
export function safeError(error: unknown): SafeError {
  if (!(error instanceof Error)) return { type: typeof error, message: WITHHELD, stack: '' };
  return {
    type: error.name,
    code: codeOf(error) ?? codeOf(error.cause),
    message: error instanceof AppError ? error.message : WITHHELD,
    stack: framesOf(error),
  };
}

function codeOf(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return typeof code === 'string' && CODE.test(code) ? code : undefined;
}

function framesOf({ stack = '', message }: Error): string {
  // The stack begins with the message, which may itself quote a stack that a user pasted.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}
