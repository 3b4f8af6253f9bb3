import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { sendReport } from '../../../test/support/reports.ts';
import { jpeg } from '../../../test/support/sample-files.ts';
import { instanceBeside, serverForFile } from '../../../test/support/test-server.ts';

const ONCE = { max: 1, windowMs: 60_000 };
const limits = { installs: ONCE, jobs: ONCE, filesWithoutPlan: ONCE };
const server = serverForFile({ limits });

beforeEach(() => server.clock.advance({ minutes: 1 }));

function register(forwardedFor, instance = server) {
  const install = { installId: randomUUID(), locale: 'en' };
  return instance.request('POST', '/v1/installs', install, { 'x-forwarded-for': forwardedFor });
}

test.each([
  ['the same client', 429, '203.0.113.1', '203.0.113.1'],
  ['another client of the same proxy', 200, '203.0.113.1', '203.0.113.2'],
  ['a client that names an address of its own', 429, '203.0.113.1', '198.51.100.9, 203.0.113.1'],
  ['another address in one IPv6 network', 429, '2001:db8:0:1::1', '2001:db8:0:1::2'],
  ['another IPv6 network', 200, '2001:db8:0:1::1', '2001:db8:0:2::1'],
])('at the limit, a registration from %s gets %d', async (_, status, first, second) => {
  await register(first);

  expect((await register(second)).status).toBe(status);
});

test('a forwarded address counts only if it comes from a trusted proxy', async () => {
  const instance = await instanceBeside(server, { limits, env: { TRUST_PROXY: 'uniquelocal' } });
  await register('203.0.113.1', instance);

  expect((await register('203.0.113.2', instance)).status).toBe(429);
});

test('a limit lifts at the time that its refusal gives', async () => {
  await register('203.0.113.1');

  server.clock.set((await register('203.0.113.1')).body.error.retryAt);

  expect((await register('203.0.113.1')).status).toBe(200);
});

test('a job past the limit is refused as busy, and costs nothing', async () => {
  const user = await server.subscriber();
  await user.runJob('chat', question());

  expect((await user.putJob('chat', question())).body.error.code).toBe('busy');
  expect(await user.credits()).toBe(499);
});

test('a repeat of a job is answered past the limit', async () => {
  const user = await server.subscriber();
  const job = await user.runJob('chat', question());

  expect((await user.putJob('chat', question(), job.id)).body).toEqual(job);
});

describe("once an install without a plan has used up its address's files", () => {
  // Registers users, which the server under test allows only once.
  let unlimited;

  beforeEach(async () => {
    unlimited = await instanceBeside(server);
    await (await server.newUser()).upload(await jpeg());
  });

  test('a new install there cannot upload', async () => {
    const user = (await unlimited.newUser()).on(server);

    expect((await user.request('POST', '/v1/uploads', await jpeg())).status).toBe(429);
  });

  test('a new install there cannot attach a file to a report', async () => {
    const user = (await unlimited.newUser()).on(server);
    const { id } = await sendReport(user);

    expect((await user.request('PUT', `/v1/reports/${id}/media`, await jpeg())).status).toBe(429);
  });

  test('a subscriber there can still upload', async () => {
    const user = (await unlimited.subscriber()).on(server);

    expect((await user.request('POST', '/v1/uploads', await jpeg())).status).toBe(200);
  });
});
