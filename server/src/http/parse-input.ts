import type * as z from 'zod';
import { AppError } from '../errors.ts';

/** Checks part of a request, and names the first flaw in it. */
export function parseInput<Input>(schema: z.ZodType<Input>, data: unknown): Input {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  const { path = [], message = 'Invalid input' } = parsed.error.issues[0] ?? {};
  throw new AppError('invalid_input', path.length > 0 ? `${path.join('.')}: ${message}` : message);
}
