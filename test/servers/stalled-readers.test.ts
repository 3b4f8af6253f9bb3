import { connect } from 'node:net';
import { MEGABYTE } from '@multitool/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { jpeg, padded } from '../support/sample-files.ts';
import { mediaOfJob } from '../support/stored-files.ts';
import { serverForFile } from '../support/test-server.ts';

const server = serverForFile();
// Several times what the two ends of a connection buffer.
const LARGE_FILE = padded(await jpeg(), 64 * MEGABYTE);

/** A download whose reader reads nothing, with the server's end of the file. */
async function stalledDownload() {
  const user = await server.newUser();
  const path = await mediaOfJob(server, user).saveOutput('out', LARGE_FILE);
  const read = vi.spyOn(server.services.media.store, 'read');
  onTestFinished(() => read.mockRestore());

  const socket = connect(new URL(server.url).port, '127.0.0.1').pause();
  socket.on('error', () => undefined);
  onTestFinished(() => socket.destroy());
  const request = `GET ${path} HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer ${user.token}\r\n\r\n`;
  socket.write(request);

  await expect.poll(() => read).toHaveBeenCalled();
  const file = await read.mock.results[0].value;
  await expect.poll(() => file.isPaused()).toBe(true);
  return { socket, request, file };
}

test('a download that nobody reads is not read from the store either', async () => {
  const { file } = await stalledDownload();

  expect(file.bytesRead).toBeLessThan(LARGE_FILE.length / 2);
});

test("a download's file is closed when its reader leaves", async () => {
  const { socket, file } = await stalledDownload();

  socket.destroy();

  await expect.poll(() => file.closed).toBe(true);
});

test('a reader that keeps asking and never reads is dropped', async () => {
  const { socket, request, file } = await stalledDownload();

  socket.write(request.repeat(1000));

  await expect.poll(() => file.closed).toBe(true);
});
