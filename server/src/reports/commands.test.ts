import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { sendReport } from '../../../test/support/reports.ts';
import { jpeg } from '../../../test/support/sample-files.ts';
import { scratchFolder } from '../../../test/support/scratch-folder.ts';
import { spawnServer } from '../../../test/support/server-process.ts';
import { filesOnDisk, onNextStoreCall, refuse } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { moderate } from './commands.ts';
import { readReport } from './queue.ts';

const server = serverForFile();
const photo = await jpeg();
const run = (...args) => moderate(server.services, args);
const report = async (fields) => sendReport(await server.newUser(), fields);

async function reportedPhoto() {
  const { id, attach } = await report();
  await attach(photo);
  return readReport(server.db, id);
}

test('list shows the open reports, oldest first', async () => {
  const older = await report();
  server.clock.advance({ minutes: 1 });
  const newer = await report();

  expect(await run('list')).toMatch(new RegExp(`${older.id}.*${newer.id}`, 's'));
});

test('show prints the comment and the reported text in any script', async () => {
  const { id } = await report({ comment: 'ひどい', content: 'نص\nसूची' });

  expect(await run('show', id)).toContain('Comment:\n> ひどい\nReported text:\n> نص\n> सूची');
});

test('reported text cannot drive the terminal', async () => {
  const { id } = await report({ content: 'a\x1b[2Jb\x9bc\u202ed\x08e' });

  expect(await run('show', id)).toContain(String.raw`> a\u{1b}[2Jb\u{9b}c\u{202e}d\u{8}e`);
});

test('show saves the reported file and says where', async () => {
  const { id } = await reportedPhoto();

  const shown = await run('show', id, '--to', await scratchFolder());

  expect(await readFile(/^File: +(.+\.jpg)$/m.exec(shown)[1])).toEqual(photo);
});

test('a resolved report leaves the list', async () => {
  const { id } = await report();

  await run('resolve', id);

  expect(await run('list')).not.toContain(id);
});

test('resolving erases the comment and the copy of the text', async () => {
  const { id } = await report({ comment: 'Rude', content: 'The answer' });

  await run('resolve', id);

  expect(await readReport(server.db, id)).toMatchObject({ comment: null, content: null });
});

test('resolving erases the copy of the file at once', async () => {
  const { id, fileId } = await reportedPhoto();

  await run('resolve', id);

  expect(await filesOnDisk(server)).not.toContain(fileId);
});

test('a copy that could not be erased on resolving goes with a later sweep', async () => {
  const { id, fileId } = await reportedPhoto();
  onNextStoreCall(server, 'remove', refuse);
  await expect(run('resolve', id)).rejects.toThrow('out of order');

  server.clock.advance({ hours: 1 });
  await server.sweep('media');

  expect(await filesOnDisk(server)).not.toContain(fileId);
});

test('a suspended user can start no job', async () => {
  const user = await server.subscriber();

  await run('suspend', user.id);

  expect((await user.putJob('chat', question())).body.error.code).toBe('suspended');
});

test('a reinstated user can start jobs again', async () => {
  const user = await server.subscriber();
  await run('suspend', user.id);

  await run('reinstate', user.id);

  expect((await user.runJob('chat', question())).status).toBe('succeeded');
});

test.each(['show', 'resolve', 'suspend', 'reinstate'])('%s refuses an unknown id', async (name) => {
  await expect(run(name, randomUUID())).rejects.toThrow('No such');
});

test('a mistyped id gets the usage', async () => {
  await expect(run('resolve', '12')).rejects.toThrow('Give one id');
});

test('the program, given no command, prints its usage and fails', async () => {
  const settings = { DATABASE_URL: server.databaseUrl, MEDIA_DIR: server.mediaDir };

  const program = spawnServer('server/src/moderate.ts', settings);

  expect(await program.exited).toBe(1);
  expect(program.output()).toMatch(/^Usage: npm run moderate/);
});
