import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

test("a job's output may not be cached", async () => {
  const user = await server.subscriber();
  const job = await user.runJob('chat', question());

  const { headers } = await user.request('GET', `/v1/jobs/${job.id}`);

  expect(headers['cache-control']).toBe('no-store');
});
