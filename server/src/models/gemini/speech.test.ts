import { expect, test } from 'vitest';
import { interactionWith } from '../../../../test/support/gemini-replies.ts';
import { loopbackProvider, modelCall } from '../../../../test/support/loopback-provider.ts';
import { durationOf, silence } from '../../../../test/support/sample-files.ts';
import { geminiSpeech } from './speech.ts';

const sound = (bytes, fields) =>
  interactionWith({ type: 'audio', data: bytes.toString('base64'), ...fields });

async function speak(reply) {
  const { geminiSettings, requests } = await loopbackProvider(reply);
  const request = { text: 'Boil the water.', voice: 'warm' };
  return { ...(await geminiSpeech(geminiSettings).speak(request, modelCall())), requests };
}

test('the text is sent as it is, in the chosen voice, and not stored', async () => {
  const { requests } = await speak(sound(await silence(1), { mime_type: 'audio/wav' }));

  expect(requests[0].body).toMatchObject({
    input: 'Boil the water.',
    store: false,
    response_format: { type: 'audio' },
    generation_config: { speech_config: [{ voice: 'Sulafat' }] },
  });
});

test('a WAV file is passed on unchanged', async () => {
  const wav = await silence(1);

  const { media } = await speak(sound(wav, { mime_type: 'audio/wav' }));

  expect(media.bytes.equals(wav)).toBe(true);
});

test.each([
  [{ mime_type: 'audio/l16' }, 1],
  [{ mime_type: 'audio/L16;codec=pcm;rate=12000' }, 2],
  [{ mime_type: 'audio/l16', sample_rate: 8000 }, 3],
])('bare samples marked %o become a WAV file at their rate', async (fields, seconds) => {
  const { media } = await speak(sound(Buffer.alloc(48_000), fields));

  expect(await durationOf(media.bytes)).toBe(seconds);
});

test('a reply without sound has no media', async () => {
  expect((await speak(interactionWith({ type: 'text', text: 'No.' }))).media).toBeUndefined();
});
