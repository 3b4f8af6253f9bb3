import { expect, test } from 'vitest';
import { durationOf, withGemini } from '../../../../test/support/gemini-media.ts';
import { silence } from '../../../../test/support/sample-files.ts';
import { serverForFile } from '../../../../test/support/test-server.ts';

const server = serverForFile();

// These replies are written from the SDK's types, not recorded.
const completed = (...content) => ({
  body: { status: 'completed', steps: [{ type: 'model_output', content }] },
});
const error = (status, code) => ({ status, body: { error: { code, message: 'No' } } });
const CLIP = completed({
  type: 'audio',
  mime_type: 'audio/wav',
  data: (await silence(30)).toString('base64'),
});

test('the provider is told to keep nothing', async () => {
  const gemini = await withGemini(server, CLIP);

  await gemini.run('music', { prompt: 'Calm piano' });

  expect(gemini.requests[0].body).toMatchObject({ input: 'Calm piano', store: false });
});

test.each([
  [15, 8],
  [30, 15],
])('%i seconds of music cost %i credits', async (seconds, credits) => {
  const gemini = await withGemini(server, CLIP);

  const { file, charged } = await gemini.run('music', { seconds });

  expect(await durationOf(file)).toBeCloseTo(seconds, 0);
  expect(charged).toBe(credits);
});

test.each([
  ['a refused request', 'refused', error(400, 'prohibited_content')],
  ['a filtered clip', 'refused', { body: { status: 'failed', errors: [{ code: 'recitation' }] } }],
  ['lyrics without sound', 'failed', completed({ type: 'text', text: 'La la' })],
  ['a server error', 'failed', error(500, 'api_error')],
])('%s is refunded as %s, and not tried again', async (_, errorCode, answer) => {
  const gemini = await withGemini(server, answer);

  expect(await gemini.run('music')).toMatchObject({ errorCode, charged: 0 });
  expect(gemini.requests).toHaveLength(1);
});

test('a rate limit is tried once more, and then refunded', async () => {
  const gemini = await withGemini(server, error(429, 'rate_limit_exceeded'));

  expect(await gemini.run('music')).toMatchObject({ errorCode: 'busy', charged: 0 });
  expect(gemini.requests).toHaveLength(2);
});
