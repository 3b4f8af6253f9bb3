import { expect, test } from 'vitest';
import { jpeg } from '../../../test/support/sample-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { UNREADABLE_MARK } from './solve.ts';

const server = serverForFile();

/** Solves a photo with a model that streams these pieces. */
async function solveWith(pieces) {
  let request;
  async function write(asked) {
    request = asked;
    for (const piece of pieces) asked.onText(piece);
    return { finish: 'stop', text: pieces.join('') };
  }
  server.useModels({ text: { write } });

  const user = await server.subscriber();
  const { id: uploadId } = await user.upload(await jpeg());
  const stream = await user.streamJob('solve', {
    messages: [{ role: 'user', text: '', uploadId }],
  });
  return { ...(await stream.ended()), streamed: stream.text(), request };
}

test('the model sees the photo', async () => {
  const { request } = await solveWith(['> 2 + 2']);

  expect(request.turns[0].image.mimeType).toBe('image/jpeg');
});

test('the model is told to begin with the question', async () => {
  const { request } = await solveWith(['> 2 + 2']);

  expect(request.instructions).toContain('Begin with the question exactly as you read it');
});

test('an answer that starts like the mark is kept whole', async () => {
  const { output } = await solveWith(['> UN', 'ESCO stands for what?']);

  expect(output).toBe('> UNESCO stands for what?');
});

test('an answer that starts like the mark is streamed whole', async () => {
  const { streamed } = await solveWith(['> UN', 'ESCO stands for what?']);

  expect(streamed).toBe('> UNESCO stands for what?');
});

test.each([
  ['whole', [UNREADABLE_MARK]],
  ['letter by letter', [...UNREADABLE_MARK]],
  ['in bold, with an apology', ['> **', UNREADABLE_MARK, '**', ' Sorry, it is blurred.']],
])('an unreadable photo is refunded with no text, when the mark comes %s', async (_, pieces) => {
  expect(await solveWith(pieces)).toMatchObject({
    errorCode: 'unreadable',
    refundedCredits: 2,
    output: null,
    streamed: '',
  });
});
