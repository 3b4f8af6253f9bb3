import { wavOf } from '../../../server/src/media/wav.ts';
import type { SpeechModel } from '../../../server/src/models/speech-models.ts';
import { obeyMarks } from './marks.ts';
import type { Pace } from './pace.ts';

const SAMPLE_RATE = 24_000;
const CHARACTERS_PER_SECOND = 15;
const PITCH = { clear: 220, warm: 185, bright: 262, deep: 110 };

/** One second of a soft hum that swells four times, like syllables. */
function hum(pitch: number): Buffer {
  const samples = Int16Array.from({ length: SAMPLE_RATE }, (_, index) => {
    const turn = (2 * Math.PI * index) / SAMPLE_RATE;
    return 4000 * Math.sin(pitch * turn) * Math.sin(2 * turn) ** 2;
  });
  return Buffer.from(samples.buffer);
}

/** Hums for as long as the text would take to say. A longer text takes longer to make. */
export function fakeSpeech(pace: Pace): SpeechModel {
  return {
    async speak({ text, voice }, { signal }) {
      const finish = await obeyMarks(text, signal);
      if (finish === 'blocked') return { finish };
      await pace(300 + 4 * text.length, signal);
      const samples = Math.ceil((text.length / CHARACTERS_PER_SECOND) * SAMPLE_RATE);
      const bytes = await wavOf(Buffer.alloc(2 * samples, hum(PITCH[voice])), SAMPLE_RATE);
      return { finish, media: { mimeType: 'audio/wav', bytes } };
    },
  };
}
