import { expect, test } from 'vitest';
import { question } from '../../../test/support/held-text.ts';
import { jpeg, silence } from '../../../test/support/sample-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

const slides = { notes: 'Tides', tone: 'friendly' };
const withPhoto = (uploadId) => ({ messages: [{ role: 'user', text: '', uploadId }] });
const PHOTO_TOOLS = [
  ['chat', 1, withPhoto],
  ['solve', 2, withPhoto],
  ['edit', 5, (uploadId) => ({ uploadId, prompt: 'Warmer' })],
  ['animate', 30, (uploadId) => ({ uploadId })],
];

test.each([
  ['study', 1, question()],
  ['image', 4, { prompt: 'A kite', aspectRatio: '1:1' }],
  ['document', 6, { type: 'essay', words: 500, notes: 'Tides' }],
  ['slides', 0, { ...slides, step: 'outline', slideCount: 3 }],
  ['slides', 8, { ...slides, step: 'deck', outline: Array(3).fill({ title: 'A', bullets: [] }) }],
  ['research', 6, { topic: 'Tides', depth: 'standard' }],
  ['research', 12, { topic: 'Tides', depth: 'deep' }],
  ['music', 8, { prompt: 'Waltz', seconds: 15 }],
  ['music', 15, { prompt: 'Waltz', seconds: 30 }],
  ['tts', 1, { text: `**${'a'.repeat(1000)}**` }],
  ['tts', 2, { text: 'a'.repeat(1001) }],
])('%s can cost %d', async (tool, cost, input) => {
  const user = await server.subscriber();

  expect((await user.putJob(tool, input)).body.costCredits).toBe(cost);
});

test.each(PHOTO_TOOLS)('%s with a photo costs %d', async (tool, cost, inputWith) => {
  const user = await server.subscriber();
  const photo = await user.upload(await jpeg());

  expect((await user.putJob(tool, inputWith(photo.id))).body.costCredits).toBe(cost);
});

test.each(PHOTO_TOOLS)("%s does not find another user's photo", async (tool, _, inputWith) => {
  const photo = await (await server.subscriber()).upload(await jpeg());
  const user = await server.subscriber();

  expect((await user.putJob(tool, inputWith(photo.id))).status).toBe(404);
});

test.each([
  [{}, 3],
  [{ minutes: 2 }, 2],
  [{ fromMinute: 2, minutes: 5 }, 1],
])('transcribing %j of 121 seconds costs %d', async (part, cost) => {
  const user = await server.subscriber();
  const { id: uploadId } = await user.upload(await silence(121));

  expect((await user.putJob('transcribe', { uploadId, ...part })).body.costCredits).toBe(cost);
});

test('a transcription that starts past the end is refused', async () => {
  const user = await server.subscriber();
  const { id: uploadId } = await user.upload(await silence(5));

  const { body } = await user.putJob('transcribe', { uploadId, fromMinute: 1 });

  expect(body.error.code).toBe('invalid_input');
});

test('a file of the wrong kind is refused before any charge', async () => {
  const user = await server.subscriber();
  const { id: uploadId } = await user.upload(await jpeg());

  expect((await user.putJob('transcribe', { uploadId })).status).toBe(415);
  expect(await user.ledger()).toMatchObject([{ type: 'grant' }]);
});

test('text with nothing to say aloud is refused', async () => {
  const user = await server.subscriber();

  const { body } = await user.putJob('tts', { text: '```\nprint(1)\n```' });

  expect(body.error.code).toBe('invalid_input');
});
