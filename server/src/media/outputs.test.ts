import { afterEach, expect, test, vi } from 'vitest';
import { heldTool } from '../../../test/support/held-tool.ts';
import { silence } from '../../../test/support/sample-files.ts';
import { filesLeftAfter, mediaOfJob } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();
const sound = await silence(1);

afterEach(() => filesLeftAfter(server, { days: 31 }));

async function readingAloud() {
  const [user, tool] = [await server.subscriber(), heldTool('tts')];
  const reading = await user.streamJob('tts', { text: 'Boil the water.' });
  const call = await tool.nextCall();
  const statusOf = async (name) =>
    (await user.request('GET', `/media/${reading.id}/${name}.wav`)).status;
  return { user, reading, call, statusOf, save: (name) => call.media.saveOutput(name, sound) };
}

async function finishedReading() {
  const { user, reading, call, save } = await readingAloud();
  call.finish({ parts: [await save('one')] });
  await reading.ended();
  return { receive: () => user.received(reading.id) };
}

const saveOutput = async (bytes) =>
  mediaOfJob(server, await server.newUser()).saveOutput('out', bytes);

test("an output's extension is read from its bytes", async () => {
  expect(await saveOutput(sound)).toMatch(/\/out\.wav$/);
});

test.each(['', '<html>Bad gateway</html>', '%PDF-1.7'])('an output of "%s" fails', async (text) => {
  await expect(saveOutput(Buffer.from(text))).rejects.toMatchObject({ code: 'failed' });
});

test('an output that no phone collects waits 30 days', async () => {
  await finishedReading();

  expect(await filesLeftAfter(server, { days: 29, hours: 23 })).toBe(1);
  expect(await filesLeftAfter(server, { hours: 1 })).toBe(0);
});

test('an output goes 24 hours after the phone has it', async () => {
  const output = await finishedReading();
  server.clock.advance({ days: 5 });

  await output.receive();

  expect(await filesLeftAfter(server, { hours: 23 })).toBe(1);
  expect(await filesLeftAfter(server, { hours: 1 })).toBe(0);
});

test('saying again that the phone has an output keeps it no longer', async () => {
  const output = await finishedReading();
  await output.receive();
  server.clock.advance({ hours: 20 });

  await output.receive();

  expect(await filesLeftAfter(server, { hours: 4 })).toBe(0);
});

test('a canceled job keeps the files that it was charged for', async () => {
  const { user, reading, call, save, statusOf } = await readingAloud();
  call.progress.part(await save('one'));

  await user.cancel(reading.id);
  server.clock.advance({ days: 29 });

  expect(await statusOf('one')).toBe(200);
});

test("a refunded job's file goes at the next sweep", async () => {
  const { user, reading, save } = await readingAloud();
  await save('one');

  await user.cancel(reading.id);

  expect(await filesLeftAfter(server, {})).toBe(0);
});

test("a file that is saved after its job's refund cannot be downloaded", async () => {
  const { user, reading, save, statusOf } = await readingAloud();
  await user.cancel(reading.id);

  await Promise.allSettled([save('one')]);

  expect(await statusOf('one')).toBe(404);
});

test('a save outlasts a lost connection to the database', async () => {
  const { save, statusOf } = await readingAloud();
  vi.spyOn(server.db, 'transaction').mockImplementationOnce(() => {
    throw new Error('Connection terminated unexpectedly');
  });

  await save('one');

  expect(await statusOf('one')).toBe(200);
});
