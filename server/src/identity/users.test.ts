import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

test('registering a known install again makes a fresh user', async () => {
  const installId = randomUUID();
  const first = await server.newUser({ installId });

  const second = await server.newUser({ installId });

  expect(second.id).not.toBe(first.id);
});
