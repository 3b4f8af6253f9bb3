import { expect, test } from 'vitest';
import { withGemini } from '../../../../test/support/gemini-media.ts';
import { errorReply, interactionWith } from '../../../../test/support/gemini-replies.ts';
import { durationOf, silence, videoWithoutSound } from '../../../../test/support/sample-files.ts';
import { serverForFile } from '../../../../test/support/test-server.ts';

const server = serverForFile();

// These replies are written from the SDK's types, not recorded.
const CLIP = interactionWith({
  type: 'audio',
  mime_type: 'audio/wav',
  data: (await silence(30)).toString('base64'),
});

test('the provider is told to keep nothing', async () => {
  const gemini = await withGemini(server, CLIP);

  await gemini.run('music', { prompt: 'Calm piano' });

  expect(gemini.requests[0].body).toMatchObject({ input: 'Calm piano', store: false });
});

test.each([15, 30])('music that is ordered at %i seconds lasts that long', async (seconds) => {
  const gemini = await withGemini(server, CLIP);

  const { file } = await gemini.run('music', { seconds });

  expect(await durationOf(file)).toBeCloseTo(seconds, 0);
});

test.each([
  ['a refused request', 'refused', errorReply(400, 'prohibited_content')],
  ['a filtered clip', 'refused', { body: { status: 'failed', errors: [{ code: 'recitation' }] } }],
  ['lyrics without sound', 'failed', interactionWith({ type: 'text', text: 'La la' })],
  ['a server error', 'failed', errorReply(500, 'api_error')],
])('%s is refunded as %s', async (_, errorCode, answer) => {
  const gemini = await withGemini(server, answer);

  expect(await gemini.run('music')).toMatchObject({ errorCode, charged: 0 });
});

test("a clip that cannot be shortened is our failure, not the user's", async () => {
  const data = (await videoWithoutSound()).toString('base64');
  const gemini = await withGemini(server, interactionWith({ type: 'audio', data }));

  expect((await gemini.run('music', { seconds: 15 })).errorCode).toBe('failed');
});

test('a server error is not tried again, since that could buy the clip twice', async () => {
  const gemini = await withGemini(server, errorReply(500, 'api_error'));

  await gemini.run('music');

  expect(gemini.requests).toHaveLength(1);
});

test('a rate limit is tried once more, and then refunded', async () => {
  const gemini = await withGemini(server, errorReply(429, 'rate_limit_exceeded'));

  expect(await gemini.run('music')).toMatchObject({ errorCode: 'busy', charged: 0 });
  expect(gemini.requests).toHaveLength(2);
});
