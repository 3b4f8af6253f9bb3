import { expect, test, vi } from 'vitest';
import { jpeg } from '../../../test/support/sample-files.ts';
import { instanceBeside, serverForTest } from '../../../test/support/test-server.ts';

const forever = () => new Promise(() => undefined);

/** An Animate job whose video the provider has been asked for, and has not yet given an id. */
async function videoOnOrder() {
  const order = Promise.withResolvers();
  const video = { start: vi.fn(() => order.promise), collect: vi.fn(forever), discard: vi.fn() };
  const server = await serverForTest({ models: { video } });
  const user = await server.subscriber();
  const { body } = await user.putJob('animate', { uploadId: (await user.upload(await jpeg())).id });
  await expect.poll(() => video.start).toHaveBeenCalled();

  async function discardedBySweep() {
    await server.sweep('operations');
    return video.discard.mock.calls.flat();
  }
  const accept = () => order.resolve('video-1');
  return { server, user, video, id: body.id, accept, discardedBySweep };
}

async function videoInTheMaking() {
  const ordered = await videoOnOrder();
  ordered.accept();
  await expect.poll(() => ordered.video.collect).toHaveBeenCalled();
  return ordered;
}

test("a running job's video stays at the provider", async () => {
  const { discardedBySweep } = await videoInTheMaking();

  expect(await discardedBySweep()).toEqual([]);
});

test("an ended job's video is discarded once", async () => {
  const { server, user, id, discardedBySweep } = await videoInTheMaking();

  await user.cancel(id);
  await discardedBySweep();
  server.clock.advance({ minutes: 1 });

  expect(await discardedBySweep()).toEqual(['video-1']);
});

test('a video whose id arrives after a cancel is discarded', async () => {
  const { user, id, accept, discardedBySweep } = await videoOnOrder();

  await user.cancel(id);
  accept();

  await expect.poll(discardedBySweep).toEqual(['video-1']);
});

test.each([
  ['before its id arrives', videoOnOrder],
  ['while it is made', videoInTheMaking],
])('a video whose user deletes their data %s is discarded', async (_, startVideo) => {
  const { user, accept, discardedBySweep } = await startVideo();

  await user.request('DELETE', '/v1/account');
  accept();

  await expect.poll(discardedBySweep).toEqual(['video-1']);
});

test('a discard that the provider fails is tried again', async () => {
  const { server, user, video, id, discardedBySweep } = await videoInTheMaking();
  await user.cancel(id);
  video.discard.mockRejectedValueOnce(new Error('The provider is down'));
  await expect(discardedBySweep()).rejects.toThrow('down');

  server.clock.advance({ minutes: 1 });

  expect(await discardedBySweep()).toEqual(['video-1', 'video-1']);
});

test('a video whose server went before it had the id is refunded, not bought again', async () => {
  const { server, user, id } = await videoOnOrder();
  await server.stop();
  const second = await instanceBeside(server);

  second.clock.advance({ seconds: 20 });
  await second.sweep('jobs');

  expect(await user.on(second).job(id)).toMatchObject({ status: 'failed', refundedCredits: 30 });
});
