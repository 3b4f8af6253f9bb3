import { randomUUID } from 'node:crypto';
import { LIMITS } from '@multitool/contract';
import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { sendReport } from '../../../test/support/reports.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { openReports, readReport, resolveReport } from './queue.ts';

const server = serverForFile();
const stored = ({ id }) => readReport(server.db, id);
const reported = async (...report) => sendReport(await server.newUser(), ...report);

test('a report is queued with its comment and its copy of the text', async () => {
  const user = await server.subscriber();
  const { id: jobId } = await user.runJob('chat', question());
  const fields = { jobId, reason: 'hateful', comment: 'غير لائق', content: 'The answer' };

  const report = await sendReport(user, fields);

  expect(await stored(report)).toMatchObject({ ...fields, tool: 'chat', userId: user.id });
});

test('a report needs neither a subscription nor a job that the server still knows', async () => {
  const report = await reported();

  expect(report.body).toEqual({ id: report.id, status: 'sent' });
});

test('a repeated report succeeds', async () => {
  const report = await reported();

  expect((await report.sendAgain()).status).toBe(200);
});

test('a repeated report is queued once', async () => {
  const report = await reported();

  await report.sendAgain();

  const queue = await openReports(server.db);
  expect(queue.filter(({ userId }) => userId === report.user.id)).toHaveLength(1);
});

test('repeating a resolved report brings back none of it', async () => {
  const report = await reported({ content: 'The answer' });
  await resolveReport(server.services, report.id);

  await report.sendAgain();

  expect(await stored(report)).toMatchObject({ content: null, resolvedAt: expect.any(Date) });
});

test("another user's job is not found", async () => {
  const job = await (await server.subscriber()).runJob('chat', question());

  const report = await reported({ jobId: job.id });

  expect(report.status).toBe(404);
});

test("another user's report cannot be replaced", async () => {
  const report = await reported();

  expect((await reported({}, report.id)).status).toBe(404);
});

test('a comment over 500 characters is refused', async () => {
  const report = await reported({ comment: 'a'.repeat(501) });

  expect(report.body.error.code).toBe('invalid_input');
});

test('the longest copy fits, even from a client that escapes every character', async () => {
  const content = '\\ud83d\\ude00'.repeat(LIMITS.reportContentCharacters);
  const body = `{"jobId":"${randomUUID()}","reason":"other","content":"${content}"}`;
  const user = await server.newUser();

  const { status } = await user.request('PUT', `/v1/reports/${randomUUID()}`, body, {
    'content-type': 'application/json',
  });

  expect(status).toBe(200);
});

test("deleting one's data takes one's reports", async () => {
  const report = await reported();

  await report.user.request('DELETE', '/v1/account');

  await expect(stored(report)).rejects.toThrow('No such report');
});
