import { AppError } from '../errors.ts';
import type { FinishReason, MediaPart, MediaReply } from '../models/model-call.ts';
import type { TextReply } from '../models/text-model.ts';

export function throwIfRefused({ finish }: { finish: FinishReason }): void {
  if (finish === 'blocked') throw new AppError('refused', 'The model refused the request');
}

/** A reply's text. A refusal or an empty answer is not worth paying for, so it throws. */
export function requireText(reply: TextReply): string {
  throwIfRefused(reply);
  if (reply.text.trim() === '') throw new AppError('failed', "The model's answer was empty");
  return reply.text;
}

export function requireMedia(reply: MediaReply): MediaPart {
  throwIfRefused(reply);
  if (!reply.media?.bytes.length) throw new AppError('failed', 'The model returned no media');
  return reply.media;
}
