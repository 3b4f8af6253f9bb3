import type { FinishReason, MediaPart, ModelCall } from './model-call.ts';

export interface Turn {
  role: 'user' | 'assistant';
  text: string;
  image?: MediaPart;
}

export interface TextRequest {
  /** `quick` is the cheap model for plain chat; `capable` reads pictures and writes at length. */
  tier: 'quick' | 'capable';
  instructions: string;
  turns: Turn[];
  maxOutputTokens: number;
  /** Asks for JSON that fits a JSON Schema. */
  json?: { name: string; schema: object };
  /** Called with each piece of text as it arrives. */
  onText?: (text: string) => void;
}

export interface TextReply {
  finish: FinishReason;
  text: string;
}

export interface TextModel {
  write: (request: TextRequest, call: ModelCall) => Promise<TextReply>;
}
