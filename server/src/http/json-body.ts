import { AppError } from '../errors.ts';
import type { App } from './app.ts';

// The longest conversation has about 4,000 values, five deep.
const MOST_VALUES = 10_000;
const MOST_LEVELS = 20;

export function parseJsonBodies(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients label every request as JSON, also one that has no body.
      if (text === '') done(null, undefined);
      else void parse(request, text, (error, body) => done(error ?? excessIn(body), body));
    },
  );
}

/** A schema looks at every item before it counts them, so the count comes first. */
function excessIn(body: unknown): AppError | null {
  let level = [body];
  let count = 0;
  for (let depth = 1; level.length > 0; depth++) {
    count += level.length;
    if (count > MOST_VALUES) {
      return new AppError('too_large', `The request holds over ${MOST_VALUES} values`);
    }
    if (depth > MOST_LEVELS) {
      return new AppError('invalid_input', `The request is nested over ${MOST_LEVELS} deep`);
    }
    level = level.flatMap(valuesInside);
  }
  return null;
}

function valuesInside(value: unknown): unknown[] {
  return typeof value === 'object' && value !== null ? Object.values(value) : [];
}
