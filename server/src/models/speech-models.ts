import type { Voice } from '@multitool/contract';
import type { FinishReason, MediaPart, MediaReply, ModelCall } from './model-call.ts';

export interface SpeechModel {
  /** Says a text word for word, as a sound file that a phone can play. */
  speak: (request: { text: string; voice: Voice }, call: ModelCall) => Promise<MediaReply>;
}

export interface Word {
  /** With its punctuation and any space after it, so that words are joined as they are. */
  text: string;
  /** Seconds from the start of the sound. */
  start: number;
  end: number;
  /** Counted from 1, in order of appearance. */
  speaker: number | null;
}

interface TranscriptionReply {
  finish: FinishReason;
  words: Word[];
}

/** The longest sound in which the provider tells speakers apart. */
export const SPEAKER_LIMIT_SECONDS = 15 * 60;

export interface TranscriptionModel {
  transcribe: (
    sound: MediaPart & { durationSeconds: number },
    call: ModelCall,
  ) => Promise<TranscriptionReply>;
}
