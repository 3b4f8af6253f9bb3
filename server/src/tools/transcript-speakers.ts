import { voiceSamples, type Segment, type VoiceSample } from '@multitool/contract';
import type { Span } from '../media/span-packets.ts';
import type { Word } from '../models/speech-models.ts';
import { PIECE_SECONDS, wordsWithin } from './transcript-pieces.ts';

interface Listener {
  /** Has the model hear some spans in a row. `ends` says where each ended in that sound. */
  hear: (spans: Span[]) => Promise<{ words: Word[]; ends: number[] }>;
  /** The samples last no longer than this in all, however many voices the input names. */
  paidSeconds: number;
}

type Speaker = Word['speaker'];

const SAMPLE_SECONDS = 15;

/**
 * Each piece counts its speakers afresh. So the model hears a sample of every speaker of every
 * piece in one more request, and those that it takes for one voice get one number.
 */
export async function joinSpeakers(
  known: VoiceSample[],
  pieces: Segment[][],
  listener: Listener,
): Promise<Segment[]> {
  const sampled = pieces.map((lines) => ({ lines, samples: voiceSamples(lines) }));
  const found = sampled.flatMap(({ samples }) => samples);
  const isOnlyPiece = known.length === 0 && pieces.length === 1;
  if (isOnlyPiece || found.length === 0) return pieces.flat();

  const voices = await voicesOf([...known, ...found], listener);
  const numbers = new Map(withSureVoices(known, voices).map((one) => [one.voice, one.speaker]));
  let highest = Math.max(0, ...known.map(({ speaker }) => speaker));

  function numberOf(voice: Speaker): number {
    // A speaker in doubt gets a new number, and never someone else's.
    if (voice === null) return ++highest;
    const number = numbers.get(voice) ?? ++highest;
    numbers.set(voice, number);
    return number;
  }

  return sampled.flatMap(({ lines, samples }) => {
    const renumbered = new Map<Speaker, number>(
      withSureVoices(samples, voices).map(({ speaker, voice }) => [speaker, numberOf(voice)]),
    );
    return lines.map((line) => ({ ...line, speaker: renumbered.get(line.speaker) ?? null }));
  });
}

/** The voice that says most of each sample's words. */
async function voicesOf(
  samples: VoiceSample[],
  { hear, paidSeconds }: Listener,
): Promise<Map<VoiceSample, Speaker>> {
  const inAll = Math.min(paidSeconds, PIECE_SECONDS);
  const seconds = Math.min(SAMPLE_SECONDS, inAll / samples.length);
  const { words, ends } = await hear(
    samples.map(({ start, end }) => ({ start, end: Math.min(end, start + seconds) })),
  );
  return new Map(
    samples.map((sample, index) => {
      const said = wordsWithin({ start: ends[index - 1] ?? 0, end: ends[index] ?? 0 }, words);
      const byVoice = [...Map.groupBy(said, ({ speaker }) => speaker)];
      const [voice = null] = byVoice.find(([, own]) => own.length > said.length / 2) ?? [];
      return [sample, voice];
    }),
  );
}

/** Two speakers that a whole piece told apart are in doubt if their samples pass for one voice. */
function withSureVoices(samples: VoiceSample[], voices: Map<VoiceSample, Speaker>) {
  return samples.map((sample) => {
    const voice = voices.get(sample) ?? null;
    const isShared = samples.some((other) => other !== sample && voices.get(other) === voice);
    return { speaker: sample.speaker, voice: isShared ? null : voice };
  });
}
