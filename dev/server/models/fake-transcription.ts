import type { TranscriptionModel, Word } from '../../../server/src/models/speech-models.ts';
import { obeyMarks } from './marks.ts';
import type { Pace } from './pace.ts';

/** Two speakers, in turn. */
const TURNS = [
  'This is a sample transcript. No model has listened to the recording.',
  'So the words are made up, but the times run to the end of the sound?',
  'They do. Tap any line, and the recording plays from that moment. You can also copy the text or export it.',
  'Good. With a model key, what was really said appears here instead.',
];
const ROUND_SECONDS = 30;

const ROUND = TURNS.flatMap((turn, index) =>
  turn.split(' ').map((word) => ({ text: `${word} `, speaker: (index % 2) + 1 })),
);

function wordsLasting(seconds: number): Word[] {
  const step = ROUND_SECONDS / ROUND.length;
  return Array.from({ length: Math.ceil(seconds / ROUND_SECONDS) }, () => ROUND)
    .flat()
    .map((word, index) => ({
      ...word,
      start: index * step,
      end: Math.min(seconds, (index + 0.9) * step),
    }))
    .filter(({ start }) => start < seconds);
}

/** A recording has no prompt, so marks are looked for in its samples. */
export function fakeTranscription(pace: Pace): TranscriptionModel {
  return {
    async transcribe({ bytes, durationSeconds }, { signal }) {
      const finish = await obeyMarks(bytes.toString('latin1'), signal);
      await pace(800 + 5 * durationSeconds, signal);
      return { finish, words: finish === 'stop' ? wordsLasting(durationSeconds) : [] };
    },
  };
}
