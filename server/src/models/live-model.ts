import type { CallTurn, Language, LanguagePair } from '@multitool/contract';
import type { ModelCall } from './model-call.ts';

/** Text comes in pieces, and what was heard can come after the reply to it has begun. */
export type LiveEvent =
  | { type: 'heard'; text: string; language?: Language }
  | { type: 'reply'; text: string }
  | { type: 'sound'; pcm: Buffer }
  /** Somebody spoke before the turn was over. Its end follows. */
  | { type: 'interrupted' }
  | { type: 'turn_end' }
  | { type: 'blocked' };

export interface LiveRequest {
  instructions: string;
  /** The languages that will be spoken, where they are known. */
  languages?: LanguagePair;
  /** What was said before this session, in a call that has reconnected. */
  earlierTurns: CallTurn[];
  /** How much of the call the model may keep in mind. All of it is paid for again at each turn. */
  contextTokens: number;
  onEvent: (event: LiveEvent) => void;
  /** The session is lost for good. */
  onFailure: (error: unknown) => void;
}

export interface LiveSession {
  hear: (pcm: Buffer) => void;
  /** Takes a written turn in place of a spoken one. */
  read: (text: string) => void;
  /** No sound follows for a while. */
  pause: () => void;
}

export interface LiveModel {
  /** Resolves once the model is listening. The session lasts until the call's signal aborts. */
  connect: (request: LiveRequest, call: ModelCall) => Promise<LiveSession>;
}
