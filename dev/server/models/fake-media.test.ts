import sharp from 'sharp';
import { expect, test } from 'vitest';
import { durationOf, jpeg } from '../../../test/support/sample-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

async function sample(tool, input) {
  const user = await server.subscriber();
  const { id: uploadId } = await user.upload(await jpeg());
  const job = await user.runJob(tool, { prompt: 'Dusk', uploadId, ...input });
  return job.errorCode ?? (await user.request('GET', job.output)).body;
}

test.each([
  ['1:1', 1],
  ['3:4', 3 / 4],
  ['16:9', 16 / 9],
])('a sample picture has the shape %s', async (aspectRatio, shape) => {
  const { width, height } = await sharp(await sample('image', { aspectRatio })).metadata();

  expect(width / height).toBe(shape);
});

test('the sample video is five seconds long', async () => {
  expect(await durationOf(await sample('animate'))).toBeCloseTo(5, 0);
});

test.each([15, 30])('the sample tune is %i seconds long when asked', async (seconds) => {
  expect(await durationOf(await sample('music', { seconds }))).toBeCloseTo(seconds, 0);
});

test.each(['image', 'edit', 'animate', 'music'])('the fake for %s obeys a mark', async (tool) => {
  const input = { prompt: 'Dusk #refuse', aspectRatio: '1:1', seconds: 15 };

  expect(await sample(tool, input)).toBe('refused');
});
