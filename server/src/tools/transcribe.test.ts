import { MEGABYTE } from '@multitool/contract';
import { MkvOutputFormat, MovOutputFormat, Mp4OutputFormat } from 'mediabunny';
import { expect, test } from 'vitest';
import { silentAac } from '../../../dev/preview/silent-aac.ts';
import {
  compressedSilence,
  durationOf,
  silence,
  silentAmr,
} from '../../../test/support/sample-files.ts';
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

test('a recording of 55 minutes is transcribed to its end', async () => {
  const { output } = await transcribed(silentAac(55 * 60));

  expect(output.segments.at(-1).end).toBeCloseTo(55 * 60, 0);
});

test('the model hears only the minutes that are paid for, and a moment on each side', async () => {
  const sounds = modelReplies();

  await transcribed(await silence(240), { fromMinute: 1, minutes: 2 });

  expect(await durationOf(sounds[0].bytes)).toBeCloseTo(126, 0);
});

test('uncompressed sound in packets of two minutes is cut to the paid minute', async () => {
  const sounds = modelReplies();
  const file = await silence(240, { format: new MovOutputFormat(), packetSeconds: 120 });

  await transcribed(file, { fromMinute: 1, minutes: 1 });

  expect(await durationOf(sounds[0].bytes)).toBeCloseTo(66);
});

test('a minute that begins inside a long packet is timed from the start of the recording', async () => {
  modelReplies();
  const file = await silence(240, { format: new MovOutputFormat(), packetSeconds: 120 });

  const job = await transcribed(file, { fromMinute: 3 });

  expect(job.output.segments[0].start).toBeCloseTo(177 + HELLO.start);
});

test('the samples of any number of voices last no longer than the paid minutes', async () => {
  const sounds = modelReplies();
  const voices = Array(100).fill({ speaker: 1, start: 0, end: 15 });

  await transcribed(await silence(240), { fromMinute: 3, voices });

  expect(await durationOf(sounds.at(-1).bytes)).toBeLessThanOrEqual(60);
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

test.each(['aac', 'opus'])('%s that outlasts its timestamps reaches no model', async (codec) => {
  const sounds = modelReplies();

  const job = await transcribed(
    await compressedSilence(2, { format: new Mp4OutputFormat(), codec }),
  );

  expect(job).toMatchObject({ errorCode: 'unsupported_media', refundedCredits: 1 });
  expect(sounds).toEqual([]);
});

test.each(['samr', 'sawb'])('AMR of the band %s is cut to the paid minutes too', async (band) => {
  const sounds = modelReplies();
  await transcribed(await silentAmr(240, { band }), { minutes: 1 });
  expect(await durationOf(sounds[0].bytes)).toBeCloseTo(63, 0);
});

test.each([
  ['outlasts its timestamps', 20, { claims: 2 }],
  ['is one packet of ten minutes', 600, { packets: 1 }],
  ['is one packet of eight hours', 8 * 3600, { packets: 1 }],
])('AMR that %s reaches no model', async (_, seconds, flaw) => {
  const sounds = modelReplies();
  const job = await transcribed(await silentAmr(seconds, flaw), { minutes: 1 });
  expect(job).toMatchObject({ errorCode: 'unsupported_media', refundedCredits: 1 });
  expect(sounds).toEqual([]);
});

test('no request holds over 20 minutes, however many are paid for', async () => {
  const sounds = modelReplies();

  await transcribed(await silentAmr(25 * 60, { packets: 1 }), { minutes: 14 });

  expect(sounds.length).toBe(0);
});

test('a huge packet is not copied again for each of hundreds of voices', async () => {
  modelReplies();
  const packet = { codec: 'aac', packets: 1, data: Buffer.alloc(MEGABYTE) };
  const file = await compressedSilence(60, { format: new Mp4OutputFormat(), ...packet });
  const voices = Array(200).fill({ speaker: 1, start: 0, end: 1 });
  expect((await transcribed(file, { voices })).errorCode).toBe('unsupported_media');
});

test.each([
  ['no speech', { words: [] }, 'unreadable'],
  ['a refusal', { finish: 'blocked' }, 'refused'],
  ['a transcript that breaks off', { finish: 'length' }, 'failed'],
])('%s is refunded', async (_, reply, errorCode) => {
  modelReplies(reply);

  expect(await transcribed(await silence(61))).toMatchObject({ errorCode, refundedCredits: 2 });
});
