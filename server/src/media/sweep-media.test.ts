import { rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { subMinutes } from 'date-fns/subMinutes';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { jpeg } from '../../../test/support/sample-files.ts';
import {
  filesLeftAfter,
  filesOnDisk,
  mediaOfJob,
  onNextStoreCall,
  refuse,
} from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();
const photo = await jpeg();

const saveOutput = (user) => mediaOfJob(server, user).saveOutput('out', photo);
const deleteUser = (user) => server.db.deleteFrom('users').where('id', '=', user.id).execute();

async function leaveIncomingFile({ minutesOld }) {
  const path = join(server.services.media.incomingFolder, 'upload');
  const lastWrite = subMinutes(new Date(), minutesOld);
  await writeFile(path, photo);
  await utimes(path, lastWrite, lastWrite);
  onTestFinished(() => rm(path, { force: true }));
}

afterEach(() => filesLeftAfter(server, { days: 31 }));

test('an upload goes after 24 hours', async () => {
  await (await server.newUser()).upload(photo);

  expect(await filesLeftAfter(server, { hours: 23, minutes: 59 })).toBe(1);
  expect(await filesLeftAfter(server, { minutes: 1 })).toBe(0);
});

test('a file that no ended job has claimed goes after an hour', async () => {
  await saveOutput(await server.newUser());

  expect(await filesLeftAfter(server, { minutes: 59 })).toBe(1);
  expect(await filesLeftAfter(server, { minutes: 1 })).toBe(0);
});

test("a deleted user's files go at the next sweep, and nobody else's", async () => {
  const [leaving, staying] = [await server.newUser(), await server.newUser()];
  await leaving.upload(photo);
  await saveOutput(leaving);
  const kept = await staying.upload(photo);

  await deleteUser(leaving);
  await server.sweep('media');

  expect(await filesOnDisk(server)).toEqual([kept.id]);
});

test('a file whose user was deleted and swept while it was being written goes too', async () => {
  const user = await server.newUser();
  onNextStoreCall(server, 'write', async (write) => {
    await deleteUser(user);
    await server.sweep('media');
    await write();
  });

  await saveOutput(user);

  expect(await filesLeftAfter(server, {})).toBe(0);
});

test('a file whose process died while writing it goes after an hour', async () => {
  const died = Promise.withResolvers();
  onNextStoreCall(server, 'write', async (write) => {
    died.resolve(await write());
    await new Promise(() => undefined);
  });

  void saveOutput(await server.newUser());
  await died.promise;

  expect(await filesLeftAfter(server, { minutes: 59 })).toBe(1);
  expect(await filesLeftAfter(server, { minutes: 1 })).toBe(0);
});

test('a file that the store took, though it reported a failure, goes after an hour', async () => {
  onNextStoreCall(server, 'write', (write) => write().then(refuse));

  await expect(saveOutput(await server.newUser())).rejects.toThrow('refused a write');

  expect(await filesLeftAfter(server, { hours: 1 })).toBe(0);
});

test('a file that the store would not delete is tried again', async () => {
  await (await server.newUser()).upload(photo);
  onNextStoreCall(server, 'remove', refuse);

  await expect(filesLeftAfter(server, { hours: 24 })).rejects.toThrow('out of order');

  expect(await filesLeftAfter(server, { hours: 1 })).toBe(0);
});

test('two sweeps at once clear a backlog, rows and all', async () => {
  const user = await server.newUser();
  await Promise.all(Array.from({ length: 120 }, () => saveOutput(user)));
  server.clock.advance({ days: 30 });

  await Promise.all([server.sweep('media'), server.sweep('media')]);

  expect(await filesOnDisk(server)).toEqual([]);
  expect(await server.db.selectFrom('files').select('id').execute()).toEqual([]);
});

test('an upload that a dead process was receiving goes after an hour', async () => {
  await leaveIncomingFile({ minutesOld: 61 });

  expect(await filesLeftAfter(server, {})).toBe(0);
});

test('an upload that is still arriving stays', async () => {
  await leaveIncomingFile({ minutesOld: 2 });

  expect(await filesLeftAfter(server, {})).toBe(1);
});
