import { randomUUID } from 'node:crypto';
import { LIMITS } from '@multitool/contract';
import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { sendReport } from '../../../test/support/reports.ts';
import { jpeg, padded, silence, videoWithoutSound } from '../../../test/support/sample-files.ts';
import { filesOnDisk, onNextStoreCall, refuse } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { openReports, readReport, resolveReport } from './queue.ts';

const server = serverForFile();
const photo = await jpeg();
const stored = ({ id }) => readReport(server.db, id);
const queueOf = async (user) => (await openReports(server.db)).filter((r) => r.userId === user.id);
const copiesOf = (user) =>
  server.db.selectFrom('files').select('id').where('userId', '=', user.id).execute();

async function reported(fields) {
  const user = await server.newUser();
  return { user, report: await sendReport(user, fields) };
}

test('a report is queued with its comment and its copy of the text', async () => {
  const user = await server.subscriber();
  const { id: jobId } = await user.runJob('chat', question());
  const fields = { jobId, reason: 'hateful', comment: 'غير لائق', content: 'The answer' };

  const report = await sendReport(user, fields);

  expect(await stored(report)).toMatchObject({ ...fields, tool: 'chat', userId: user.id });
});

test('a report needs neither a subscription nor a job that the server still knows', async () => {
  const { report } = await reported();

  expect(report.body).toEqual({ id: report.id, status: 'sent' });
});

test('a repeated report succeeds and is queued once', async () => {
  const { user, report } = await reported();

  expect((await report.sendAgain()).status).toBe(200);
  expect(await queueOf(user)).toHaveLength(1);
});

test('repeating a resolved report brings back none of it', async () => {
  const { user, report } = await reported({ content: 'The answer' });
  await resolveReport(server.services, report.id);

  await report.sendAgain();
  await report.attach(photo);

  expect(await stored(report)).toMatchObject({ content: null, resolvedAt: expect.any(Date) });
  expect(await copiesOf(user)).toEqual([]);
});

test("another user's job is not found", async () => {
  const job = await (await server.subscriber()).runJob('chat', question());

  const { report } = await reported({ jobId: job.id });

  expect(report.status).toBe(404);
});

test("another user's report can be neither replaced nor given a file", async () => {
  const { report } = await reported();

  const clash = await sendReport(await server.newUser(), {}, report.id);

  expect(clash.status).toBe(404);
  expect((await clash.attach(photo)).status).toBe(404);
});

test('a comment over 500 characters is refused', async () => {
  const { report } = await reported({ comment: 'a'.repeat(501) });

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

test.each([
  ['jpg', photo],
  ['wav', await silence(1)],
  ['webm', await videoWithoutSound()],
])('a reported %s is kept for as long as the report is open', async (_, bytes) => {
  const { report } = await reported();
  await report.attach(bytes);

  server.clock.advance({ days: 100 });
  await server.sweep('media');

  expect(await filesOnDisk(server)).toContain((await stored(report)).fileId);
});

test('a file sent several times at once succeeds each time and is kept once', async () => {
  const { user, report } = await reported();

  const responses = await Promise.all([photo, photo, photo].map(report.attach));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await copiesOf(user)).toHaveLength(1);
});

test('a file that the store refused can be sent again', async () => {
  const { report } = await reported();
  onNextStoreCall(server, 'write', refuse);
  await report.attach(photo);

  await report.attach(photo);

  expect(await filesOnDisk(server)).toContain((await stored(report)).fileId);
});

test('a reported file has the size limit of an upload', async () => {
  const { report } = await reported();

  expect((await report.attach(padded(photo, LIMITS.imageBytes + 1))).status).toBe(413);
});

test('a file that no tool could have made never reaches the operator', async () => {
  const { report } = await reported();

  expect((await report.attach(Buffer.from('#!/bin/sh\necho hello'))).status).toBe(415);
});

test("deleting one's data takes one's reports and their files", async () => {
  const { user, report } = await reported();
  await report.attach(photo);
  const { fileId } = await stored(report);

  await user.request('DELETE', '/v1/account');
  await server.sweep('media');

  expect(await queueOf(user)).toEqual([]);
  expect(await filesOnDisk(server)).not.toContain(fileId);
});
