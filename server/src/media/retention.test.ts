import { randomUUID } from 'node:crypto';
import { rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { subMinutes } from 'date-fns/subMinutes';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { jpeg } from '../../../test/support/sample-files.ts';
import {
  filesOnDisk,
  mediaOfJob,
  onNextStoreCall,
  refuse,
} from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { outputsReceived } from './retention.ts';

const server = serverForFile();
const photo = await jpeg();

async function filesLeftAfter(duration) {
  server.clock.advance(duration);
  await server.sweep('media');
  return (await filesOnDisk(server)).length;
}

async function saveOutput(user) {
  const jobId = randomUUID();
  await mediaOfJob(server, user, jobId).saveOutput('out', photo);
  return { receive: () => outputsReceived(server.db, jobId, server.clock.now()) };
}

const deleteUser = (user) => server.db.deleteFrom('users').where('id', '=', user.id).execute();

async function leaveIncomingFile({ minutesOld }) {
  const path = join(server.services.media.incomingFolder, `${minutesOld}-minutes-old`);
  const lastWrite = subMinutes(new Date(), minutesOld);
  await writeFile(path, photo);
  await utimes(path, lastWrite, lastWrite);
  onTestFinished(() => rm(path, { force: true }));
}

afterEach(() => filesLeftAfter({ days: 31 }));

test('an upload goes after 24 hours', async () => {
  await (await server.newUser()).upload(photo);

  expect(await filesLeftAfter({ hours: 23, minutes: 59 })).toBe(1);
  expect(await filesLeftAfter({ minutes: 1 })).toBe(0);
});

test('an output that no phone collects waits 30 days', async () => {
  await saveOutput(await server.newUser());

  expect(await filesLeftAfter({ days: 29, hours: 23 })).toBe(1);
  expect(await filesLeftAfter({ hours: 1 })).toBe(0);
});

test('an output goes 24 hours after the phone has it', async () => {
  const output = await saveOutput(await server.newUser());
  server.clock.advance({ days: 5 });

  await output.receive();

  expect(await filesLeftAfter({ hours: 23 })).toBe(1);
  expect(await filesLeftAfter({ hours: 1 })).toBe(0);
});

test('saying again that the phone has an output keeps it no longer', async () => {
  const output = await saveOutput(await server.newUser());
  await output.receive();
  server.clock.advance({ hours: 20 });

  await output.receive();

  expect(await filesLeftAfter({ hours: 4 })).toBe(0);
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

  expect(await filesLeftAfter({})).toBe(0);
});

test('a file whose process died while writing it goes after an hour', async () => {
  const died = Promise.withResolvers();
  onNextStoreCall(server, 'write', async (write) => {
    died.resolve(await write());
    await new Promise(() => undefined);
  });

  void saveOutput(await server.newUser());
  await died.promise;

  expect(await filesLeftAfter({ minutes: 59 })).toBe(1);
  expect(await filesLeftAfter({ minutes: 1 })).toBe(0);
});

test('a file that the store took, though it reported a failure, goes after an hour', async () => {
  onNextStoreCall(server, 'write', (write) => write().then(refuse));

  await expect(saveOutput(await server.newUser())).rejects.toThrow('out of order');

  expect(await filesLeftAfter({ hours: 1 })).toBe(0);
});

test('a file that the store would not delete is tried again', async () => {
  await (await server.newUser()).upload(photo);
  onNextStoreCall(server, 'remove', refuse);

  await expect(filesLeftAfter({ hours: 24 })).rejects.toThrow('out of order');

  expect(await filesLeftAfter({ hours: 1 })).toBe(0);
});

test('two sweeps at once clear a backlog, rows and all', async () => {
  const user = await server.newUser();
  await Promise.all(Array.from({ length: 120 }, () => saveOutput(user)));
  server.clock.advance({ days: 30 });

  await Promise.all([server.sweep('media'), server.sweep('media')]);

  expect(await filesOnDisk(server)).toEqual([]);
  expect(await server.db.selectFrom('files').select('id').execute()).toEqual([]);
});

test('an upload that a dead process was receiving goes, and one still arriving stays', async () => {
  await leaveIncomingFile({ minutesOld: 61 });
  await leaveIncomingFile({ minutesOld: 2 });

  await server.sweep('media');

  expect(await filesOnDisk(server)).toEqual(['2-minutes-old']);
});
