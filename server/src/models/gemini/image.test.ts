import { describe, expect, test } from 'vitest';
import { withGemini } from '../../../../test/support/gemini-media.ts';
import { jpeg } from '../../../../test/support/sample-files.ts';
import { serverForFile } from '../../../../test/support/test-server.ts';

const server = serverForFile();
const kite = await jpeg({ background: 'red' });

// These replies are written from the SDK's types, not recorded.
const reply = (finishReason, ...parts) => ({
  body: { candidates: [{ finishReason, content: { parts } }] },
});
const picture = (bytes) => ({
  inlineData: { mimeType: 'image/jpeg', data: bytes.toString('base64') },
});

test('an image is asked for in the chosen shape, with the safety filters on', async () => {
  const gemini = await withGemini(server, reply('STOP', picture(kite)));

  await gemini.run('image', { prompt: 'A kite', aspectRatio: '16:9' });

  expect(gemini.requests[0].body).toMatchObject({
    contents: [{ parts: [{ text: expect.stringMatching(/A kite$/) }] }],
    generationConfig: { responseModalities: ['IMAGE'], imageConfig: { aspectRatio: '16:9' } },
    safetySettings: { length: 4 },
  });
});

test('an edit sends the photo before the instruction', async () => {
  const gemini = await withGemini(server, reply('STOP', picture(kite)));

  await gemini.run('edit', { prompt: 'Make it blue' });

  expect(gemini.requests[0].body.contents[0].parts).toMatchObject([
    { inlineData: { mimeType: 'image/jpeg' } },
    { text: expect.stringMatching(/Make it blue$/) },
  ]);
});

test("a sketch from the model's thinking is not the result", async () => {
  const sketch = { ...picture(await jpeg()), thought: true };
  const gemini = await withGemini(server, reply('STOP', sketch, picture(kite), sketch));

  expect(await gemini.run('image')).toMatchObject({ file: kite, charged: 4 });
});

describe.each(['image', 'edit'])('for an %s', (tool) => {
  test.each([
    ['a filtered picture', 'refused', reply('IMAGE_SAFETY')],
    ['a forbidden picture', 'refused', reply('IMAGE_PROHIBITED_CONTENT', picture(kite))],
    ['words in place of a picture', 'failed', reply('STOP', { text: 'Kites fly.' })],
    ['no picture', 'failed', reply('NO_IMAGE')],
    ['bytes that are no picture', 'failed', reply('STOP', picture(Buffer.from('<html>')))],
  ])('%s is refunded as %s', async (_, errorCode, answer) => {
    const gemini = await withGemini(server, answer);

    expect(await gemini.run(tool)).toMatchObject({ errorCode, charged: 0 });
  });
});

test.each(['image', 'edit', 'music'])('%s that is never answered is refunded', async (tool) => {
  const gemini = await withGemini(server, () => undefined);
  const job = await gemini.start(tool);
  await expect.poll(gemini.calls).toHaveLength(1);

  server.clock.advance({ minutes: 10 });

  expect(await job.ended()).toMatchObject({ errorCode: 'timeout' });
  expect(await gemini.user.credits()).toBe(500);
});
