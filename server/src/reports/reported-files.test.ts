import { LIMITS } from '@multitool/contract';
import { expect, test } from 'vitest';
import { sendReport } from '../../../test/support/reports.ts';
import { jpeg, padded, silence, videoWithoutSound } from '../../../test/support/sample-files.ts';
import { filesOnDisk, onNextStoreCall, refuse } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { readReport, resolveReport } from './queue.ts';

const server = serverForFile();
const photo = await jpeg();
const reported = async () => sendReport(await server.newUser());
const fileIdOf = async ({ id }) => (await readReport(server.db, id)).fileId;
const copiesOf = ({ user }) =>
  server.db.selectFrom('files').select('id').where('userId', '=', user.id).execute();

test.each([
  ['jpg', photo],
  ['wav', await silence(1)],
  ['webm', await videoWithoutSound()],
])('a reported %s is kept for as long as the report is open', async (_, bytes) => {
  const report = await reported();
  await report.attach(bytes);

  server.clock.advance({ days: 100 });
  await server.sweep('media');

  expect(await filesOnDisk(server)).toContain(await fileIdOf(report));
});

test('sending a file again succeeds', async () => {
  const report = await reported();
  await report.attach(photo);

  expect((await report.attach(photo)).status).toBe(200);
});

test('a file sent several times at once succeeds each time', async () => {
  const report = await reported();

  const responses = await Promise.all([photo, photo, photo].map(report.attach));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

test('a file sent several times at once is kept once', async () => {
  const report = await reported();

  await Promise.all([photo, photo, photo].map(report.attach));

  expect(await copiesOf(report)).toHaveLength(1);
});

test('a file that comes after its report was resolved is not kept', async () => {
  const report = await reported();
  await resolveReport(server.services, report.id);

  await report.attach(photo);

  expect(await copiesOf(report)).toEqual([]);
});

test("another user's report cannot be given a file", async () => {
  const { id } = await reported();
  const clash = await sendReport(await server.newUser(), {}, id);

  expect((await clash.attach(photo)).status).toBe(404);
});

test('a file that the store refused can be sent again', async () => {
  const report = await reported();
  onNextStoreCall(server, 'write', refuse);
  await report.attach(photo);

  await report.attach(photo);

  expect(await filesOnDisk(server)).toContain(await fileIdOf(report));
});

test('a reported file has the size limit of an upload', async () => {
  const report = await reported();

  expect((await report.attach(padded(photo, LIMITS.imageBytes + 1))).status).toBe(413);
});

test('a file that no tool could have made never reaches the operator', async () => {
  const report = await reported();

  expect((await report.attach(Buffer.from('#!/bin/sh\necho hello'))).status).toBe(415);
});

test("deleting one's data takes one's reported files", async () => {
  const report = await reported();
  await report.attach(photo);
  const fileId = await fileIdOf(report);

  await report.user.request('DELETE', '/v1/account');
  await server.sweep('media');

  expect(await filesOnDisk(server)).not.toContain(fileId);
});
