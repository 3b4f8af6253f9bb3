import { minutesToTranscribe, startedMinutes, type TranscribeInput } from '@multitool/contract';
import { AppError } from '../errors.ts';
import type { Recording } from '../media/job-media.ts';
import type { Span } from '../media/sound-track.ts';
import { brokenOff } from '../models/provider-errors.ts';
import type { Word } from '../models/speech-models.ts';
import { fewAtATime } from './few-at-a-time.ts';
import { throwIfRefused } from './replies.ts';
import type { ToolContext, ToolFunction } from './tool.ts';
import { joinPiece, piecesOf } from './transcript-pieces.ts';
import { segmentsOf } from './transcript-segments.ts';

export const transcribe: ToolFunction<'transcribe'> = async (input, context) => {
  context.progress.stage('transcribing');
  const recording = await context.media.readRecording(input.uploadId);
  const words = await wordsIn(recording, paidSpan(recording, input), context);
  if (words.length === 0) throw new AppError('unreadable', 'No speech was found in the recording');
  return { output: { segments: segmentsOf(words) } };
};

function paidSpan({ durationSeconds }: Recording, input: TranscribeInput): Span {
  const fromMinute = input.fromMinute ?? 0;
  const toMinute = fromMinute + minutesToTranscribe(durationSeconds, input);
  const isLast = toMinute === startedMinutes(durationSeconds);
  return { start: fromMinute * 60, end: isLast ? Infinity : toMinute * 60 };
}

async function wordsIn(recording: Recording, span: Span, context: ToolContext): Promise<Word[]> {
  const { models, reportUsage } = context;
  const { soundCutter } = await import('../media/sound-track.ts');
  const cut = await soundCutter(recording);
  const whole = { heard: { start: 0, end: recording.durationSeconds }, kept: span };
  const uncut = { ...recording, mimeType: 'video/3gpp', startsAt: 0 };
  const pieces = cut ? piecesOf(span, recording.durationSeconds) : [whole];

  const transcribed = fewAtATime(pieces, context.signal, async (piece, signal) => {
    const sound = cut ? await cut(piece.heard) : uncut;
    const reply = await models.transcription.transcribe(sound, { signal, reportUsage });
    throwIfRefused(reply);
    if (reply.finish === 'length') throw brokenOff();
    return { kept: piece.kept, startsAt: sound.startsAt, words: reply.words };
  });

  let words: Word[] = [];
  for await (const piece of transcribed) words = joinPiece(words, piece);
  return words;
}
