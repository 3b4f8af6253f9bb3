import { voiceSamples } from '@multitool/contract';
import { expect, test } from 'vitest';
import { toolContext } from '../../../test/support/tool-context.ts';
import { wavOf } from '../media/wav.ts';
import { transcribe } from './transcribe.ts';

const SAMPLE_RATE = 4000;
const BYTES_A_SECOND = 2 * SAMPLE_RATE;

// A recording has a letter for who talks in each minute. A piece is 14 minutes long.
const B_THEN_A = 'B' + 'A'.repeat(13);

/** A word a second, with the voices counted afresh in each sound, as the provider does. */
function wordsIn({ bytes, durationSeconds }) {
  const voices = Array.from(
    { length: Math.floor(durationSeconds) },
    (_, second) => bytes[(second + 0.5) * BYTES_A_SECOND],
  );
  const inOrder = [...new Set(voices)];
  return voices.map((voice, start) => ({
    text: 'so ',
    start,
    end: start + 0.9,
    speaker: inOrder.indexOf(voice) + 1,
  }));
}

/** `mishear` changes the words that the model finds in the samples, which are the shortest sound. */
async function linesOf(minutes, { mishear = (words) => words, ...input } = {}) {
  const samples = [...minutes].map((letter) => Buffer.alloc(60 * BYTES_A_SECOND, letter));
  const bytes = await wavOf(Buffer.concat(samples), SAMPLE_RATE);
  const media = { readRecording: async () => ({ bytes, durationSeconds: 60 * minutes.length }) };
  async function hear(sound) {
    const words = wordsIn(sound);
    return { finish: 'stop', words: sound.durationSeconds < 60 ? mishear(words) : words };
  }
  const context = toolContext({ media, models: { transcription: { transcribe: hear } } });
  return (await transcribe(input, context)).output.segments;
}

const turnsOf = (lines) =>
  lines.map(({ speaker }) => speaker).filter((speaker, index, all) => speaker !== all[index - 1]);

test('someone who is silent for a quarter of an hour comes back under their own number', async () => {
  expect(turnsOf(await linesOf(`${B_THEN_A}AAB`))).toEqual([1, 2, 1]);
});

test('a voice that first speaks in a later piece gets the next number', async () => {
  expect(turnsOf(await linesOf(`${B_THEN_A}AC`))).toEqual([1, 2, 3]);
});

test('speakers keep their numbers in minutes that are bought later', async () => {
  const voices = voiceSamples(await linesOf('ABBAC', { minutes: 2 }));

  const rest = await linesOf('ABBAC', { fromMinute: 2, voices });

  expect(turnsOf(rest)).toEqual([2, 1, 3]);
});

test.each([
  ['hears no words in their samples', () => []],
  ['takes two of them for one', (words) => words.map((word) => ({ ...word, speaker: 1 }))],
])("nobody gets someone else's number if the model %s", async (_, mishear) => {
  expect(turnsOf(await linesOf(`${B_THEN_A}AB`, { mishear }))).toEqual([1, 2, 3, 4]);
});
