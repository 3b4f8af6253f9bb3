import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { jpeg, padded } from '../../../test/support/sample-files.ts';
import { mediaOfJob } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();
const bytes = padded(await jpeg(), 1000);

async function savedOutput() {
  const user = await server.newUser();
  const jobId = randomUUID();
  return { user, jobId, path: await mediaOfJob(server, user, jobId).saveOutput('out', bytes) };
}

async function download(headers) {
  const { user, path } = await savedOutput();
  return user.request('GET', path, undefined, headers);
}

test('the owner downloads an output whole', async () => {
  expect(await download()).toMatchObject({ status: 200, body: bytes });
});

test.each([
  ['names its type', 'content-type', 'image/jpeg'],
  ['may not be sniffed', 'x-content-type-options', 'nosniff'],
  ['may not be cached', 'cache-control', 'no-store'],
])('a download %s', async (_, header, value) => {
  expect((await download()).headers[header]).toBe(value);
});

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=200-', 200, 999],
  ['bytes=-900', 100, 999],
  ['bytes=10-5000', 10, 999],
])('range %s gives bytes %i to %i', async (range, start, end) => {
  expect(await download({ range })).toMatchObject({
    status: 206,
    headers: { 'content-range': `bytes ${start}-${end}/1000` },
    body: bytes.subarray(start, end + 1),
  });
});

test.each(['bytes=0-1,5-6', 'bytes=a-b', 'lines=0-1'])('range %s gives it all', async (range) => {
  expect(await download({ range })).toMatchObject({ status: 200, body: bytes });
});

test("a range past the end is refused with the file's size", async () => {
  expect(await download({ range: 'bytes=1000-' })).toMatchObject({
    status: 416,
    headers: { 'content-range': 'bytes */1000' },
  });
});

test('a download needs a token', async () => {
  const { path } = await savedOutput();

  expect((await server.request('GET', path)).status).toBe(401);
});

test("another user's output is not found", async () => {
  const { path } = await savedOutput();
  const stranger = await server.newUser();

  expect((await stranger.request('GET', path)).status).toBe(404);
});

test.each(['other.jpg', '..%2Fout.jpg', 'out.jpg%00'])('the name %s is not found', async (name) => {
  const { user, jobId } = await savedOutput();

  expect((await user.request('GET', `/media/${jobId}/${name}`)).status).toBe(404);
});
