import { expect, test } from 'vitest';
import { AppError } from '../errors.ts';
import { safeError } from './safe-error.ts';

const SECRET = 'my diagnosis';

test.each([
  ['its message', new SyntaxError(`"${SECRET}" is not valid JSON`)],
  ['a message that looks like a stack', new Error(`Explain:\n    at ${SECRET} (app.js:1:1)`)],
  ['its cause', new Error('Failed', { cause: new Error(SECRET) })],
  ['its other fields', Object.assign(new Error('Failed'), { detail: SECRET, code: SECRET })],
  ['a thrown string', SECRET],
  ['a thrown object', { message: SECRET }],
])('an error gives away nothing through %s', (_, error) => {
  expect(JSON.stringify(safeError(error))).not.toContain(SECRET);
});

test('an error keeps its type, its code and where it was thrown', () => {
  const error = new TypeError('fetch failed', {
    cause: Object.assign(new Error(), { code: 'ECONNRESET' }),
  });

  expect(safeError(error)).toMatchObject({
    type: 'TypeError',
    code: 'ECONNRESET',
    stack: expect.stringMatching(/^ +at .*safe-error\.test\.ts/),
  });
});

test('our own errors keep their message', () => {
  expect(safeError(new AppError('busy', 'Try later')).message).toBe('Try later');
});
