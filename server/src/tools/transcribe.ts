import {
  minutesToTranscribe,
  startedMinutes,
  type Segment,
  type TranscribeInput,
} from '@multitool/contract';
import { AppError } from '../errors.ts';
import type { Recording } from '../media/job-media.ts';
import type { Span } from '../media/span-packets.ts';
import type { Word } from '../models/speech-models.ts';
import { fewAtATime } from './few-at-a-time.ts';
import { requireWhole } from './replies.ts';
import type { ToolContext, ToolFunction } from './tool.ts';
import { keptWords, piecesOf } from './transcript-pieces.ts';
import { segmentsOf } from './transcript-segments.ts';
import { joinSpeakers } from './transcript-speakers.ts';

export const transcribe: ToolFunction<'transcribe'> = async (input, context) => {
  context.progress.stage('transcribing');
  const recording = await context.media.readRecording(input.uploadId);
  const segments = await transcribeInPieces(recording, input, context);
  if (segments.length === 0) throw new AppError('unreadable', 'The recording holds no speech');
  return { output: { segments } };
};

async function transcribeInPieces(
  recording: Recording,
  input: TranscribeInput,
  context: ToolContext,
): Promise<Segment[]> {
  const { soundCutter } = await import('../media/sound-track.ts');
  const cut = await soundCutter(recording.bytes);
  const pieces = piecesOf(paidSpan(recording, input), recording.durationSeconds);
  const heardPieces = fewAtATime(pieces, context.signal, async ({ heard, kept }, signal) => {
    const sound = await cut(heard);
    return { kept, startsAt: sound.startsAt, words: await wordsIn(sound, { ...context, signal }) };
  });
  const lines = keptWords(await Array.fromAsync(heardPieces)).map(segmentsOf);

  return joinSpeakers(input.voices ?? [], lines, {
    paidSeconds: 60 * minutesToTranscribe(recording.durationSeconds, input),
    async hear(samples) {
      const sound = await cut(...samples);
      return { ends: sound.ends, words: await wordsIn(sound, context) };
    },
  });
}

function paidSpan({ durationSeconds }: Recording, input: TranscribeInput): Span {
  const fromMinute = input.fromMinute ?? 0;
  const toMinute = fromMinute + minutesToTranscribe(durationSeconds, input);
  const isLast = toMinute === startedMinutes(durationSeconds);
  return { start: fromMinute * 60, end: isLast ? Infinity : toMinute * 60 };
}

async function wordsIn(sound: Recording, context: ToolContext): Promise<Word[]> {
  return requireWhole(await context.models.transcription.transcribe(sound, context)).words;
}
