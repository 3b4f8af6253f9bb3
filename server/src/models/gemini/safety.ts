import { AppError } from '../../errors.ts';
import type { FinishReason } from '../model-call.ts';

/** Gemini's adjustable filters are off unless a request sets them. */
export const SAFETY_SETTINGS = [
  'HARM_CATEGORY_HARASSMENT',
  'HARM_CATEGORY_HATE_SPEECH',
  'HARM_CATEGORY_SEXUALLY_EXPLICIT',
  'HARM_CATEGORY_DANGEROUS_CONTENT',
].map((category) => ({ category, threshold: 'BLOCK_MEDIUM_AND_ABOVE' }));

const REFUSALS = new Set([
  'SAFETY',
  'RECITATION',
  'BLOCKLIST',
  'PROHIBITED_CONTENT',
  'SPII',
  'LANGUAGE',
  'ESCALATION',
  'MODEL_ARMOR',
  'IMAGE_SAFETY',
  'IMAGE_PROHIBITED_CONTENT',
  'IMAGE_RECITATION',
  'IMAGE_OTHER',
]);

interface Outcome {
  promptFeedback?: { blockReason?: string };
  candidates?: { finishReason?: string }[];
}

/** Why a `generateContent` reply ended, or undefined if this part of it does not say. */
export function finishReasonOf(reply: Outcome): FinishReason | undefined {
  if (reply.promptFeedback?.blockReason) return 'blocked';
  const reason = reply.candidates?.[0]?.finishReason;
  if (reason === undefined) return undefined;
  if (reason === 'STOP') return 'stop';
  if (reason === 'MAX_TOKENS' || reason === 'CONTINUATION') return 'length';
  if (REFUSALS.has(reason)) return 'blocked';
  throw new AppError('failed', `Gemini stopped with ${reason}`);
}
