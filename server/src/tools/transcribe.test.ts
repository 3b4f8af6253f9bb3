import { MkvOutputFormat } from 'mediabunny';
import { expect, test } from 'vitest';
import { silentAac } from '../../../dev/preview/silent-aac.ts';
import { durationOf } from '../../../test/support/gemini-media.ts';
import { silence } from '../../../test/support/sample-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();
const HELLO = { text: 'Hello.', start: 10, end: 11, speaker: 1 };

async function transcribed(bytes, span) {
  const user = await server.subscriber();
  const { id } = await user.upload(bytes);
  return user.runJob('transcribe', { uploadId: id, ...span });
}

/** Has the model give this reply, and returns the sounds that it is sent. */
function modelReplies(reply) {
  const sounds = [];
  async function transcribe(sound) {
    sounds.push(sound);
    return { finish: 'stop', words: [HELLO], ...reply };
  }
  server.useModels({ transcription: { transcribe } });
  return sounds;
}

test('55 minutes cost 55 credits, and keep their two speakers to the end', async () => {
  const { costCredits, output } = await transcribed(silentAac(55 * 60));

  expect(costCredits).toBe(55);
  expect(output.segments.at(-1).end).toBeCloseTo(55 * 60, 0);
  expect(new Set(output.segments.map(({ speaker }) => speaker))).toEqual(new Set([1, 2]));
});

test('the model hears only the minutes that are paid for, and a moment on each side', async () => {
  const sounds = modelReplies();

  const job = await transcribed(await silence(240), { fromMinute: 1, minutes: 2 });

  expect(job.costCredits).toBe(2);
  expect(await durationOf(sounds[0].bytes)).toBeCloseTo(126, 0);
});

test('later minutes are timed from the start of the recording', async () => {
  modelReplies();

  const job = await transcribed(await silence(240), { fromMinute: 3 });

  expect(job.output.segments[0].start).toBeCloseTo(177 + HELLO.start, 0);
});

test('sound in a video container reaches the model as a sound file', async () => {
  const sounds = modelReplies();

  await transcribed(await silence(20, { format: new MkvOutputFormat(), startsAt: 500 }));

  expect(sounds[0].mimeType).toBe('audio/wav');
  expect(await durationOf(sounds[0].bytes)).toBe(20);
});

test.each([
  ['no speech', { words: [] }, 'unreadable'],
  ['a refusal', { finish: 'blocked' }, 'refused'],
  ['a transcript that breaks off', { finish: 'length' }, 'failed'],
])('%s is refunded', async (_, reply, errorCode) => {
  modelReplies(reply);

  expect(await transcribed(await silence(61))).toMatchObject({ errorCode, refundedCredits: 2 });
});
