import { describe, expect, test } from 'vitest';
import {
  fileInState,
  transcriptReply,
  uploadReplies,
} from '../../../../test/support/gemini-replies.ts';
import { loopbackProvider, modelCall } from '../../../../test/support/loopback-provider.ts';
import { geminiTranscription } from './transcription.ts';

const SOUND = { mimeType: 'audio/m4a', bytes: Buffer.from('sound'), durationSeconds: 60 };
const DELETED = { body: {} };
const BROKEN = { status: 500, body: {} };
const DELETION = { method: 'DELETE', url: '/v1beta/files/sound' };

async function providerWith(...replies) {
  const { geminiSettings, requests } = await loopbackProvider(...replies);
  const transcribe = (sound, signal) =>
    geminiTranscription(geminiSettings).transcribe({ ...SOUND, ...sound }, modelCall(signal));
  return { requests, transcribe };
}

async function wordsFrom(...transcript) {
  const provider = await providerWith(...uploadReplies(), transcriptReply(...transcript), DELETED);
  return (await provider.transcribe()).words;
}

const textsOf = (words) => words.map(({ text }) => text);

describe('the request', () => {
  test('names the uploaded file, and asks for timed words and speakers', async () => {
    const provider = await providerWith(...uploadReplies(), transcriptReply('Hi'), DELETED);

    await provider.transcribe();

    expect(provider.requests[1].bytes).toEqual(SOUND.bytes);
    expect(provider.requests[2].body).toMatchObject({
      store: false,
      input: [{ type: 'audio', uri: 'https://files.example/sound', mime_type: 'audio/m4a' }],
      generation_config: {
        transcription_config: {
          mode: {
            type: 'verbatim',
            timestamp_granularities: ['word'],
            diarization_mode: 'speaker',
          },
        },
      },
    });
  });

  test('asks for no speakers past the length that the provider allows', async () => {
    const provider = await providerWith(...uploadReplies(), transcriptReply('Hi'), DELETED);

    await provider.transcribe({ durationSeconds: 901 });

    expect(provider.requests[2].bytes.toString()).not.toContain('diarization');
  });

  test('waits until the file is active', async () => {
    const replies = [fileInState('ACTIVE'), transcriptReply('Hi'), DELETED];
    const provider = await providerWith(...uploadReplies('PROCESSING'), ...replies);

    await provider.transcribe();

    expect(provider.requests.slice(2).map(({ method }) => method)).toEqual([
      'GET',
      'POST',
      'DELETE',
    ]);
  });
});

describe('the uploaded file', () => {
  test('is deleted when the provider cannot read it', async () => {
    const provider = await providerWith(...uploadReplies('FAILED'), DELETED);

    await expect(provider.transcribe()).rejects.toMatchObject({ code: 'failed' });

    expect(provider.requests.at(-1)).toMatchObject(DELETION);
  });

  test('is deleted when the model fails', async () => {
    const provider = await providerWith(...uploadReplies(), BROKEN, DELETED);

    await expect(provider.transcribe()).rejects.toMatchObject({ code: 'failed' });

    expect(provider.requests.at(-1)).toMatchObject(DELETION);
  });

  test('is deleted when the job is canceled', async () => {
    const job = new AbortController();
    const provider = await providerWith(...uploadReplies(), () => job.abort(), DELETED);

    await expect(provider.transcribe({}, job.signal)).rejects.toThrow('aborted');

    expect(provider.requests.at(-1)).toMatchObject(DELETION);
  });

  test('failing to be deleted does not lose the transcript', async () => {
    const provider = await providerWith(...uploadReplies(), transcriptReply('Hi'), BROKEN);

    expect((await provider.transcribe()).words).toHaveLength(1);
  });
});

describe('words', () => {
  test('have their times in seconds', async () => {
    expect((await wordsFrom('Good morning'))[1]).toMatchObject({ start: 1, end: 1.9 });
  });

  test('have speakers counted from 1, in order of appearance', async () => {
    const words = await wordsFrom('Yes no yes', [
      ['Yes', 'spk:3'],
      ['no', 'spk:0'],
      ['yes', 'spk:3'],
    ]);

    expect(words.map(({ speaker }) => speaker)).toEqual([1, 2, 1]);
  });

  test('keep the punctuation on their own side', async () => {
    const words = await wordsFrom('Hola. ¿Qué tal?', ['Hola', 'Qué', 'tal']);

    expect(textsOf(words)).toEqual(['Hola. ', '¿Qué ', 'tal? ']);
  });

  test('get no spaces between them in Japanese', async () => {
    const words = await wordsFrom('薬は「食後」です。', ['薬', 'は', '食後', 'です']);

    expect(textsOf(words)).toEqual(['薬', 'は', '「食後」', 'です。 ']);
  });

  test('lose no text when one is spelt otherwise than in the transcript', async () => {
    const words = await wordsFrom('Take 20 drops', ['Take', 'twenty', 'drops']);

    expect(textsOf(words).join('')).toBe('Take 20 drops ');
  });

  test('keep their times when the one that is spelt otherwise also comes later', async () => {
    const timed = ['Take', 'two', 'drops', 'and', 'two', 'more'];

    const words = await wordsFrom('Take 2 drops and two more', timed);

    expect(words.map(({ start }) => start)).toEqual([0, 2, 3, 4, 5]);
  });

  test('are none when nothing was said', async () => {
    expect(await wordsFrom('', [])).toEqual([]);
  });

  test('without any times are a failure', async () => {
    await expect(wordsFrom('Good morning', [])).rejects.toMatchObject({ code: 'failed' });
  });
});
