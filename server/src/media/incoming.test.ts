import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { LIMITS } from '@multitool/contract';
import { expect, onTestFinished, test } from 'vitest';
import { jpeg, padded, silence } from '../../../test/support/sample-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();
const arrivingFiles = () => readdir(server.services.media.incomingFolder);

async function post(bytes, headers) {
  const user = await server.newUser();
  return user.request('POST', '/v1/uploads', bytes, headers);
}

/** An upload that stays open until the test ends it. */
async function beginUpload(firstBytes, headers) {
  const authorization = `Bearer ${(await server.newUser()).token}`;
  const upload = request(`${server.url}/v1/uploads`, {
    method: 'POST',
    headers: { authorization, ...headers },
  });
  const status = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.statusCode)).on('error', resolve);
  });
  onTestFinished(() => void upload.destroy());
  upload.write(firstBytes);
  return { upload, status };
}

test.each([
  'audio/x-m4a',
  'application/octet-stream',
  'application/json',
  'text/plain',
  'multipart/form-data',
  'not a type',
  undefined,
])('the kind is read from the bytes, under content type %s', async (type) => {
  const { body } = await post(await jpeg(), type && { 'content-type': type });

  expect(body).toEqual({ id: expect.any(String), kind: 'image' });
});

test('an upload needs a token', async () => {
  expect((await server.request('POST', '/v1/uploads', await jpeg())).status).toBe(401);
});

test('an empty upload is refused', async () => {
  expect((await post(Buffer.alloc(0))).body.error).toEqual({
    code: 'invalid_input',
    message: 'The file is empty',
  });
});

const SIZES = [
  { kind: 'picture', make: () => jpeg(), limit: LIMITS.imageBytes },
  { kind: 'recording', make: () => silence(1), limit: LIMITS.audioBytes },
];

test.each(SIZES)('a $kind of exactly its size limit is accepted', async ({ make, limit }) => {
  expect((await post(padded(await make(), limit))).status).toBe(200);
});

test.each(SIZES)('a $kind is refused at the first byte too many', async ({ make, limit }) => {
  const { status } = await beginUpload(padded(await make(), limit + 1));

  expect(await status).toBe(413);
});

test('an upload that announces too many bytes is refused before it sends them', async () => {
  const { status } = await beginUpload('a', { 'content-length': LIMITS.audioBytes + 1 });

  expect(await status).toBe(413);
});

test('a client that reads no answer until it has sent everything is let finish', async () => {
  const { upload, status } = await beginUpload(padded(await jpeg(), 2 * LIMITS.imageBytes));

  await once(upload.end(), 'finish');

  expect(await status).toBe(413);
});

test('an upload that breaks off leaves no file', async () => {
  await expect.poll(arrivingFiles).toEqual([]);
  const { upload } = await beginUpload(await jpeg());
  await expect.poll(arrivingFiles).toHaveLength(1);

  upload.destroy();

  await expect.poll(arrivingFiles).toEqual([]);
});

test('a refused upload leaves no file', async () => {
  await post(Buffer.from('Just some text'));

  await expect.poll(arrivingFiles).toEqual([]);
});
